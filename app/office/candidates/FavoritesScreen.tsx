import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FavoriteCard } from '@/components/favorites/FavoriteCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useFavorites } from '@/hooks/favorites';

export function FavoritesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const favoriteList = useFavorites();
  return (
    <Screen title={t('favorites.title')} isScrollable={false}>
      <PagedList
        list={favoriteList}
        renderItem={(candidate) => <FavoriteCard candidate={candidate} />}
        emptyState={
          <EmptyState
            icons={['heart', 'user-check', 'repeat']}
            title={t('favorites.empty.title')}
            body={t('favorites.empty.body')}
            action={{
              label: t('favorites.empty.action'),
              onPress: () =>
                navigation.navigate('OfficeTabs', { screen: 'Candidates' }, { pop: true }),
            }}
          />
        }
      />
    </Screen>
  );
}
