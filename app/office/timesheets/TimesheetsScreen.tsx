import type { ReactNode } from 'react';

export function TimesheetsScreen(): ReactNode {
  return null;
}
