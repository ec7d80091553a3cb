import type { ReactNode } from 'react';

export function CandidatesScreen(): ReactNode {
  return null;
}
