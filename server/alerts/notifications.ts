import type { NotificationContent } from '@/server/notifications/notify-user';
import { describeShiftTime } from '@/server/shifts/describe-shift-time';
import type { ShiftWithOffice } from '@/server/shifts/serialize-shift';
import { FORMATTERS } from '@/shared/format';
import { createLink } from '@/shared/links';
import { convertToDecimal } from '@/shared/rules/money';

export function getMatchAlertKey(fanOutId: string): string {
  return `match_alert:${fanOutId}`;
}

/** `record` holds the earliest of the fan-out's `shiftCount` shifts. */
export function createMatchAlert(record: ShiftWithOffice, shiftCount: number): NotificationContent {
  const { shift, office } = record;
  const rate = convertToDecimal(shift.hourlyRateCents);
  const terms = {
    en: `${describeShiftTime(record, 'en')} · ${FORMATTERS.en.formatMoney(rate)}/h · ${office.city}`,
    fr: `${describeShiftTime(record, 'fr')} · ${FORMATTERS.fr.formatMoney(rate)}/h · ${office.city}`,
  };
  const singleShiftText = {
    en: { title: `New shift at ${office.name}`, body: terms.en },
    fr: { title: `Nouveau quart chez ${office.name}`, body: `Le ${terms.fr}` },
  };
  const multipleShiftText = {
    en: { title: `${shiftCount} new shifts at ${office.name}`, body: `From ${terms.en}` },
    fr: { title: `${shiftCount} nouveaux quarts chez ${office.name}`, body: `Dès le ${terms.fr}` },
  };
  return {
    type: 'match_alert',
    link: createLink('ShiftDetail', shift.id),
    deduplicationKey: getMatchAlertKey(shift.fanOutId),
    text: shiftCount === 1 ? singleShiftText : multipleShiftText,
  };
}
