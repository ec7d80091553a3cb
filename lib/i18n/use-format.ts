import { useTranslation } from 'react-i18next';
import type { Language } from '@/shared/enums';
import { FORMATTERS, type Formatter } from '@/shared/format';
import { addDays } from '@/shared/rules/calendar';
import type { CandidateSummary } from '@/shared/schemas/profiles';
import { getSupportedLanguage } from '.';

/** The formats that the app adds to those it shares with the server. */
export interface AppFormatter extends Formatter {
  /** "1230.50", or "1230,50" in French: the initial text of an amount field. */
  formatEditableAmount: (amount: string) => string;
  /** "$52.50 /h". */
  formatHourlyRate: (amount: string) => string;
  /** "about 5 km". */
  formatApproximateDistance: (candidate: CandidateSummary) => string;
  /** "Jan 11 – Jan 17". */
  formatDateRange: (startDate: string, endDate: string) => string;
  /** "Wed, Jan 13 · 8 AM – 4:30 PM". */
  formatSchedule: (startsAt: string, endsAt: string) => string;
  /** "Mon", for ISO weekday 1. */
  formatWeekday: (isoWeekday: number) => string;
}

const REFERENCE_MONDAY = '2024-01-01';

export function useLanguage(): Language {
  return getSupportedLanguage(useTranslation().i18n.language);
}

export function useFormat(): AppFormatter {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatDate, formatMoney, formatShortTimeRange } = FORMATTERS[language];

  return {
    ...FORMATTERS[language],
    formatEditableAmount: (amount) => (language === 'fr' ? amount.replace('.', ',') : amount),
    formatHourlyRate: (amount) => t('common.hourlyRate', { amount: formatMoney(amount) }),
    formatApproximateDistance: ({ approximateDistance, distanceUnit }) =>
      t('common.aboutDistance', { distance: approximateDistance, unit: distanceUnit }),
    formatDateRange: (startDate, endDate) =>
      `${formatDate(startDate, 'short')} – ${formatDate(endDate, 'short')}`,
    formatSchedule: (startsAt, endsAt) =>
      `${formatDate(startsAt, 'medium')} · ${formatShortTimeRange(startsAt, endsAt)}`,
    formatWeekday: (isoWeekday) =>
      formatDate(addDays(REFERENCE_MONDAY, isoWeekday - 1), 'weekdayShort'),
  };
}
