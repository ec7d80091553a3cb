import type { ShiftRow } from '@/drizzle/schema/shifts';
import { serializeTimeRange } from '@/server/core/time-zone';
import type { Language } from '@/shared/enums';
import { FORMATTERS } from '@/shared/format';
import { convertToDecimal } from '@/shared/rules/money';

/** "Wed, Jan 13, 9 AM – 5 PM" in the shift's zone, for notification texts. */
export function describeShiftTime(shift: ShiftRow, language: Language): string {
  const { formatDate, formatShortTimeRange } = FORMATTERS[language];
  const { startsAt, endsAt } = serializeTimeRange(shift, shift.timezone);
  return `${formatDate(startsAt, 'medium')}, ${formatShortTimeRange(startsAt, endsAt)}`;
}

/** "Wed, Jan 13, 9 AM – 5 PM · $60.00/h" */
export function describeShiftTerms(shift: ShiftRow, language: Language): string {
  const rate = FORMATTERS[language].formatMoney(convertToDecimal(shift.hourlyRateCents));
  return `${describeShiftTime(shift, language)} · ${rate}/h`;
}
