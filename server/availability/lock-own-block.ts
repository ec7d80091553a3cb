import { eq } from 'drizzle-orm';
import { availabilityBlocks, type AvailabilityBlockRow } from '@/drizzle/schema/availability';
import type { Transaction } from '@/server/core/database';
import { NotFoundError } from '@/server/core/errors';

/** Undefined if no block has `blockId`. Throws 404 if another candidate's block has it. */
export async function lockOwnBlock(
  tx: Transaction,
  candidateId: string,
  blockId: string,
): Promise<AvailabilityBlockRow | undefined> {
  const [block] = await tx
    .select()
    .from(availabilityBlocks)
    .where(eq(availabilityBlocks.id, blockId))
    .for('update');
  if (block && block.candidateId !== candidateId) {
    throw new NotFoundError('availability block', blockId);
  }
  return block;
}
