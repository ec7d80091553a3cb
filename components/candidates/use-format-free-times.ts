import { useTranslation } from 'react-i18next';
import { useFormat } from '@/lib/i18n/use-format';
import { getLocalDate } from '@/shared/rules/calendar';
import type { AvailableBlock } from '@/shared/schemas/availability';

/** Returns a function that formats a block's unbooked times, and marks a start before `listDate`. */
export function useFormatFreeTimes(): (block: AvailableBlock, listDate?: string) => string {
  const { t } = useTranslation();
  const { formatTimeRange } = useFormat();

  return ({ freeIntervals }, listDate) =>
    freeIntervals
      .map(({ startsAt, endsAt }) =>
        listDate && getLocalDate(startsAt) < listDate
          ? t('availability.candidate.timesFromPreviousDay', { startsAt, endsAt })
          : formatTimeRange(startsAt, endsAt),
      )
      .join(', ');
}
