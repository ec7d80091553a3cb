// The export has one key per table, with the rows as stored: times in UTC and amounts in cents.
// It omits secrets, and whatever the API hides from this user about other users.
import { and, eq, getTableColumns, or } from 'drizzle-orm';
import { dailyAlertCounts } from '@/drizzle/schema/alerts';
import { auditEvents } from '@/drizzle/schema/audit';
import { availabilityBlocks } from '@/drizzle/schema/availability';
import { userBlocks } from '@/drizzle/schema/blocks';
import { bookings } from '@/drizzle/schema/bookings';
import { clockEvents } from '@/drizzle/schema/clock-events';
import { credentials } from '@/drizzle/schema/credentials';
import { favorites } from '@/drizzle/schema/favorites';
import { shiftSkips } from '@/drizzle/schema/feed';
import { applications, jobs } from '@/drizzle/schema/jobs';
import { messages } from '@/drizzle/schema/messages';
import { notifications } from '@/drizzle/schema/notifications';
import { offices, type CandidateRow, type OfficeRow } from '@/drizzle/schema/profiles';
import { shifts } from '@/drizzle/schema/shifts';
import { supportTickets } from '@/drizzle/schema/support';
import { timeEntries } from '@/drizzle/schema/time-entries';
import { sessions } from '@/drizzle/schema/users';
import { buildAccountCondition, type Account } from '@/server/accounts/account';
import { BOOKED_SHIFT_COLUMNS } from '@/server/bookings/booked-terms';
import type { Context } from '@/server/core/context';
import type { Queryable } from '@/server/core/database';
import { enforceRateLimit, type RateLimit } from '@/server/core/rate-limit';
import { serializeCandidateProfile } from '@/server/profiles/serialize-candidate';
import { HOUR_MS } from '@/shared/rules/time';

type RowsByTable = Record<string, object[]>;

const EXPORT_RATE_LIMIT: RateLimit = { name: 'exports_per_user', maxCount: 20, windowMs: HOUR_MS };

async function exportCandidateRows(db: Queryable, candidate: CandidateRow): Promise<RowsByTable> {
  const id = candidate.userId;
  const { candidateId, offeredToId, declinedById, ...shiftColumns } = BOOKED_SHIFT_COLUMNS;
  return {
    candidateProfiles: [serializeCandidateProfile(candidate)],
    credentials: await db.select().from(credentials).where(eq(credentials.candidateId, id)),
    shifts: await db
      .select({ ...shiftColumns, officeName: offices.name })
      .from(bookings)
      .innerJoin(shifts, eq(shifts.id, bookings.shiftId))
      .innerJoin(offices, eq(offices.id, bookings.officeId))
      .where(eq(bookings.candidateId, id)),
    timeEntries: await db.select().from(timeEntries).where(eq(timeEntries.candidateId, id)),
    clockEvents: await db.select().from(clockEvents).where(eq(clockEvents.candidateId, id)),
    availabilityBlocks: await db
      .select()
      .from(availabilityBlocks)
      .where(eq(availabilityBlocks.candidateId, id)),
    applications: await db
      .select({ ...getTableColumns(applications), jobTitle: jobs.title })
      .from(applications)
      .innerJoin(jobs, eq(jobs.id, applications.jobId))
      .where(eq(applications.candidateId, id)),
    shiftSkips: await db.select().from(shiftSkips).where(eq(shiftSkips.candidateId, id)),
    dailyAlertCounts: await db
      .select()
      .from(dailyAlertCounts)
      .where(eq(dailyAlertCounts.candidateId, id)),
  };
}

async function exportOfficeRows(db: Queryable, office: OfficeRow): Promise<RowsByTable> {
  const { id } = office;
  const { inLat, inLng, outLat, outLng, inDistanceMeters, outDistanceMeters, ...entryColumns } =
    getTableColumns(timeEntries);
  return {
    offices: [office],
    shifts: await db.select().from(shifts).where(eq(shifts.officeId, id)),
    timeEntries: await db
      .select(entryColumns)
      .from(timeEntries)
      .where(eq(timeEntries.officeId, id)),
    jobs: await db.select().from(jobs).where(eq(jobs.officeId, id)),
    applications: await db
      .select(getTableColumns(applications))
      .from(applications)
      .innerJoin(jobs, eq(jobs.id, applications.jobId))
      .where(eq(jobs.officeId, id)),
    favorites: await db.select().from(favorites).where(eq(favorites.officeId, id)),
  };
}

async function exportCommonRows(db: Queryable, account: Account): Promise<RowsByTable> {
  const { id, role } = account.user;
  return {
    bookings: await db.select().from(bookings).where(buildAccountCondition(bookings, account)),
    messages: await db
      .select()
      .from(messages)
      .where(or(eq(messages.senderUserId, id), eq(messages.recipientUserId, id))),
    userBlocks: await db
      .select()
      .from(userBlocks)
      .where(and(buildAccountCondition(userBlocks, account), eq(userBlocks.blockedBy, role))),
    supportTickets: await db.select().from(supportTickets).where(eq(supportTickets.userId, id)),
    notifications: await db.select().from(notifications).where(eq(notifications.userId, id)),
    auditEvents: await db
      .select({
        action: auditEvents.action,
        recordId: auditEvents.recordId,
        createdAt: auditEvents.createdAt,
      })
      .from(auditEvents)
      .where(or(eq(auditEvents.subjectUserId, id), eq(auditEvents.actorUserId, id))),
    sessions: await db
      .select({ expiresAt: sessions.expiresAt })
      .from(sessions)
      .where(eq(sessions.userId, id)),
  };
}

export async function exportAccount(context: Context, account: Account): Promise<RowsByTable> {
  const { db } = context;
  const { user, candidate, office } = account;
  await enforceRateLimit(context, EXPORT_RATE_LIMIT, user.id);
  return {
    users: [user],
    ...(candidate && (await exportCandidateRows(db, candidate))),
    ...(office && (await exportOfficeRows(db, office))),
    ...(await exportCommonRows(db, account)),
  };
}
