import type { ReactNode } from 'react';

export function CredentialQueueScreen(): ReactNode {
  return null;
}
