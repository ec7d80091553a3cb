import type { ShiftRow } from '@/drizzle/schema/shifts';
import type { SupportTicketRow } from '@/drizzle/schema/support';
import type { NotificationContent } from '@/server/notifications/notify-user';
import { describeShiftTime } from '@/server/shifts/describe-shift';
import type { ShiftWithOffice } from '@/server/shifts/serialize-shift';
import { createLink } from '@/shared/links';

export function createAnswerNotification(
  ticket: SupportTicketRow,
  answer: string,
): NotificationContent {
  return {
    type: 'ticket_answered',
    link: createLink('SupportTicket', ticket.id),
    subjectUserId: ticket.subjectUserId,
    text: {
      en: { title: 'The coordinator answered you', body: answer },
      fr: { title: 'La coordination vous a répondu', body: answer },
    },
  };
}

export function createCancellationDeclinedNotification(
  { shift, office }: ShiftWithOffice,
  ticket: SupportTicketRow,
  reason: string,
): NotificationContent {
  const { name } = office;
  return {
    type: 'cancellation_declined',
    link: createLink('SupportTicket', ticket.id),
    text: {
      en: {
        title: 'Your cancellation was declined',
        body: `You’re still booked at ${name} on ${describeShiftTime(shift, 'en')}. ${reason}`,
      },
      fr: {
        title: 'Votre annulation a été refusée',
        body: `Votre quart chez ${name} est maintenu le ${describeShiftTime(shift, 'fr')}. ${reason}`,
      },
    },
  };
}

/** For the office, which was warned of the cancellation request. */
export function createBookingKeptNotification(shift: ShiftRow): NotificationContent {
  return {
    type: 'booking_kept',
    link: createLink('OfficeShift', shift.id),
    text: {
      en: {
        title: 'Your shift is still booked',
        body: `The coordinator declined the request to cancel ${describeShiftTime(shift, 'en')}.`,
      },
      fr: {
        title: 'Votre quart reste réservé',
        body: `La coordination a refusé l’annulation du ${describeShiftTime(shift, 'fr')}.`,
      },
    },
  };
}
