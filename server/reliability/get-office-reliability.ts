import { eq } from 'drizzle-orm';
import { offices } from '@/drizzle/schema/profiles';
import type { Account } from '@/server/auth/require-user';
import type { Context } from '@/server/core/context';
import { NotFoundError } from '@/server/core/errors';
import type { OfficeReliability } from '@/shared/schemas/reliability';
import { loadOfficeReliability } from './load-reliability';

/**
 * An office reads only its own record. A blocked candidate gets the same answer as any other,
 * because a different one would reveal the block.
 */
export async function getOfficeReliability(
  { db }: Context,
  viewer: Account,
  officeId: string,
): Promise<OfficeReliability> {
  const isVisible =
    viewer.user.role === 'office'
      ? viewer.office?.id === officeId
      : (await db.$count(offices, eq(offices.id, officeId))) > 0;
  if (!isVisible) throw new NotFoundError('office', officeId);
  return loadOfficeReliability(db, officeId);
}
