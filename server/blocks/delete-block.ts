import { userBlocks } from '@/drizzle/schema/blocks';
import type { Participant } from '@/server/auth/require-user';
import type { Context } from '@/server/core/context';
import { buildOwnBlockCondition } from './list-blocks';

/** Deletes the caller's own block of `targetId`. A block by the other side remains. */
export async function deleteBlock(
  { db }: Context,
  caller: Participant,
  targetId: string,
): Promise<void> {
  await db.delete(userBlocks).where(buildOwnBlockCondition(caller, targetId));
}
