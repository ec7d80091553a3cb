import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { CandidateDetail } from '@/shared/schemas/candidates';
import { useApiAction, type ApiAction } from './api-action';
import { removeCachedItem } from './api-cache';
import { useApiList, type ApiList } from './api-query';

type FavoriteState = Pick<CandidateDetail, 'id' | 'isFavorite'>;

export function useFavorites(): ApiList<CandidateDetail> {
  return useApiList('/favorites');
}

/** The action's input is the new value of `isFavorite`. */
export function useSetFavorite(candidateId: string): ApiAction<boolean, FavoriteState> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const path = `/favorites/${candidateId}`;
  return useApiAction<boolean, FavoriteState>({
    request: (api, isFavorite) => (isFavorite ? api.put(path) : api.delete(path)),
    successMessage: ({ isFavorite }) =>
      t(isFavorite ? 'favorites.addedToast' : 'favorites.removedToast'),
    onSuccess({ isFavorite }) {
      queryClient.setQueryData<CandidateDetail>(
        [`/candidates/${candidateId}`],
        (candidate) => candidate && { ...candidate, isFavorite },
      );
      if (!isFavorite) removeCachedItem(queryClient, '/favorites', candidateId);
    },
  });
}
