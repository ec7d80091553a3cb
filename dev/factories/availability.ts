import { availabilityBlocks, type AvailabilityBlockRow } from '@/drizzle/schema/availability';
import { userBlocks } from '@/drizzle/schema/blocks';
import { favorites } from '@/drizzle/schema/favorites';
import type { CandidateRow, OfficeRow } from '@/drizzle/schema/profiles';
import type { Context } from '@/server/core/context';
import { getSingleRow } from '@/server/core/database';
import { getDateInZone, resolveTimeRange } from '@/server/core/time-zone';
import { addDays } from '@/shared/rules/calendar';

type BlockValues = Partial<
  AvailabilityBlockRow & { date: string; startTime: string; endTime: string }
>;

/** Default: a broadcast block tomorrow, 08:00 to 16:00. */
export function insertAvailabilityBlock(
  { db, clock }: Context,
  { userId, profession, lat, lng, timezone }: CandidateRow,
  values: BlockValues = {},
): Promise<AvailabilityBlockRow> {
  const {
    date = addDays(getDateInZone(clock.now(), timezone), 1),
    startTime = '08:00',
    endTime = '16:00',
    ...columns
  } = values;
  return db
    .insert(availabilityBlocks)
    .values({
      candidateId: userId,
      ...resolveTimeRange({ date, startTime, endTime }, timezone),
      broadcast: true,
      profession,
      lat,
      lng,
      ...columns,
    })
    .returning()
    .then(getSingleRow);
}

export async function insertFavorite(
  { db, clock }: Context,
  office: OfficeRow,
  candidate: CandidateRow,
): Promise<void> {
  await db
    .insert(favorites)
    .values({ officeId: office.id, candidateId: candidate.userId, createdAt: clock.now() });
}

export async function insertUserBlock(
  { db, clock }: Context,
  office: OfficeRow,
  candidate: CandidateRow,
  blockedBy: 'office' | 'candidate',
): Promise<void> {
  await db.insert(userBlocks).values({
    officeId: office.id,
    candidateId: candidate.userId,
    blockedBy,
    createdAt: clock.now(),
  });
}
