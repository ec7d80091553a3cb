import type { Context } from '@/server/core/context';
import { resolveLocalTime } from '@/server/core/time-zone';
import { cancelShift } from '@/server/shifts/cancel-shift';
import { reportNoShow } from '@/server/shifts/report-no-show';
import { addDays } from '@/shared/rules/calendar';
import { DAY_MS, HOUR_MS, addMilliseconds } from '@/shared/rules/time';
import { insertBookedShift, insertWorkedShift } from '../factories/bookings';
import { moveNorth } from '../factories/coordinates';
import { listOffices, type SeededCity } from './seed-accounts';
import { addWorkdays, backdateContext, createContextAt } from './seed-time';

const HISTORY_ROUND_COUNT = 2;
const POSTING_AGE_MS = 60 * DAY_MS;
const OFF_SITE_DISTANCE_METERS = 2000;

/** For earnings, reliability and rate guidance. In a round, each hygienist works at each office. */
async function seedApprovedShifts(context: Context, city: SeededCity): Promise<void> {
  const postingContext = backdateContext(context, POSTING_AGE_MS);
  // seedRecentTimesheets uses the last 3 days.
  let date = addDays(city.today, -3);
  for (let roundIndex = 0; roundIndex < HISTORY_ROUND_COUNT; roundIndex++) {
    for (const [officeIndex, office] of listOffices(city).entries()) {
      for (const hygienist of [city.hygienist, city.otherHygienist, city.noShowHygienist]) {
        date = addWorkdays(date, -1);
        const approvalTime = `${18 + officeIndex}:00`;
        await insertWorkedShift(
          postingContext,
          office,
          hygienist,
          { date, hourlyRateCents: city.hygienistRateCents + (officeIndex - 2) * 200 },
          {
            status: 'approved',
            approvedAt: resolveLocalTime(date, approvalTime, office.timezone, 'approvedAt'),
          },
        );
      }
    }
  }
}

/** A plain, an off-site and a disputed timesheet for the office test login. */
async function seedRecentTimesheets(context: Context, city: SeededCity): Promise<void> {
  const { office, hygienist, otherHygienist, today, texts } = city;
  const hourlyRateCents = city.hygienistRateCents;
  const postingContext = backdateContext(context, POSTING_AGE_MS);
  const offSiteCoordinates = moveNorth(office, OFF_SITE_DISTANCE_METERS);
  await insertWorkedShift(postingContext, office, hygienist, {
    date: addDays(today, -1),
    hourlyRateCents,
  });
  await insertWorkedShift(
    postingContext,
    office,
    otherHygienist,
    { date: addDays(today, -2), startTime: '08:00', endTime: '14:00', hourlyRateCents },
    {
      flags: ['off_site'],
      inLat: offSiteCoordinates.lat,
      inLng: offSiteCoordinates.lng,
      inDistanceMeters: OFF_SITE_DISTANCE_METERS,
      reason: texts.offSiteReason,
    },
  );
  await insertWorkedShift(
    postingContext,
    office,
    hygienist,
    { date: addDays(today, -3), hourlyRateCents },
    {
      status: 'disputed',
      disputeCause: 'office',
      disputedAt: addMilliseconds(context.clock.now(), -DAY_MS),
      disputeReason: texts.disputeReason,
    },
  );
}

/** A no-show and an office's late cancellation, for reliability in both directions. */
async function seedEndedBookings(context: Context, city: SeededCity): Promise<void> {
  const { otherOffice, hygienist, noShowHygienist, today } = city;
  const hourlyRateCents = city.hygienistRateCents;
  const postingContext = backdateContext(context, POSTING_AGE_MS);

  const missed = await insertBookedShift(postingContext, otherOffice, noShowHygienist, {
    date: addWorkdays(today, -36),
    hourlyRateCents,
  });
  const reportedAt = addMilliseconds(missed.shift.startsAt, HOUR_MS);
  await reportNoShow(createContextAt(context, reportedAt), otherOffice.id, missed.shift.id);

  const cancelled = await insertBookedShift(postingContext, otherOffice, hygienist, {
    date: addWorkdays(today, -35),
    hourlyRateCents,
  });
  const cancelledAt = addMilliseconds(cancelled.shift.startsAt, -16 * HOUR_MS);
  await cancelShift(createContextAt(context, cancelledAt), otherOffice.id, cancelled.shift.id);
}

export async function seedHistory(context: Context, city: SeededCity): Promise<void> {
  await seedApprovedShifts(context, city);
  await seedRecentTimesheets(context, city);
  await seedEndedBookings(context, city);
}
