import { availabilityBlocks } from '@/drizzle/schema/availability';
import type { Context } from '@/server/core/context';
import { NotFoundError } from '@/server/core/errors';
import { getDateInZone, resolveTimeRange } from '@/server/core/time-zone';
import { lockCandidate } from '@/server/profiles/lock-profile';
import { listWeeklyDates } from '@/shared/rules/availability';
import type { AvailabilityBlock, CreateAvailabilityInput } from '@/shared/schemas/availability';
import { assertNoOverlap, assertWithinCalendar } from './check-availability';
import { lockOwnBlock } from './lock-own-block';
import { serializeAvailabilityBlock } from './serialize-availability';

/** Creates a block, or all blocks of a weekly series or none. Returns the first, which has `input.id`. */
export function createAvailability(
  { db, clock }: Context,
  candidateId: string,
  input: CreateAvailabilityInput,
): Promise<AvailabilityBlock> {
  return db.transaction(async (tx) => {
    const candidate = await lockCandidate(tx, candidateId);
    const { profession, lat, lng, timezone } = candidate;
    const existingBlock = await lockOwnBlock(tx, candidateId, input.id);
    if (existingBlock) return serializeAvailabilityBlock(existingBlock, timezone);

    const now = clock.now();
    assertWithinCalendar(input, timezone, now);
    const dates = input.repeatsWeekly
      ? listWeeklyDates(input.date, getDateInZone(now, timezone))
      : [input.date];
    const newBlocks = dates.map((date) => ({
      id: date === input.date ? input.id : undefined,
      candidateId,
      ...resolveTimeRange({ ...input, date }, timezone),
      note: input.note || null,
      broadcast: input.broadcast ?? candidate.broadcastOn,
      seriesId: dates.length > 1 ? input.id : null,
      profession,
      lat,
      lng,
    }));
    await assertNoOverlap(tx, candidate, input.id, newBlocks);

    const blocks = await tx
      .insert(availabilityBlocks)
      .values(newBlocks)
      .onConflictDoNothing({ target: availabilityBlocks.id })
      .returning();
    const firstBlock = blocks.find(({ id }) => id === input.id);
    // Absent when another candidate's concurrent request inserted the same id.
    if (!firstBlock) throw new NotFoundError('availability block', input.id);
    return serializeAvailabilityBlock(firstBlock, timezone);
  });
}
