import type { ReactNode } from 'react';

export function OfficeOnboardingScreen(): ReactNode {
  return null;
}
