import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { hasActiveFilters } from '@/hooks/feed-filters';
import { useFormat } from '@/lib/i18n/use-format';
import type { FeedFilters } from '@/shared/schemas/feed';

export function ActiveFiltersBanner({
  filters,
  onPress,
}: {
  filters: FeedFilters;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatShortMoney, formatWeekday } = useFormat();
  if (!hasActiveFilters(filters)) return null;

  const { weekdays, minimumRate } = filters;
  const summaries = [
    weekdays.map(formatWeekday).join(', '),
    minimumRate && t('feed.filters.rateSummary', { rate: formatShortMoney(minimumRate) }),
  ];
  return (
    <Banner
      icon="sliders"
      tone="info"
      title={t('feed.filters.active')}
      body={summaries.filter(Boolean).join(' · ')}
      onPress={onPress}
    />
  );
}
