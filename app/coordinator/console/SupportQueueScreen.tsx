import type { ReactNode } from 'react';

export function SupportQueueScreen(): ReactNode {
  return null;
}
