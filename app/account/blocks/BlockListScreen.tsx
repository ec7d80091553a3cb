import type { ReactNode } from 'react';

export function BlockListScreen(): ReactNode {
  return null;
}
