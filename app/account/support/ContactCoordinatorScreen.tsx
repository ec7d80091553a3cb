import type { ReactNode } from 'react';

export function ContactCoordinatorScreen(): ReactNode {
  return null;
}
