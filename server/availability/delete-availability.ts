import { and, eq, gte } from 'drizzle-orm';
import { availabilityBlocks } from '@/drizzle/schema/availability';
import type { Context } from '@/server/core/context';
import { lockCandidate } from '@/server/profiles/lock-profile';
import type { DeletionScope } from '@/shared/schemas/availability';
import { lockOwnBlock } from './lock-own-block';

/** Returns the ids of the deleted blocks: none for a repeated request. */
export function deleteAvailability(
  { db }: Context,
  candidateId: string,
  blockId: string,
  scope: DeletionScope,
): Promise<string[]> {
  return db.transaction(async (tx) => {
    await lockCandidate(tx, candidateId);
    const block = await lockOwnBlock(tx, candidateId, blockId);
    if (!block) return [];

    const deletedBlocks = await tx
      .delete(availabilityBlocks)
      .where(
        and(
          eq(availabilityBlocks.candidateId, candidateId),
          gte(availabilityBlocks.startsAt, block.startsAt),
          scope === 'following' && block.seriesId !== null
            ? eq(availabilityBlocks.seriesId, block.seriesId)
            : eq(availabilityBlocks.id, blockId),
        ),
      )
      .returning({ id: availabilityBlocks.id });
    return deletedBlocks.map(({ id }) => id);
  });
}
