import type { CandidateRow } from '@/drizzle/schema/profiles';
import type { NotificationContent } from '@/server/notifications/notify-user';
import { getAbbreviatedName } from '@/server/profiles/serialize-candidate';
import { describeShiftTerms, describeShiftTime } from '@/server/shifts/describe-shift';
import type { ShiftWithOffice } from '@/server/shifts/serialize-shift';
import { createLink } from '@/shared/links';

export function createOfferNotification(offer: ShiftWithOffice): NotificationContent {
  const { shift, office } = offer;
  return {
    type: 'offer_received',
    link: createLink('ShiftDetail', shift.id),
    text: {
      en: {
        title: `${office.name} offered you a shift`,
        body: describeShiftTerms(offer, 'en'),
      },
      fr: {
        title: `${office.name} vous offre un quart`,
        body: describeShiftTerms(offer, 'fr'),
      },
    },
  };
}

export function createWithdrawalNotification(offer: ShiftWithOffice): NotificationContent {
  const { name } = offer.office;
  return {
    type: 'offer_withdrawn',
    link: createLink('ShiftFeed'),
    text: {
      en: { title: `${name} withdrew its offer`, body: describeShiftTime(offer, 'en') },
      fr: { title: `${name} a retiré son offre`, body: describeShiftTime(offer, 'fr') },
    },
  };
}

export function createDeclineNotification(
  offer: ShiftWithOffice,
  candidate: CandidateRow,
): NotificationContent {
  const name = getAbbreviatedName(candidate);
  return {
    type: 'offer_declined',
    link: createLink('OfficeShift', offer.shift.id),
    subjectUserId: candidate.userId,
    text: {
      en: {
        title: `${name} declined your offer`,
        body: `${describeShiftTime(offer, 'en')}. The shift is open to other candidates.`,
      },
      fr: {
        title: `${name} a refusé votre offre`,
        body: `${describeShiftTime(offer, 'fr')}. Le quart est ouvert aux autres candidats.`,
      },
    },
  };
}
