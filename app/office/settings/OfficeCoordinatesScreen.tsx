import type { ReactNode } from 'react';

export function OfficeCoordinatesScreen(): ReactNode {
  return null;
}
