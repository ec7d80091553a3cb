import { serializeTimeRange } from '@/server/core/time-zone';
import type { Language } from '@/shared/enums';
import { FORMATTERS } from '@/shared/format';
import { convertToDecimal } from '@/shared/rules/money';
import type { ShiftWithOffice } from './serialize-shift';

/** "Wed, Jan 13, 9 AM – 5 PM" in the office's zone, for notification texts. */
export function describeShiftTime({ shift, office }: ShiftWithOffice, language: Language): string {
  const { formatDate, formatShortTimeRange } = FORMATTERS[language];
  const { startsAt, endsAt } = serializeTimeRange(shift, office.timezone);
  return `${formatDate(startsAt, 'medium')}, ${formatShortTimeRange(startsAt, endsAt)}`;
}

/** "Wed, Jan 13, 9 AM – 5 PM · $60.00/h" */
export function describeShiftTerms(record: ShiftWithOffice, language: Language): string {
  const rate = FORMATTERS[language].formatMoney(convertToDecimal(record.shift.hourlyRateCents));
  return `${describeShiftTime(record, language)} · ${rate}/h`;
}
