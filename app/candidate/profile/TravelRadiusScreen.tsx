import type { ReactNode } from 'react';

export function TravelRadiusScreen(): ReactNode {
  return null;
}
