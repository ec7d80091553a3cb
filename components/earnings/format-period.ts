import type { AppFormatter } from '@/lib/i18n/use-format';
import type { Period, PeriodUnit } from '@/shared/rules/earnings-periods';

/** `title` is "Jan 11 – Jan 17", "January 2027" or "2027". `barLabel` is "Jan 11", "Jan" or "2027". */
export function formatPeriod(
  { formatDate, formatDateRange }: AppFormatter,
  unit: PeriodUnit,
  { startDate, endDate }: Period,
): { title: string; barLabel: string } {
  switch (unit) {
    case 'week':
      return {
        title: formatDateRange(startDate, endDate),
        barLabel: formatDate(startDate, 'short'),
      };
    case 'month':
      return {
        title: formatDate(startDate, 'monthYear'),
        barLabel: formatDate(startDate, 'monthShort'),
      };
    case 'year': {
      const year = startDate.slice(0, 4);
      return { title: year, barLabel: year };
    }
  }
}
