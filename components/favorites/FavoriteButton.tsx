import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { useCandidate } from '@/hooks/candidates';
import { useSetFavorite } from '@/hooks/favorites';

/** The heart that adds or removes a favorite. It is disabled until the candidate is loaded. */
export function FavoriteButton({ candidateId }: { candidateId: string }): ReactNode {
  const { t } = useTranslation();
  const candidate = useCandidate(candidateId).data;
  const setFavorite = useSetFavorite(candidateId);
  const isFavorite = candidate?.isFavorite ?? false;
  return (
    <IconButton
      icon="heart"
      label={t(isFavorite ? 'favorites.remove' : 'favorites.add')}
      isActive={isFavorite}
      isDisabled={!candidate}
      onPress={() => setFavorite.run(!isFavorite)}
    />
  );
}
