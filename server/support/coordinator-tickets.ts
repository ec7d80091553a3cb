import { and, asc, desc, eq, lte, ne, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { bookings } from '@/drizzle/schema/bookings';
import { jobs } from '@/drizzle/schema/jobs';
import { messages } from '@/drizzle/schema/messages';
import { candidateProfiles, offices } from '@/drizzle/schema/profiles';
import { shifts } from '@/drizzle/schema/shifts';
import { supportTickets, type SupportTicketRow } from '@/drizzle/schema/support';
import { users } from '@/drizzle/schema/users';
import { COORDINATOR_TIMEZONE, formatCoordinatorTimestamp } from '@/server/accounts/account';
import { pickTerms } from '@/server/bookings/booked-terms';
import { loadUserSummaries } from '@/server/coordinator/load-user-summaries';
import { serializeUserSummary } from '@/server/coordinator/serialize-user-summary';
import type { Context } from '@/server/core/context';
import type { Queryable } from '@/server/core/database';
import { NotFoundError } from '@/server/core/errors';
import { PAGE_QUERY_LIMIT, createKeyset, createPage } from '@/server/core/pagination';
import { serializeShift } from '@/server/shifts/serialize-shift';
import type { Page } from '@/shared/schemas/common';
import type {
  CoordinatorTicket,
  CoordinatorTicketDetail,
  ReportedMessage,
} from '@/shared/schemas/support';
import { serializeTicket } from './serialize-ticket';

const MAX_CANCELLATION_COUNT = 100;
const REPORTED_MESSAGE_COUNT = 30;

const shiftOffices = alias(offices, 'shift_offices');

async function loadTickets(
  db: Queryable,
  { condition, order = [], limit = 1 }: { condition?: SQL; order?: SQL[]; limit?: number },
): Promise<{ row: SupportTicketRow; ticket: CoordinatorTicket }[]> {
  const results = await db
    .select({
      row: supportTickets,
      user: users,
      candidate: candidateProfiles,
      office: offices,
      booking: bookings,
      shift: shifts,
      shiftOffice: shiftOffices,
    })
    .from(supportTickets)
    .innerJoin(users, eq(users.id, supportTickets.userId))
    .leftJoin(candidateProfiles, eq(candidateProfiles.userId, users.id))
    .leftJoin(offices, eq(offices.ownerUserId, users.id))
    .leftJoin(bookings, eq(bookings.id, supportTickets.bookingId))
    .leftJoin(
      shifts,
      eq(shifts.id, sql`coalesce(${bookings.shiftId}, ${supportTickets.subjectShiftId})`),
    )
    .leftJoin(shiftOffices, eq(shiftOffices.id, shifts.officeId))
    .where(condition)
    .orderBy(...order)
    .limit(limit);
  const getUser = await loadUserSummaries(
    db,
    results.map(({ row }) => row.subjectUserId),
  );

  return results.map(({ row, booking, shift, shiftOffice, ...author }) => ({
    row,
    ticket: {
      ...serializeTicket(row, COORDINATOR_TIMEZONE),
      author: serializeUserSummary(author),
      reportedUser: getUser(row.subjectUserId),
      shift:
        shift &&
        shiftOffice &&
        serializeShift({
          shift: { ...shift, ...pickTerms(booking ?? shift) },
          office: shiftOffice,
        }),
    },
  }));
}

/**
 * The open tickets. The first page starts with the late cancellations, soonest shift first: each
 * expires within 24 hours, so they are few. The other tickets follow, oldest first.
 */
export async function listTicketQueue(
  { db }: Context,
  cursor: string | undefined,
): Promise<Page<CoordinatorTicket>> {
  const isOpen = eq(supportTickets.status, 'open');
  const keyset = createKeyset([supportTickets.createdAt, supportTickets.id], 'asc', cursor);
  const otherTickets = await loadTickets(db, {
    condition: and(isOpen, ne(supportTickets.type, 'late_cancellation'), keyset.condition),
    order: keyset.order,
    limit: PAGE_QUERY_LIMIT,
  });
  const page = createPage(
    otherTickets,
    ({ row }) => [row.createdAt, row.id],
    ({ ticket }) => ticket,
  );
  if (cursor !== undefined) return page;

  const cancellations = await loadTickets(db, {
    condition: and(isOpen, eq(supportTickets.type, 'late_cancellation')),
    order: [asc(bookings.startsAt), asc(supportTickets.id)],
    limit: MAX_CANCELLATION_COUNT,
  });
  return { ...page, items: [...cancellations.map(({ ticket }) => ticket), ...page.items] };
}

async function loadReportedJob(
  db: Queryable,
  { subjectType, subjectId }: SupportTicketRow,
): Promise<CoordinatorTicketDetail['reportedJob']> {
  if (subjectType !== 'job' || !subjectId) return null;
  const [job] = await db
    .select({ title: jobs.title, description: jobs.description })
    .from(jobs)
    .where(eq(jobs.id, subjectId));
  return job ?? null;
}

/** A closed report shows no message that was sent after it was closed. */
async function loadReportedMessages(
  db: Queryable,
  { subjectType, subjectId, closedAt }: SupportTicketRow,
): Promise<ReportedMessage[]> {
  if (subjectType !== 'conversation' || !subjectId) return [];
  const rows = await db
    .select()
    .from(messages)
    .where(
      and(
        eq(messages.bookingId, subjectId),
        closedAt ? lte(messages.createdAt, closedAt) : undefined,
      ),
    )
    .orderBy(desc(messages.createdAt), desc(messages.id))
    .limit(REPORTED_MESSAGE_COUNT);
  return rows.reverse().map(({ id, senderUserId, text, createdAt }) => ({
    id,
    senderUserId,
    text,
    createdAt: formatCoordinatorTimestamp(createdAt),
  }));
}

export async function loadCoordinatorTicket(
  { db }: Context,
  ticketId: string,
): Promise<CoordinatorTicketDetail> {
  const [result] = await loadTickets(db, { condition: eq(supportTickets.id, ticketId) });
  if (!result) throw new NotFoundError('support ticket', ticketId);
  return {
    ...result.ticket,
    reportedJob: await loadReportedJob(db, result.row),
    reportedMessages: await loadReportedMessages(db, result.row),
  };
}
