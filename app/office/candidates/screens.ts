import { CandidateDetailScreen } from './CandidateDetailScreen';
import { FavoritesScreen } from './FavoritesScreen';

export const candidateSearchScreens = {
  CandidateDetail: CandidateDetailScreen,
  Favorites: FavoritesScreen,
};
