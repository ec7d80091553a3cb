import { inArray, isNull, or } from 'drizzle-orm';
import { bookings } from '@/drizzle/schema/bookings';

/** Selects a shift's current booking, or the one that ended with the shift's cancellation. */
export const isLatestBooking = or(
  isNull(bookings.endedAt),
  inArray(bookings.endReason, ['office_cancelled', 'no_show', 'no_clock_in']),
);
