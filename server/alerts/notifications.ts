import type { NotificationContent } from '@/server/notifications/notify-user';
import { describeShiftTerms } from '@/server/shifts/describe-shift';
import type { ShiftWithOffice } from '@/server/shifts/serialize-shift';
import { createLink } from '@/shared/links';

export function getMatchAlertKey(fanOutId: string): string {
  return `match_alert:${fanOutId}`;
}

/** `shift` is the earliest of the fan-out's `shiftCount` shifts. */
export function createMatchAlert(
  { shift, office }: ShiftWithOffice,
  shiftCount: number,
): NotificationContent {
  const terms = {
    en: `${describeShiftTerms(shift, 'en')} · ${office.city}`,
    fr: `${describeShiftTerms(shift, 'fr')} · ${office.city}`,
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
