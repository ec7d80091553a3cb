import type { ReactNode } from 'react';

export function FavoritesScreen(): ReactNode {
  return null;
}
