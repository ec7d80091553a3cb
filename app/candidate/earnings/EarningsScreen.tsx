import type { ReactNode } from 'react';

export function EarningsScreen(): ReactNode {
  return null;
}
