import type { ReactNode } from 'react';

export function CredentialsScreen(): ReactNode {
  return null;
}
