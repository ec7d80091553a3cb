import type { ReactNode } from 'react';

export function JobFeedScreen(): ReactNode {
  return null;
}
