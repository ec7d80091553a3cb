import { useFormat } from '@/lib/i18n/use-format';
import { addDays } from '@/shared/rules/calendar';

const REFERENCE_MONDAY = '2024-01-01';

/** Returns a function that formats an ISO weekday as "Mon". */
export function useFormatWeekday(): (weekday: number) => string {
  const { formatDate } = useFormat();
  return (weekday) => formatDate(addDays(REFERENCE_MONDAY, weekday - 1), 'weekdayShort');
}
