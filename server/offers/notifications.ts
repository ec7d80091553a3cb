import type { CandidateRow } from '@/drizzle/schema/profiles';
import type { ShiftRow } from '@/drizzle/schema/shifts';
import type { NotificationContent } from '@/server/notifications/notify-user';
import { getAbbreviatedName } from '@/server/profiles/serialize-candidate';
import { describeShiftTerms, describeShiftTime } from '@/server/shifts/describe-shift';
import type { ShiftWithOffice } from '@/server/shifts/serialize-shift';
import { createLink } from '@/shared/links';

export function createOfferNotification({ shift, office }: ShiftWithOffice): NotificationContent {
  return {
    type: 'offer_received',
    link: createLink('ShiftDetail', shift.id),
    text: {
      en: {
        title: `${office.name} offered you a shift`,
        body: describeShiftTerms(shift, 'en'),
      },
      fr: {
        title: `${office.name} vous offre un quart`,
        body: describeShiftTerms(shift, 'fr'),
      },
    },
  };
}

export function createWithdrawalNotification({
  shift,
  office,
}: ShiftWithOffice): NotificationContent {
  const { name } = office;
  return {
    type: 'offer_withdrawn',
    link: createLink('ShiftFeed'),
    text: {
      en: { title: `${name} withdrew its offer`, body: describeShiftTime(shift, 'en') },
      fr: { title: `${name} a retiré son offre`, body: describeShiftTime(shift, 'fr') },
    },
  };
}

export function createDeclineNotification(
  shift: ShiftRow,
  candidate: CandidateRow,
): NotificationContent {
  const name = getAbbreviatedName(candidate);
  return {
    type: 'offer_declined',
    link: createLink('OfficeShift', shift.id),
    subjectUserId: candidate.userId,
    text: {
      en: {
        title: `${name} declined your offer`,
        body: `${describeShiftTime(shift, 'en')}. The shift is open to other candidates.`,
      },
      fr: {
        title: `${name} a refusé votre offre`,
        body: `${describeShiftTime(shift, 'fr')}. Le quart est ouvert aux autres candidats.`,
      },
    },
  };
}
