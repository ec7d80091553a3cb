import type { ReactNode } from 'react';

export function MyShiftsScreen(): ReactNode {
  return null;
}
