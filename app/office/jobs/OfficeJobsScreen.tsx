import type { ReactNode } from 'react';

export function OfficeJobsScreen(): ReactNode {
  return null;
}
