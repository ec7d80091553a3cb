import { and, eq, isNotNull, or, sql } from 'drizzle-orm';
import { candidateProfiles, offices } from '@/drizzle/schema/profiles';
import { timeEntries } from '@/drizzle/schema/time-entries';
import { users } from '@/drizzle/schema/users';
import { formatCoordinatorTimestamp } from '@/server/accounts/account';
import { serializeUserSummary } from '@/server/coordinator/serialize-user-summary';
import type { Context } from '@/server/core/context';
import { PAGE_QUERY_LIMIT, createKeyset, createPage } from '@/server/core/pagination';
import { getDeletionDueTime } from '@/shared/rules/deletion';
import type { Page } from '@/shared/schemas/common';
import type { DeletionRequest } from '@/shared/schemas/deletion';

/** Earliest due date first. */
export async function listDeletionRequests(
  { db }: Context,
  cursor: string | undefined,
): Promise<Page<DeletionRequest>> {
  const keyset = createKeyset([users.deletionRequestedAt, users.id], 'asc', cursor);
  const disputedIds = db
    .select({ id: timeEntries.id })
    .from(timeEntries)
    .where(
      and(
        eq(timeEntries.status, 'disputed'),
        or(eq(timeEntries.candidateId, users.id), eq(timeEntries.officeId, offices.id)),
      ),
    );
  const rows = await db
    .select({
      user: users,
      candidate: candidateProfiles,
      office: offices,
      requestedAt: sql`${users.deletionRequestedAt}`.mapWith(users.deletionRequestedAt),
      disputedTimeEntryIds: sql<string[]>`ARRAY${disputedIds}`,
    })
    .from(users)
    .leftJoin(candidateProfiles, eq(candidateProfiles.userId, users.id))
    .leftJoin(offices, eq(offices.ownerUserId, users.id))
    .where(and(isNotNull(users.deletionRequestedAt), keyset.condition))
    .orderBy(...keyset.order)
    .limit(PAGE_QUERY_LIMIT);

  return createPage(
    rows,
    ({ requestedAt, user }) => [requestedAt, user.id],
    ({ requestedAt, disputedTimeEntryIds, ...account }) => ({
      id: account.user.id,
      user: serializeUserSummary(account),
      requestedAt: formatCoordinatorTimestamp(requestedAt),
      dueAt: formatCoordinatorTimestamp(getDeletionDueTime(requestedAt)),
      disputedTimeEntryIds,
    }),
  );
}
