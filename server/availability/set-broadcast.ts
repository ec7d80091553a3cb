import { eq } from 'drizzle-orm';
import { availabilityBlocks } from '@/drizzle/schema/availability';
import { candidateProfiles, type CandidateRow } from '@/drizzle/schema/profiles';
import type { Context } from '@/server/core/context';
import { lockCandidate } from '@/server/profiles/lock-profile';

/** Sets `broadcast` on all of the candidate's blocks, and as the default for new ones. */
export function setBroadcast(
  { db }: Context,
  candidateId: string,
  broadcastOn: boolean,
): Promise<CandidateRow> {
  return db.transaction(async (tx) => {
    const candidate = await lockCandidate(tx, candidateId);
    await tx
      .update(candidateProfiles)
      .set({ broadcastOn })
      .where(eq(candidateProfiles.userId, candidateId));
    await tx
      .update(availabilityBlocks)
      .set({ broadcast: broadcastOn })
      .where(eq(availabilityBlocks.candidateId, candidateId));
    return { ...candidate, broadcastOn };
  });
}
