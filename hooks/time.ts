import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/lib/device/services';
import { useFormat } from '@/lib/i18n/use-format';
import { applyOffsetOf, countDaysBetween, getLocalDate } from '@/shared/rules/calendar';
import { MINUTE_MS, addMilliseconds } from '@/shared/rules/time';
import type { ApiQuery } from './api-query';
import { useUser } from './user';

const POLL_INTERVAL_MS = 500;

function truncateTime(instant: Date, resolutionMs: number): number {
  return Math.floor(instant.getTime() / resolutionMs) * resolutionMs;
}

/** The current time, truncated to `resolutionMs`. The component renders when that value changes. */
export function useNow(resolutionMs = MINUTE_MS): Date {
  const { clock } = useServices();
  const [timeMs, setTimeMs] = useState(() => truncateTime(clock.now(), resolutionMs));
  useEffect(() => {
    const timer = setInterval(
      () => setTimeMs(truncateTime(clock.now(), resolutionMs)),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [clock, resolutionMs]);
  return new Date(timeMs);
}

/** The query cache sets `dataUpdatedAt` from Date.now(), and not from the app's clock. */
function getResponseAgeMs({ dataUpdatedAt }: ApiQuery<unknown>): number {
  return Date.now() - dataUpdatedAt;
}

/** When the response of `query` arrived. A response cannot show a clock-in after this time. */
export function useResponseTime(query: ApiQuery<unknown>): Date {
  return addMilliseconds(useServices().clock.now(), -getResponseAgeMs(query));
}

/** Today's date in the user's home or office zone, whatever the phone's zone is. */
export function useToday(): string {
  return getLocalDate(applyOffsetOf(useUser().localTime, useNow()));
}

/** Returns a function that formats a date or timestamp as "Today", "Tomorrow" or "Wed, Jan 13". */
export function useFormatRelativeDay(): (value: string) => string {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const today = useToday();
  return (value) => {
    const dayOffset = countDaysBetween(today, getLocalDate(value));
    if (dayOffset === -1) return t('common.yesterday');
    if (dayOffset === 0) return t('common.today');
    if (dayOffset === 1) return t('common.tomorrow');
    return formatDate(value, 'medium');
  };
}
