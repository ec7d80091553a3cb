import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { useCandidateProfile } from '@/hooks/user';

export function FeedEmptyState({
  isFiltered,
  onClearFilters,
}: {
  isFiltered: boolean;
  onClearFilters: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { radius, radiusUnit: unit, alertsOn } = useCandidateProfile();

  if (isFiltered) {
    return (
      <EmptyState
        icons={['sliders', 'calendar', 'dollar-sign']}
        title={t('feed.filters.emptyTitle')}
        body={t('feed.filters.emptyBody')}
        action={{ label: t('feed.filters.clear'), onPress: onClearFilters }}
      />
    );
  }
  return (
    <EmptyState
      icons={['map-pin', 'bell', 'home']}
      title={t('feed.empty.title')}
      body={t(alertsOn ? 'feed.empty.alertsOn' : 'feed.empty.alertsOff', { radius, unit })}
      action={{ label: t('feed.empty.action'), onPress: () => navigation.navigate('TravelRadius') }}
    />
  );
}
