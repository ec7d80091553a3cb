import type { BookingNotification } from './notify-participants';

export const BOOKING_CANCELLED: BookingNotification = {
  type: 'booking_cancelled',
  office: {
    en: ({ candidateName, shiftTime }) => ({
      title: `${candidateName} cancelled`,
      body: `Your shift on ${shiftTime} is open again, and we’re alerting other candidates.`,
    }),
    fr: ({ candidateName, shiftTime }) => ({
      title: `${candidateName} a annulé`,
      body: `Votre quart du ${shiftTime} est de nouveau à pourvoir. Nous avisons d’autres candidats.`,
    }),
  },
};

export const LATE_CANCELLATION_REQUESTED: BookingNotification = {
  type: 'late_cancellation_requested',
  office: {
    en: ({ candidateName, shiftTime }) => ({
      title: `${candidateName} may not make it`,
      body: `They asked to cancel your shift on ${shiftTime}. The coordinator is reviewing it.`,
    }),
    fr: ({ candidateName, shiftTime }) => ({
      title: `${candidateName} pourrait s’absenter`,
      body: `La coordination examine sa demande d’annulation pour votre quart du ${shiftTime}.`,
    }),
  },
};

export const BOOKING_RELEASED: BookingNotification = {
  type: 'booking_released',
  candidate: {
    en: ({ officeName, shiftTime }) => ({
      title: 'Your booking was released',
      body: `${officeName} no longer expects you on ${shiftTime}.`,
    }),
    fr: ({ officeName, shiftTime }) => ({
      title: 'Votre réservation a été annulée',
      body: `${officeName} ne vous attend plus le ${shiftTime}.`,
    }),
  },
  office: {
    en: ({ candidateName, shiftTime }) => ({
      title: `${candidateName} is no longer coming`,
      body: `Your shift on ${shiftTime} is open again, and we’re alerting other candidates.`,
    }),
    fr: ({ candidateName, shiftTime }) => ({
      title: `${candidateName} ne viendra pas`,
      body: `Votre quart du ${shiftTime} est de nouveau à pourvoir. Nous avisons d’autres candidats.`,
    }),
  },
};

export const BOOKING_RELEASED_AFTER_START: BookingNotification = {
  ...BOOKING_RELEASED,
  office: {
    en: ({ candidateName, shiftTime }) => ({
      title: `${candidateName} is no longer coming`,
      body: `Your shift on ${shiftTime} is cancelled. You can repost it.`,
    }),
    fr: ({ candidateName, shiftTime }) => ({
      title: `${candidateName} ne viendra pas`,
      body: `Votre quart du ${shiftTime} est annulé. Vous pouvez le republier.`,
    }),
  },
};

export const SHIFT_REMINDER: BookingNotification = {
  type: 'shift_reminder',
  isOncePerBooking: true,
  candidate: {
    en: ({ officeName, shiftTime, cancelDeadlineTime }) => ({
      title: `Coming up: ${officeName}`,
      body: `You’re booked on ${shiftTime}. If your plans changed, cancel by ${cancelDeadlineTime} the day before.`,
    }),
    fr: ({ officeName, shiftTime, cancelDeadlineTime }) => ({
      title: `À venir : ${officeName}`,
      body: `On vous attend le ${shiftTime}. En cas d’imprévu, annulez d’ici ${cancelDeadlineTime} la veille.`,
    }),
  },
};

export const CLOCK_IN_OVERDUE: BookingNotification = {
  type: 'clock_in_overdue',
  isOncePerBooking: true,
  candidate: {
    en: ({ officeName }) => ({
      title: 'You haven’t clocked in',
      body: `Your shift at ${officeName} has started. Clock in, or tell the office that you’re running late.`,
    }),
    fr: ({ officeName }) => ({
      title: 'Vous n’avez pas pointé votre arrivée',
      body: `Votre quart chez ${officeName} a commencé. Pointez votre arrivée ou avisez la clinique de votre retard.`,
    }),
  },
  office: {
    en: ({ candidateName, shiftTime }) => ({
      title: `${candidateName} hasn’t clocked in`,
      body: `Your shift on ${shiftTime} has started. Get in touch, or report a no-show.`,
    }),
    fr: ({ candidateName, shiftTime }) => ({
      title: `${candidateName} n’a pas pointé son arrivée`,
      body: `Votre quart du ${shiftTime} a commencé. Prenez contact ou signalez une absence.`,
    }),
  },
};

export const NO_CLOCK_IN: BookingNotification = {
  type: 'no_clock_in',
  candidate: {
    en: ({ officeName, shiftTime }) => ({
      title: 'No hours were recorded',
      body: `If you worked at ${officeName} on ${shiftTime}, enter your hours within 7 days of the shift.`,
    }),
    fr: ({ officeName, shiftTime }) => ({
      title: 'Aucune heure n’a été enregistrée',
      body: `Si vous avez travaillé chez ${officeName} le ${shiftTime}, saisissez vos heures dans les 7 jours suivant le quart.`,
    }),
  },
  office: {
    en: ({ candidateName, shiftTime }) => ({
      title: 'No hours were recorded',
      body: `${candidateName} didn’t clock in on ${shiftTime}, so the shift is marked as cancelled.`,
    }),
    fr: ({ candidateName, shiftTime }) => ({
      title: 'Aucune heure n’a été enregistrée',
      body: `${candidateName} n’a pas pointé le ${shiftTime}. Le quart est donc marqué comme annulé.`,
    }),
  },
};
