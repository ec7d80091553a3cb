import { randomUUID } from 'node:crypto';
import type { Context } from '@/server/core/context';
import { formatTimestamp, getDateInZone } from '@/server/core/time-zone';
import { sendMessage } from '@/server/messages/send-message';
import { addDays, getLocalTime } from '@/shared/rules/calendar';
import { DAY_MS, HOUR_MS, MINUTE_MS, addMilliseconds } from '@/shared/rules/time';
import { insertBookedShift } from '../factories/bookings';
import { insertSupportTicket } from '../factories/support';
import type { SeededCity } from './seed-accounts';
import { addWorkdays, backdateContext } from './seed-time';

const HALF_HOUR_MS = 30 * MINUTE_MS;
const BOOKING_AGE_MS = 4 * DAY_MS;

/** Starts at the next half hour, so that Clock in is open after seeding. It has a conversation. */
async function seedCurrentBooking(context: Context, city: SeededCity): Promise<void> {
  const { office, hygienist, texts } = city;
  const startsAt = new Date(Math.ceil(context.clock.now().getTime() / HALF_HOUR_MS) * HALF_HOUR_MS);
  const bookingContext = backdateContext(context, BOOKING_AGE_MS);
  // Instants, because a local time is ambiguous when daylight saving time ends.
  const { booking } = await insertBookedShift(bookingContext, office, hygienist, {
    date: getDateInZone(startsAt, office.timezone),
    startsAt,
    endsAt: addMilliseconds(startsAt, 8 * HOUR_MS),
    hourlyRateCents: city.hygienistRateCents,
    notes: office.shiftNotes,
  });

  await sendMessage(
    backdateContext(context, HOUR_MS),
    { role: 'candidate', user: hygienist.user, candidate: hygienist },
    booking.id,
    { id: randomUUID(), text: texts.candidateMessage },
  );
  await sendMessage(
    backdateContext(context, 45 * MINUTE_MS),
    { role: 'office', user: office.user, office },
    booking.id,
    { id: randomUUID(), text: texts.officeMessage },
  );
}

/** A daytime shift that starts in 3 to 23 hours, with an open request to cancel it. */
async function seedLateCancellation(context: Context, city: SeededCity): Promise<void> {
  const { office, otherHygienist, today, texts } = city;
  const currentTime = getLocalTime(formatTimestamp(context.clock.now(), office.timezone));
  const bookingContext = backdateContext(context, BOOKING_AGE_MS);
  const { booking } = await insertBookedShift(bookingContext, office, otherHygienist, {
    ...(currentTime < '10:00'
      ? { date: today, startTime: '13:00', endTime: '19:00' }
      : { date: addDays(today, 1), startTime: '08:00', endTime: '16:00' }),
    hourlyRateCents: city.hygienistRateCents,
  });
  await insertSupportTicket(context, otherHygienist, {
    type: 'late_cancellation',
    bookingId: booking.id,
    message: texts.lateCancellationReason,
  });
}

export async function seedBookings(context: Context, city: SeededCity): Promise<void> {
  await seedCurrentBooking(context, city);
  await seedLateCancellation(context, city);
  // Overlaps a shift of seedPostings, which the feed then marks as a conflict.
  await insertBookedShift(
    backdateContext(context, BOOKING_AGE_MS),
    city.otherOffice,
    city.hygienist,
    { date: addWorkdays(city.today, 5), hourlyRateCents: city.hygienistRateCents },
  );
}
