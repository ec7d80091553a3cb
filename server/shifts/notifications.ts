import type { ShiftRow } from '@/drizzle/schema/shifts';
import type { NotificationContent } from '@/server/notifications/notify-user';
import { createLink } from '@/shared/links';
import { PROFESSION_NAMES } from '@/shared/profession-names';
import { describeShiftTime } from './describe-shift';
import type { ShiftWithOffice } from './serialize-shift';

export function createOfficeCancellationNotification(
  { shift, office }: ShiftWithOffice,
  bookingId: string,
): NotificationContent {
  const { name } = office;
  return {
    type: 'shift_cancelled',
    link: createLink('BookingDetail', bookingId),
    text: {
      en: {
        title: 'Your shift was cancelled',
        body: `${name} cancelled your shift on ${describeShiftTime(shift, 'en')}.`,
      },
      fr: {
        title: 'Votre quart a été annulé',
        body: `${name} a annulé votre quart du ${describeShiftTime(shift, 'fr')}.`,
      },
    },
  };
}

export function createOfferCancellationNotification({
  shift,
  office,
}: ShiftWithOffice): NotificationContent {
  const { name } = office;
  return {
    type: 'offered_shift_cancelled',
    link: createLink('ShiftFeed'),
    text: {
      en: {
        title: 'An offer is no longer available',
        body: `${name} cancelled the shift on ${describeShiftTime(shift, 'en')}.`,
      },
      fr: {
        title: 'Une offre n’est plus disponible',
        body: `${name} a annulé le quart du ${describeShiftTime(shift, 'fr')}.`,
      },
    },
  };
}

export function createNoShowNotification(
  { shift, office }: ShiftWithOffice,
  bookingId: string,
): NotificationContent {
  const { name } = office;
  return {
    type: 'no_show_reported',
    link: createLink('BookingDetail', bookingId),
    text: {
      en: {
        title: 'You were reported as a no-show',
        body: `${name} reported that you missed your shift on ${describeShiftTime(shift, 'en')}. If you worked it, enter your hours.`,
      },
      fr: {
        title: 'Une absence a été signalée',
        body: `${name} a signalé votre absence au quart du ${describeShiftTime(shift, 'fr')}. Si vous l’avez travaillé, saisissez vos heures.`,
      },
    },
  };
}

export function createStillOpenNotification(shift: ShiftRow): NotificationContent {
  const { id, profession } = shift;
  return {
    type: 'shift_still_open',
    link: createLink('OfficeShift', id),
    text: {
      en: {
        title: 'Your shift is still open',
        body: `${PROFESSION_NAMES.en[profession]}, ${describeShiftTime(shift, 'en')}. Offer it to someone, or raise the rate.`,
      },
      fr: {
        title: 'Votre quart est encore à pourvoir',
        body: `${PROFESSION_NAMES.fr[profession]}, ${describeShiftTime(shift, 'fr')}. Offrez-le à quelqu’un ou augmentez le taux.`,
      },
    },
  };
}

export function createUnfilledNotification(shift: ShiftRow): NotificationContent {
  const { id, profession } = shift;
  return {
    type: 'shift_unfilled',
    link: createLink('OfficeShift', id),
    text: {
      en: {
        title: 'Your shift wasn’t filled',
        body: `${PROFESSION_NAMES.en[profession]}, ${describeShiftTime(shift, 'en')}. You can repost it with a later start.`,
      },
      fr: {
        title: 'Votre quart n’a pas été pourvu',
        body: `${PROFESSION_NAMES.fr[profession]}, ${describeShiftTime(shift, 'fr')}. Vous pouvez le republier pour plus tard.`,
      },
    },
  };
}
