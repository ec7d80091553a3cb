import { eq } from 'drizzle-orm';
import { availabilityBlocks } from '@/drizzle/schema/availability';
import type { Context } from '@/server/core/context';
import { getSingleRow } from '@/server/core/database';
import { NotFoundError } from '@/server/core/errors';
import { getDateInZone, resolveTimeRange } from '@/server/core/time-zone';
import { lockCandidate } from '@/server/profiles/lock-profile';
import type { AvailabilityBlock, UpdateAvailabilityInput } from '@/shared/schemas/availability';
import { assertNoOverlap, assertWithinCalendar } from './check-availability';
import { lockOwnBlock } from './lock-own-block';
import { serializeAvailabilityBlock } from './serialize-availability';

/** Changes one block. A block that moves to another date leaves its weekly series. */
export function updateAvailability(
  { db, clock }: Context,
  candidateId: string,
  blockId: string,
  input: UpdateAvailabilityInput,
): Promise<AvailabilityBlock> {
  return db.transaction(async (tx) => {
    const candidate = await lockCandidate(tx, candidateId);
    const { timezone } = candidate;
    const block = await lockOwnBlock(tx, candidateId, blockId);
    if (!block) throw new NotFoundError('availability block', blockId);

    assertWithinCalendar(input, timezone, clock.now());
    const range = resolveTimeRange(input, timezone);
    await assertNoOverlap(tx, candidate, blockId, [range]);

    const isSameDate = getDateInZone(block.startsAt, timezone) === input.date;
    const updatedBlock = await tx
      .update(availabilityBlocks)
      .set({ ...range, note: input.note || null, seriesId: isSameDate ? block.seriesId : null })
      .where(eq(availabilityBlocks.id, blockId))
      .returning()
      .then(getSingleRow);
    return serializeAvailabilityBlock(updatedBlock, timezone);
  });
}
