import { and, eq } from 'drizzle-orm';
import { userBlocks } from '@/drizzle/schema/blocks';
import { candidateProfiles } from '@/drizzle/schema/profiles';
import { shifts } from '@/drizzle/schema/shifts';
import type { Participant } from '@/server/auth/require-user';
import { buildRelatedCondition } from '@/server/availability/candidate-visibility';
import type { Context } from '@/server/core/context';
import { getSingleRow } from '@/server/core/database';
import { NotFoundError } from '@/server/core/errors';
import { endOffers } from '@/server/offers/end-offers';
import { lockCandidate, lockOffice } from '@/server/profiles/lock-profile';
import type { UserBlock } from '@/shared/schemas/blocks';
import { listBlocks } from './list-blocks';

/**
 * Blocks the office or candidate `targetId` and withdraws the pending offers between the two.
 * Nobody is notified, and the result does not depend on a block by the other side.
 */
export function createBlock(
  { db, clock }: Context,
  caller: Participant,
  targetId: string,
): Promise<UserBlock> {
  const officeId = caller.role === 'office' ? caller.office.id : targetId;
  const candidateId = caller.role === 'candidate' ? caller.candidate.userId : targetId;
  return db.transaction(async (tx) => {
    const office = await lockOffice(tx, officeId);
    await lockCandidate(tx, candidateId);
    const [existingBlock] = (await listBlocks(tx, caller, { targetId })).items;
    if (existingBlock) return existingBlock;

    if (caller.role === 'office') {
      const relatedCount = await tx.$count(
        candidateProfiles,
        and(eq(candidateProfiles.userId, candidateId), buildRelatedCondition(office)),
      );
      if (relatedCount === 0) throw new NotFoundError('candidate', candidateId);
    }

    await tx
      .insert(userBlocks)
      .values({ officeId, candidateId, blockedBy: caller.role, createdAt: clock.now() });
    await endOffers(tx, [eq(shifts.officeId, officeId), eq(shifts.offeredToId, candidateId)]);
    return getSingleRow((await listBlocks(tx, caller, { targetId })).items);
  });
}
