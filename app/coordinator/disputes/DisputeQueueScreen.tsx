import type { ReactNode } from 'react';

export function DisputeQueueScreen(): ReactNode {
  return null;
}
