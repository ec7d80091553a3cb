import type { Formatter } from '@/shared/format';
import type { Period, PeriodUnit } from '@/shared/rules/earnings-periods';

/** `title` is "Jan 11 – Jan 17", "January 2027" or "2027". `barLabel` is "Jan 11", "Jan" or "2027". */
export function formatPeriod(
  { formatDate }: Formatter,
  unit: PeriodUnit,
  { startDate, endDate }: Period,
): { title: string; barLabel: string } {
  switch (unit) {
    case 'week': {
      const barLabel = formatDate(startDate, 'short');
      return { title: `${barLabel} – ${formatDate(endDate, 'short')}`, barLabel };
    }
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
