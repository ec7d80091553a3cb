import { and, eq } from 'drizzle-orm';
import { auditEvents } from '@/drizzle/schema/audit';
import { formatCoordinatorTimestamp } from '@/server/accounts/account';
import type { Context } from '@/server/core/context';
import { PAGE_QUERY_LIMIT, createKeyset, createPage } from '@/server/core/pagination';
import type { AuditEvent } from '@/shared/schemas/audit';
import type { Page } from '@/shared/schemas/common';
import { loadUserSummaries } from './load-user-summaries';

/** Newest first. With `subjectUserId`, only the events about that user. */
export async function listAuditEvents(
  { db }: Context,
  subjectUserId: string | undefined,
  cursor: string | undefined,
): Promise<Page<AuditEvent>> {
  const keyset = createKeyset([auditEvents.createdAt, auditEvents.id], 'desc', cursor);
  const events = await db
    .select()
    .from(auditEvents)
    .where(
      and(
        subjectUserId ? eq(auditEvents.subjectUserId, subjectUserId) : undefined,
        keyset.condition,
      ),
    )
    .orderBy(...keyset.order)
    .limit(PAGE_QUERY_LIMIT);
  const getUser = await loadUserSummaries(
    db,
    events.flatMap((event) => [event.actorUserId, event.subjectUserId]),
  );

  return createPage(
    events,
    (event) => [event.createdAt, event.id],
    (event) => ({
      id: event.id,
      action: event.action,
      actor: getUser(event.actorUserId),
      subject: getUser(event.subjectUserId),
      note: event.note,
      createdAt: formatCoordinatorTimestamp(event.createdAt),
    }),
  );
}
