export type BookingErrorCode =
  'booking_ended' | 'booking_started' | 'cancel_deadline_passed' | 'cancel_deadline_not_passed';
