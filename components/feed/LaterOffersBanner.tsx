import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import type { ApiList } from '@/hooks/api-query';
import { useBadgeCounts } from '@/hooks/badges';
import type { FeedShift } from '@/shared/schemas/feed';

/** Counts the offers beyond the loaded pages, and opens the inbox, which links to each one. */
export function LaterOffersBanner({ feed }: { feed: ApiList<FeedShift> }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pendingOffers = 0 } = useBadgeCounts();
  const count = pendingOffers - (feed.data ?? []).filter((shift) => shift.offeredToId).length;
  if (!feed.hasNextPage || count <= 0) return null;

  return (
    <Banner
      icon="send"
      tone="info"
      title={t('feed.laterOffers', { count })}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
