import { formatTimestamp } from '@/server/core/time-zone';
import type { Language } from '@/shared/enums';
import { FORMATTERS } from '@/shared/format';
import type { ShiftWithOffice } from './serialize-shift';

/** "Wed, Jan 13, 9 AM – 5 PM" in the office's zone, for notification texts. */
export function describeShiftTime({ shift, office }: ShiftWithOffice, language: Language): string {
  const { formatDate, formatShortTimeRange } = FORMATTERS[language];
  const startsAt = formatTimestamp(shift.startsAt, office.timezone);
  const endsAt = formatTimestamp(shift.endsAt, office.timezone);
  return `${formatDate(startsAt, 'medium')}, ${formatShortTimeRange(startsAt, endsAt)}`;
}
