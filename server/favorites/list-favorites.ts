import { and, eq } from 'drizzle-orm';
import { favorites } from '@/drizzle/schema/favorites';
import { candidateProfiles, type OfficeRow } from '@/drizzle/schema/profiles';
import { buildReachableCondition } from '@/server/availability/candidate-visibility';
import { loadCandidateDetails } from '@/server/availability/load-candidates';
import type { Context } from '@/server/core/context';
import { PAGE_QUERY_LIMIT, createKeyset, createPage } from '@/server/core/pagination';
import type { CandidateDetail } from '@/shared/schemas/candidates';
import type { Page } from '@/shared/schemas/common';

/** Latest first. A favorite is hidden while the candidate is inactive or a block exists. */
export async function listFavorites(
  context: Context,
  office: OfficeRow,
  cursor: string | undefined,
): Promise<Page<CandidateDetail>> {
  const keyset = createKeyset([favorites.createdAt, favorites.candidateId], 'desc', cursor);
  const rows = await context.db
    .select({ createdAt: favorites.createdAt, candidateId: favorites.candidateId })
    .from(favorites)
    .innerJoin(candidateProfiles, eq(candidateProfiles.userId, favorites.candidateId))
    .where(
      and(eq(favorites.officeId, office.id), buildReachableCondition(office.id), keyset.condition),
    )
    .orderBy(...keyset.order)
    .limit(PAGE_QUERY_LIMIT);

  const { items: candidateIds, nextCursor } = createPage(
    rows,
    ({ createdAt, candidateId }) => [createdAt, candidateId],
    ({ candidateId }) => candidateId,
  );
  return { items: await loadCandidateDetails(context, office, candidateIds), nextCursor };
}
