import { and, asc, eq, gt, gte, isNull, lt } from 'drizzle-orm';
import { availabilityBlocks } from '@/drizzle/schema/availability';
import { bookings } from '@/drizzle/schema/bookings';
import { offices, type CandidateRow } from '@/drizzle/schema/profiles';
import type { Context } from '@/server/core/context';
import { getDateInZone, resolveDateRange, serializeTimeRange } from '@/server/core/time-zone';
import { getLastAvailabilityDate } from '@/shared/rules/availability';
import { addDays, getWeekStart } from '@/shared/rules/calendar';
import type { AvailabilityCalendar } from '@/shared/schemas/availability';
import { serializeAvailabilityBlock } from './serialize-availability';

export async function loadCalendar(
  { db, clock }: Context,
  { userId, timezone }: CandidateRow,
): Promise<AvailabilityCalendar> {
  const now = clock.now();
  const today = getDateInZone(now, timezone);
  // The day before the week is included for a shift that runs past midnight.
  const firstDate = addDays(getWeekStart(today), -1);
  const period = resolveDateRange(firstDate, getLastAvailabilityDate(today), timezone);

  const blocks = await db
    .select()
    .from(availabilityBlocks)
    .where(and(eq(availabilityBlocks.candidateId, userId), gt(availabilityBlocks.endsAt, now)))
    .orderBy(asc(availabilityBlocks.startsAt));
  const bookingRows = await db
    .select({
      id: bookings.id,
      officeName: offices.name,
      startsAt: bookings.startsAt,
      endsAt: bookings.endsAt,
      shiftTimezone: bookings.timezone,
    })
    .from(bookings)
    .innerJoin(offices, eq(offices.id, bookings.officeId))
    .where(
      and(
        eq(bookings.candidateId, userId),
        gte(bookings.startsAt, period.startsAt),
        lt(bookings.startsAt, period.endsAt),
        isNull(bookings.endedAt),
      ),
    )
    .orderBy(asc(bookings.startsAt));

  return {
    blocks: blocks.map((block) => serializeAvailabilityBlock(block, timezone)),
    bookings: bookingRows.map((row) => ({
      id: row.id,
      officeName: row.officeName,
      ...serializeTimeRange(row, timezone),
      officeInterval: serializeTimeRange(row, row.shiftTimezone),
    })),
  };
}
