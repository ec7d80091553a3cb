// Dates, times and amounts as users read them, in the app and in notifications.
// Times are displayed as given: nothing here converts between time zones.
import type { DistanceUnit, Language } from '@/shared/enums';
import { getLocalDate, getLocalTime } from '@/shared/rules/calendar';
import { METERS_PER_UNIT } from '@/shared/rules/distance';

const LOCALES: Record<Language, string> = { en: 'en-US', fr: 'fr-CA' };
const NO_BREAK_SPACE = '\u00a0';

const DATE_STYLES = {
  /** Jan 13 */
  short: { month: 'short', day: 'numeric' },
  /** Wed, Jan 13 */
  medium: { weekday: 'short', month: 'short', day: 'numeric' },
  /** Wednesday, Jan 13 */
  long: { weekday: 'long', month: 'short', day: 'numeric' },
  /** Jan 13, 2027 */
  withYear: { month: 'short', day: 'numeric', year: 'numeric' },
  /** Wed */
  weekdayShort: { weekday: 'short' },
  /** Wednesday */
  weekday: { weekday: 'long' },
  /** Jan */
  monthShort: { month: 'short' },
  /** January 2027 */
  monthYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

export interface Formatter {
  /** `value` is a date or a timestamp. */
  formatDate: (value: string, style: DateStyle) => string;
  /** "8:00 AM". `value` is "HH:mm" or a timestamp. */
  formatTime: (value: string) => string;
  /** "8 AM", "8:30 AM". */
  formatShortTime: (value: string) => string;
  formatTimeRange: (start: string, end: string) => string;
  formatShortTimeRange: (start: string, end: string) => string;
  /** "7 h 30 min". */
  formatDuration: (minutes: number) => string;
  /** "$1,230.00". `amount` is the API's decimal string. */
  formatMoney: (amount: string) => string;
  /** "$85,000", "$52.50". */
  formatShortMoney: (amount: string) => string;
  /** "4.2 km", "11 km". */
  formatDistance: (meters: number, unit: DistanceUnit) => string;
}

function joinWithoutBreak(...parts: (string | number)[]): string {
  return parts.join(NO_BREAK_SPACE);
}

function createFormatter(language: Language): Formatter {
  const locale = LOCALES[language];
  // Intl formatters are slow to construct on Hermes, so each is created once.
  const dateFormats: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};
  const numberFormats: Partial<Record<number, Intl.NumberFormat>> = {};

  function formatDate(value: string, style: DateStyle): string {
    dateFormats[style] ??= new Intl.DateTimeFormat(locale, {
      ...DATE_STYLES[style],
      timeZone: 'UTC',
    });
    return dateFormats[style].format(new Date(getLocalDate(value)));
  }

  function formatNumber(value: number, fractionDigits: number): string {
    numberFormats[fractionDigits] ??= new Intl.NumberFormat(locale, {
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
    return numberFormats[fractionDigits].format(value);
  }

  function formatAmount(amount: string, fractionDigits: number): string {
    const digits = formatNumber(Number(amount), fractionDigits);
    return language === 'fr' ? joinWithoutBreak(digits, '$') : `$${digits}`;
  }

  function formatTime(value: string): string {
    const time = value.includes('T') ? getLocalTime(value) : value;
    const hour = Number(time.slice(0, 2));
    const minute = time.slice(3, 5);
    if (language === 'fr') return joinWithoutBreak(hour, 'h', minute);
    return joinWithoutBreak(`${hour % 12 || 12}:${minute}`, hour < 12 ? 'AM' : 'PM');
  }

  function formatShortTime(value: string): string {
    return formatTime(value).replace(/[:\s]00/, '');
  }

  function formatDuration(totalMinutes: number): string {
    const hours = joinWithoutBreak(Math.floor(totalMinutes / 60), 'h');
    const minutes = joinWithoutBreak(totalMinutes % 60, 'min');
    if (totalMinutes < 60) return minutes;
    return totalMinutes % 60 === 0 ? hours : `${hours} ${minutes}`;
  }

  function formatDistance(meters: number, unit: DistanceUnit): string {
    const distance = meters / METERS_PER_UNIT[unit];
    return joinWithoutBreak(formatNumber(distance, distance < 9.95 ? 1 : 0), unit);
  }

  return {
    formatDate,
    formatTime,
    formatShortTime,
    formatTimeRange: (start, end) => `${formatTime(start)} – ${formatTime(end)}`,
    formatShortTimeRange: (start, end) => `${formatShortTime(start)} – ${formatShortTime(end)}`,
    formatDuration,
    formatMoney: (amount) => formatAmount(amount, 2),
    formatShortMoney: (amount) => formatAmount(amount, Number.isInteger(Number(amount)) ? 0 : 2),
    formatDistance,
  };
}

export const FORMATTERS: Record<Language, Formatter> = {
  en: createFormatter('en'),
  fr: createFormatter('fr'),
};
