import type { CandidateRow } from '@/drizzle/schema/profiles';
import type { ShiftRow } from '@/drizzle/schema/shifts';
import type { NotificationContent } from '@/server/notifications/notify-user';
import { getFullName } from '@/server/profiles/serialize-candidate';
import { describeShiftTime } from '@/server/shifts/describe-shift';
import type { ShiftWithOffice } from '@/server/shifts/serialize-shift';
import { createLink } from '@/shared/links';

/** For the office. `firstShift` is the earliest of the `shiftCount` shifts accepted together. */
export function createShiftFilledNotification(
  firstShift: ShiftRow,
  candidate: CandidateRow,
  shiftCount = 1,
): NotificationContent {
  const name = getFullName(candidate);
  const time = { en: describeShiftTime(firstShift, 'en'), fr: describeShiftTime(firstShift, 'fr') };
  const singleShiftText = {
    en: { title: `${name} accepted your shift`, body: time.en },
    fr: { title: `${name} a accepté votre quart`, body: time.fr },
  };
  const multipleShiftText = {
    en: { title: `${name} accepted ${shiftCount} shifts`, body: `The first is ${time.en}.` },
    fr: { title: `${name} a accepté ${shiftCount} quarts`, body: `Le premier\u00a0: ${time.fr}.` },
  };
  return {
    type: 'shift_filled',
    text: shiftCount === 1 ? singleShiftText : multipleShiftText,
    link: createLink('OfficeShift', firstShift.id),
    subjectUserId: candidate.userId,
  };
}

/** For the candidate whose pending offer another candidate accepted. */
export function createOfferFilledNotification({
  shift,
  office,
}: ShiftWithOffice): NotificationContent {
  return {
    type: 'offer_filled',
    text: {
      en: {
        title: 'A shift offered to you was filled',
        body: `${office.name} · ${describeShiftTime(shift, 'en')}`,
      },
      fr: {
        title: 'Un quart qui vous était offert a été pourvu',
        body: `${office.name} · ${describeShiftTime(shift, 'fr')}`,
      },
    },
    link: createLink('ShiftDetail', shift.id),
    subjectUserId: office.ownerUserId,
  };
}
