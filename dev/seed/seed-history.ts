import type { Context } from '@/server/core/context';
import { resolveLocalTime } from '@/server/core/time-zone';
import { insertWorkedShift } from '../factories/bookings';
import type { SeededCity } from './seed-accounts';

const HISTORY_WEEK_COUNT = 6;

/** Approved shifts at every office, for earnings, reliability and rate guidance. */
async function seedApprovedShifts(
  context: Context,
  { offices, hygienists, hourlyRateCents, getDate }: SeededCity,
): Promise<void> {
  for (let weekIndex = 0; weekIndex < HISTORY_WEEK_COUNT; weekIndex++) {
    for (const [officeIndex, office] of offices.entries()) {
      const hygienist = hygienists[(weekIndex + officeIndex) % hygienists.length];
      if (!hygienist) continue;
      const date = getDate(-4 - weekIndex * 7 - officeIndex);
      await insertWorkedShift(
        context,
        office,
        hygienist,
        { date, hourlyRateCents: hourlyRateCents + (officeIndex - 2) * 200 },
        {
          status: 'approved',
          approvedAt: resolveLocalTime(date, '20:00', office.timezone, 'approvedAt'),
        },
      );
    }
  }
}

/** A plain, an off-site and a disputed timesheet for the test office. */
async function seedRecentTimesheets(
  context: Context,
  { office, hygienist, otherHygienist, hourlyRateCents, getDate }: SeededCity,
): Promise<void> {
  await insertWorkedShift(context, office, hygienist, { date: getDate(-1), hourlyRateCents });
  await insertWorkedShift(
    context,
    office,
    otherHygienist,
    { date: getDate(-2), startTime: '08:00', endTime: '14:00', hourlyRateCents },
    {
      flags: ['off_site'],
      inLat: office.lat + 0.018,
      inLng: office.lng,
      inDistanceMeters: 2000,
      reason: 'Sent to the second location',
    },
  );
  await insertWorkedShift(
    context,
    office,
    hygienist,
    { date: getDate(-3), hourlyRateCents },
    {
      status: 'disputed',
      disputeCause: 'office',
      disputedAt: context.clock.now(),
      disputeReason: 'The last patient cancelled, and we closed at 4:15.',
    },
  );
}

export async function seedHistory(context: Context, city: SeededCity): Promise<void> {
  await seedApprovedShifts(context, city);
  await seedRecentTimesheets(context, city);
}
