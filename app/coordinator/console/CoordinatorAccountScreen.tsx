import type { ReactNode } from 'react';

export function CoordinatorAccountScreen(): ReactNode {
  return null;
}
