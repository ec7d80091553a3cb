import { eq } from 'drizzle-orm';
import { credentials } from '@/drizzle/schema/credentials';
import type { Context } from '@/server/core/context';
import { ConflictError, NotFoundError } from '@/server/core/errors';
import { lockCandidate } from '@/server/profiles/lock-profile';
import { getShiftRequirement } from './check-credentials';
import { listDependentShifts } from './list-dependent-shifts';

/** Succeeds when the credential does not exist. deleteOrphanFiles deletes its file. */
export async function removeCredential(
  { db, clock }: Context,
  candidateId: string,
  id: string,
): Promise<void> {
  await db.transaction(async (tx) => {
    await lockCandidate(tx, candidateId);
    const [credential] = await tx.select().from(credentials).where(eq(credentials.id, id));
    if (!credential) return;
    if (credential.candidateId !== candidateId) throw new NotFoundError('credential', id);

    const [dependent] = await listDependentShifts(tx, credential, clock.now());
    if (dependent) {
      throw new ConflictError(
        'credential_in_use',
        `the booking of shift (${dependent.shift.id}) depends on credential (${id})`,
        { officeName: dependent.office.name, date: getShiftRequirement(dependent).date },
      );
    }
    await tx.delete(credentials).where(eq(credentials.id, id));
  });
}
