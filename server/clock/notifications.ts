import type { BookingNotification } from '@/server/bookings/notify-participants';

export const TIME_ENTRY_SUBMITTED: BookingNotification = {
  type: 'time_entry_submitted',
  office: {
    en: ({ candidateName, shiftTime }) => ({
      title: `Timesheet from ${candidateName}`,
      body: `Review the hours for ${shiftTime}. They’re approved automatically after 72 hours.`,
    }),
    fr: ({ candidateName, shiftTime }) => ({
      title: `Feuille de temps : ${candidateName}`,
      body: `Vérifiez les heures du ${shiftTime}. Elles seront approuvées automatiquement après 72 heures.`,
    }),
  },
};

export const TIME_ENTRY_CHANGED: BookingNotification = {
  type: 'time_entry_changed',
  office: {
    en: ({ candidateName, shiftTime }) => ({
      title: `Updated timesheet from ${candidateName}`,
      body: `The hours for ${shiftTime} changed. You have another 72 hours to review them.`,
    }),
    fr: ({ candidateName, shiftTime }) => ({
      title: `Feuille de temps modifiée : ${candidateName}`,
      body: `Les heures du ${shiftTime} ont changé. Vous avez de nouveau 72 heures pour les vérifier.`,
    }),
  },
};

export const TIME_ENTRY_ESCALATED: BookingNotification = {
  type: 'time_entry_escalated',
  candidate: {
    en: ({ officeName, shiftTime }) => ({
      title: 'The coordinator will review your hours',
      body: `Your times for ${officeName} on ${shiftTime} arrived after the shift was cancelled or its timesheet was settled.`,
    }),
    fr: ({ officeName, shiftTime }) => ({
      title: 'La coordination examinera vos heures',
      body: `Vos heures chez ${officeName} le ${shiftTime} sont arrivées après l’annulation du quart ou la clôture de sa feuille de temps.`,
    }),
  },
  office: {
    en: ({ candidateName, shiftTime }) => ({
      title: `${candidateName} reported new hours`,
      body: `Times for ${shiftTime} arrived after the shift was cancelled or its timesheet was settled. The coordinator will review them.`,
    }),
    fr: ({ candidateName, shiftTime }) => ({
      title: `${candidateName} a déclaré de nouvelles heures`,
      body: `Des heures du ${shiftTime} sont arrivées après l’annulation du quart ou la clôture de sa feuille de temps. La coordination les examinera.`,
    }),
  },
};

export const CLOCK_OUT_OVERDUE: BookingNotification = {
  type: 'clock_out_overdue',
  isOncePerBooking: true,
  candidate: {
    en: ({ officeName }) => ({
      title: 'You’re still clocked in',
      body: `Your shift at ${officeName} has ended. Remember to clock out.`,
    }),
    fr: ({ officeName }) => ({
      title: 'Vous n’avez pas pointé votre départ',
      body: `Votre quart chez ${officeName} est terminé. Pensez à pointer votre départ.`,
    }),
  },
};

export const TIME_ENTRY_AUTO_CLOSED: BookingNotification = {
  type: 'time_entry_auto_closed',
  candidate: {
    en: ({ officeName, shiftTime }) => ({
      title: 'We clocked you out',
      body: `Your shift at ${officeName} on ${shiftTime} was closed at its scheduled end. Correct the times if you left earlier or later.`,
    }),
    fr: ({ officeName, shiftTime }) => ({
      title: 'Nous avons pointé votre départ',
      body: `Votre quart chez ${officeName} le ${shiftTime} a été fermé à l’heure de fin prévue. Corrigez les heures au besoin.`,
    }),
  },
};
