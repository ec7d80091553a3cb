import { and, eq, gt, inArray, isNotNull, isNull } from 'drizzle-orm';
import { credentials } from '@/drizzle/schema/credentials';
import { applications, jobs } from '@/drizzle/schema/jobs';
import { messages } from '@/drizzle/schema/messages';
import { notifications } from '@/drizzle/schema/notifications';
import { shifts } from '@/drizzle/schema/shifts';
import { supportTickets } from '@/drizzle/schema/support';
import { timeEntries } from '@/drizzle/schema/time-entries';
import { users } from '@/drizzle/schema/users';
import type { Account } from '@/server/accounts/account';
import { buildNotBlockedCondition } from '@/server/blocks/check-block';
import type { Context } from '@/server/core/context';
import type { BadgeCounts } from '@/shared/schemas/badges';

async function countRoleBadges(
  { db, clock }: Context,
  { user, office }: Account,
): Promise<BadgeCounts> {
  if (user.role === 'coordinator') {
    return {
      pendingCredentials: await db.$count(credentials, eq(credentials.status, 'pending')),
      disputedTimeEntries: await db.$count(timeEntries, eq(timeEntries.status, 'disputed')),
      openSupportTickets: await db.$count(supportTickets, eq(supportTickets.status, 'open')),
      deletionRequests: await db.$count(users, isNotNull(users.deletionRequestedAt)),
    };
  }
  if (office) {
    const openJobIds = db
      .select({ id: jobs.id })
      .from(jobs)
      .where(and(eq(jobs.officeId, office.id), eq(jobs.status, 'open')));
    return {
      submittedTimeEntries: await db.$count(
        timeEntries,
        and(eq(timeEntries.officeId, office.id), eq(timeEntries.status, 'submitted')),
      ),
      newApplications: await db.$count(
        applications,
        and(
          inArray(applications.jobId, openJobIds),
          eq(applications.status, 'applied'),
          buildNotBlockedCondition(applications.candidateId, office.id),
        ),
      ),
    };
  }
  return {
    pendingOffers: await db.$count(
      shifts,
      and(
        eq(shifts.offeredToId, user.id),
        eq(shifts.status, 'open'),
        gt(shifts.startsAt, clock.now()),
        buildNotBlockedCondition(user.id, shifts.officeId),
      ),
    ),
  };
}

export async function countBadges(context: Context, account: Account): Promise<BadgeCounts> {
  const { db } = context;
  const userId = account.user.id;
  return {
    unreadNotifications: await db.$count(
      notifications,
      and(eq(notifications.userId, userId), isNull(notifications.readAt)),
    ),
    unreadMessages: await db.$count(
      messages,
      and(eq(messages.recipientUserId, userId), isNull(messages.readAt)),
    ),
    ...(await countRoleBadges(context, account)),
  };
}
