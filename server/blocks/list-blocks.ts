import { and, eq, type SQL } from 'drizzle-orm';
import { userBlocks } from '@/drizzle/schema/blocks';
import { candidateProfiles, offices } from '@/drizzle/schema/profiles';
import { buildAccountCondition } from '@/server/accounts/account';
import type { Participant } from '@/server/auth/require-user';
import { buildNameFormatSql } from '@/server/availability/candidate-visibility';
import type { Queryable } from '@/server/core/database';
import { PAGE_QUERY_LIMIT, createKeyset, createPage } from '@/server/core/pagination';
import { formatTimestamp } from '@/server/core/time-zone';
import { serializeCandidateSummary } from '@/server/profiles/serialize-candidate';
import type { UserBlock } from '@/shared/schemas/blocks';
import type { Page } from '@/shared/schemas/common';

/** The column that holds the blocked party's id, by the role that blocks. */
const TARGET_COLUMNS = { candidate: userBlocks.officeId, office: userBlocks.candidateId };

/** Selects the blocks that `caller` created, or only the block of `targetId`. */
export function buildOwnBlockCondition(caller: Participant, targetId?: string): SQL | undefined {
  return and(
    eq(userBlocks.blockedBy, caller.role),
    buildAccountCondition(userBlocks, caller),
    targetId === undefined ? undefined : eq(TARGET_COLUMNS[caller.role], targetId),
  );
}

/** The caller's own blocks, latest first. Blocks of the caller are never listed. */
export async function listBlocks(
  db: Queryable,
  caller: Participant,
  { cursor, targetId }: { cursor?: string; targetId?: string },
): Promise<Page<UserBlock>> {
  const keyset = createKeyset([userBlocks.createdAt, TARGET_COLUMNS[caller.role]], 'desc', cursor);
  const rows = await db
    .select({
      id: TARGET_COLUMNS[caller.role],
      createdAt: userBlocks.createdAt,
      candidate: candidateProfiles,
      office: offices,
      nameFormat: buildNameFormatSql(offices.id),
    })
    .from(userBlocks)
    .innerJoin(candidateProfiles, eq(candidateProfiles.userId, userBlocks.candidateId))
    .innerJoin(offices, eq(offices.id, userBlocks.officeId))
    .where(and(buildOwnBlockCondition(caller, targetId), keyset.condition))
    .orderBy(...keyset.order)
    .limit(PAGE_QUERY_LIMIT);

  return createPage(
    rows,
    ({ createdAt, id }) => [createdAt, id],
    (row) => ({
      id: row.id,
      name:
        caller.role === 'office'
          ? serializeCandidateSummary(row.candidate, row.office, row.nameFormat).name
          : row.office.name,
      createdAt: formatTimestamp(row.createdAt, row[caller.role].timezone),
    }),
  );
}
