import { inArray } from 'drizzle-orm';
import { availabilityBlocks } from '@/drizzle/schema/availability';
import type { Database } from '@/server/core/database';
import { getDateInZone, serializeTimeRange } from '@/server/core/time-zone';
import { countIntervalMinutes, hasOverlap, subtractIntervals } from '@/shared/rules/availability';
import type { AvailableBlock } from '@/shared/schemas/availability';
import { loadCandidateListings } from './load-candidates';
import { bookedShifts, isBookedDuringBlock } from './search-conditions';
import type { SearchCriteria } from './search-queries';

/** In the order of `blockIds`, without any block that was deleted or booked after the id query. */
export async function loadAvailableBlocks(
  db: Database,
  { office, period }: SearchCriteria,
  blockIds: string[],
): Promise<AvailableBlock[]> {
  if (blockIds.length === 0) return [];
  const rows = await db
    .select({
      block: availabilityBlocks,
      bookedRange: { startsAt: bookedShifts.startsAt, endsAt: bookedShifts.endsAt },
    })
    .from(availabilityBlocks)
    .leftJoin(bookedShifts, isBookedDuringBlock)
    .where(inArray(availabilityBlocks.id, blockIds));
  const candidateIds = rows.map(({ block }) => block.candidateId);
  const firstDate = getDateInZone(period.startsAt, office.timezone);
  const candidates = await loadCandidateListings(db, office, candidateIds, firstDate);

  return blockIds.flatMap((id) => {
    const blockRows = rows.filter((row) => row.block.id === id);
    const block = blockRows[0]?.block;
    const candidate = candidates.find((listing) => listing.id === block?.candidateId);
    if (!block || !candidate) return [];

    const bookedRanges = blockRows.flatMap(({ bookedRange }) => bookedRange ?? []);
    const freeIntervals = subtractIntervals(block, bookedRanges)
      .filter((interval) => hasOverlap(interval, period))
      .map((interval) => serializeTimeRange(interval, office.timezone));
    const [longestInterval] = [...freeIntervals].sort(
      (first, second) => countIntervalMinutes(second) - countIntervalMinutes(first),
    );
    if (!longestInterval) return [];
    return {
      id,
      candidateId: candidate.id,
      candidate,
      ...longestInterval,
      note: block.note,
      freeIntervals,
    };
  });
}
