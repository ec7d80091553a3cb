import type { ReactNode } from 'react';

export function OfficeSettingsScreen(): ReactNode {
  return null;
}
