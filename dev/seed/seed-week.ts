import { randomUUID } from 'node:crypto';
import { supportTickets } from '@/drizzle/schema/support';
import type { Context } from '@/server/core/context';
import { formatTimestamp } from '@/server/core/time-zone';
import { sendMessage } from '@/server/messages/send-message';
import { getLocalDate, getLocalTime } from '@/shared/rules/calendar';
import { HOUR_MS, MINUTE_MS, addMilliseconds } from '@/shared/rules/time';
import {
  insertAvailabilityBlock,
  insertFavorite,
  insertUserBlock,
} from '../factories/availability';
import { insertBookedShift } from '../factories/bookings';
import { insertShift, type ShiftValues } from '../factories/shifts';
import type { SeededCity } from './seed-accounts';

const HALF_HOUR_MS = 30 * MINUTE_MS;
const NOTES = 'Six recall patients, 50 minutes each. Please arrive 15 minutes early.';

/** An 8-hour shift that starts at the first half hour after `earliestStart`. */
function getShiftTimes(earliestStart: Date, timezone: string): ShiftValues {
  const start = new Date(Math.ceil(earliestStart.getTime() / HALF_HOUR_MS) * HALF_HOUR_MS);
  const startsAt = formatTimestamp(start, timezone);
  const endsAt = formatTimestamp(addMilliseconds(start, 8 * HOUR_MS), timezone);
  return {
    date: getLocalDate(startsAt),
    startTime: getLocalTime(startsAt),
    endTime: getLocalTime(endsAt),
  };
}

async function seedOpenShifts(context: Context, city: SeededCity): Promise<void> {
  const { office, otherOffice, hygienist, hourlyRateCents, getDate } = city;
  for (const [index, postingOffice] of city.offices.entries()) {
    const postingId = randomUUID();
    const times =
      index % 2 === 0
        ? { startTime: '08:00', endTime: '16:00' }
        : { startTime: '10:00', endTime: '19:00' };
    for (const dayOffset of [2 + index, 9 + index]) {
      await insertShift(context, postingOffice, {
        ...times,
        postingId,
        fanOutId: postingId,
        alertedAt: null,
        date: getDate(dayOffset),
        hourlyRateCents: hourlyRateCents + (index - 1) * 150,
        notes: NOTES,
      });
    }
  }
  await insertShift(context, office, {
    profession: 'assistant',
    date: getDate(3),
    hourlyRateCents: 3000,
    alertedAt: null,
  });
  await insertShift(context, otherOffice, {
    date: getDate(2),
    startTime: '07:30',
    endTime: '15:30',
    hourlyRateCents,
    offeredToId: hygienist.userId,
  });
}

async function seedBookings(context: Context, city: SeededCity): Promise<void> {
  const { office, otherOffice, hygienist, otherHygienist, hourlyRateCents, getDate } = city;
  const now = context.clock.now();

  // Starts within 30 minutes, so that Clock in is open straight after seeding.
  const { booking } = await insertBookedShift(context, office, hygienist, {
    ...getShiftTimes(now, office.timezone),
    hourlyRateCents,
    notes: NOTES,
  });
  await sendMessage(context, { role: 'office', user: office.user, office }, booking.id, {
    id: randomUUID(),
    text: `Hi ${hygienist.firstName}! Park behind the building and use the side door.`,
  });
  await insertBookedShift(context, otherOffice, hygienist, { date: getDate(5), hourlyRateCents });

  const lateCancellation = await insertBookedShift(context, office, otherHygienist, {
    ...getShiftTimes(addMilliseconds(now, 23 * HOUR_MS), office.timezone),
    hourlyRateCents,
  });
  await context.db.insert(supportTickets).values({
    type: 'late_cancellation',
    userId: otherHygienist.userId,
    bookingId: lateCancellation.booking.id,
    message: 'I have a fever and shouldn’t see patients.',
    createdAt: now,
  });
}

async function seedAvailability(
  context: Context,
  { hygienists, assistant, getDate }: SeededCity,
): Promise<void> {
  for (const [index, candidate] of [...hygienists, assistant].entries()) {
    for (const dayOffset of [1, 2, 3 + index, 8, 10]) {
      await insertAvailabilityBlock(context, candidate, {
        date: getDate(dayOffset),
        startTime: '07:00',
        endTime: `${16 + index}:00`,
        note: index === 0 ? 'Downtown preferred' : null,
      });
    }
  }
}

export async function seedWeek(context: Context, city: SeededCity): Promise<void> {
  await seedOpenShifts(context, city);
  await seedBookings(context, city);
  await seedAvailability(context, city);
  await insertFavorite(context, city.office, city.hygienist);
  await insertUserBlock(context, city.otherOffice, city.assistant, 'candidate');
}
