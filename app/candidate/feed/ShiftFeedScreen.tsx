import type { ReactNode } from 'react';

export function ShiftFeedScreen(): ReactNode {
  return null;
}
