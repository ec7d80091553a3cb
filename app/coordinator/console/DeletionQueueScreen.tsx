import type { ReactNode } from 'react';

export function DeletionQueueScreen(): ReactNode {
  return null;
}
