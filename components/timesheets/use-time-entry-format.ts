import { useTranslation } from 'react-i18next';
import { useFormat } from '@/lib/i18n/use-format';
import type { TimeEntry } from '@/shared/schemas/time-entries';

const MISSING_VALUE = '–';

interface TimeEntryFormatter {
  formatClockOut: (entry: Pick<TimeEntry, 'clockOutAt'>) => string;
  formatWorkedTime: (entry: Pick<TimeEntry, 'workedMinutes'>) => string;
  formatPay: (entry: TimeEntry) => string;
  formatClockRange: (times: Pick<TimeEntry, 'clockInAt' | 'clockOutAt'>) => string;
  formatBreak: (breakMinutes: number) => string;
}

/** Formats the values of a time entry, several of which are null until the clock-out. */
export function useTimeEntryFormat(): TimeEntryFormatter {
  const { t } = useTranslation();
  const { formatDuration, formatMoney, formatTime, formatTimeRange } = useFormat();
  return {
    formatClockOut: ({ clockOutAt }) => (clockOutAt ? formatTime(clockOutAt) : MISSING_VALUE),
    formatWorkedTime: ({ workedMinutes }) =>
      workedMinutes === null ? MISSING_VALUE : formatDuration(workedMinutes),
    formatPay: ({ pay }) => (pay ? formatMoney(pay) : MISSING_VALUE),
    formatClockRange: ({ clockInAt, clockOutAt }) =>
      clockOutAt
        ? formatTimeRange(clockInAt, clockOutAt)
        : `${formatTime(clockInAt)}, ${t('timesheets.times.noClockOut')}`,
    formatBreak: (breakMinutes) =>
      breakMinutes === 0
        ? t('timesheets.times.noBreak')
        : t('timesheets.times.breakSummary', { duration: formatDuration(breakMinutes) }),
  };
}
