import { and, eq } from 'drizzle-orm';
import { favorites } from '@/drizzle/schema/favorites';
import type { OfficeRow } from '@/drizzle/schema/profiles';
import { assertCandidateVisible } from '@/server/availability/candidate-visibility';
import type { Context } from '@/server/core/context';
import { lockCandidate } from '@/server/profiles/lock-profile';

export function addFavorite(
  { db, clock }: Context,
  office: OfficeRow,
  candidateId: string,
): Promise<void> {
  return db.transaction(async (tx) => {
    await lockCandidate(tx, candidateId);
    await assertCandidateVisible(tx, office, candidateId);
    await tx
      .insert(favorites)
      .values({ officeId: office.id, candidateId, createdAt: clock.now() })
      .onConflictDoNothing();
  });
}

export async function removeFavorite(
  { db }: Context,
  office: OfficeRow,
  candidateId: string,
): Promise<void> {
  await db
    .delete(favorites)
    .where(and(eq(favorites.officeId, office.id), eq(favorites.candidateId, candidateId)));
}
