import type { ReactNode } from 'react';

export function CandidateOnboardingScreen(): ReactNode {
  return null;
}
