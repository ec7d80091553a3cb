import { FavoritesScreen } from './FavoritesScreen';

export const candidateSearchScreens = {
  Favorites: FavoritesScreen,
};
