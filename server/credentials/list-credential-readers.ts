import { and, eq, sql } from 'drizzle-orm';
import { auditEvents } from '@/drizzle/schema/audit';
import { offices, type CandidateRow } from '@/drizzle/schema/profiles';
import type { Context } from '@/server/core/context';
import { PAGE_QUERY_LIMIT, createKeyset, createPage } from '@/server/core/pagination';
import { formatTimestamp } from '@/server/core/time-zone';
import type { Page } from '@/shared/schemas/common';
import type { CredentialReader } from '@/shared/schemas/credentials';

/** The offices that have read one of the candidate's files, latest read first. */
export async function listCredentialReaders(
  { db }: Context,
  candidate: CandidateRow,
  cursor: string | undefined,
): Promise<Page<CredentialReader>> {
  const lastReadAt = sql`max(${auditEvents.createdAt})`.mapWith(auditEvents.createdAt);
  const keyset = createKeyset([lastReadAt, offices.id], 'desc', cursor);
  const rows = await db
    .select({ id: offices.id, name: offices.name, city: offices.city, lastReadAt })
    .from(auditEvents)
    .innerJoin(offices, eq(offices.ownerUserId, auditEvents.actorUserId))
    .where(
      and(
        eq(auditEvents.subjectUserId, candidate.userId),
        eq(auditEvents.action, 'credential_file_read'),
      ),
    )
    .groupBy(offices.id)
    .having(keyset.condition)
    .orderBy(...keyset.order)
    .limit(PAGE_QUERY_LIMIT);
  return createPage(
    rows,
    (row) => [row.lastReadAt, row.id],
    (row) => ({ ...row, lastReadAt: formatTimestamp(row.lastReadAt, candidate.timezone) }),
  );
}
