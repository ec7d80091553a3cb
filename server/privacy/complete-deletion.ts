import { and, eq } from 'drizzle-orm';
import { auditEvents } from '@/drizzle/schema/audit';
import { shifts } from '@/drizzle/schema/shifts';
import { timeEntries } from '@/drizzle/schema/time-entries';
import { users, type UserRow } from '@/drizzle/schema/users';
import { buildAccountCondition, type Account } from '@/server/accounts/account';
import { loadAccounts, lockUser } from '@/server/accounts/load-accounts';
import { updateAccountStatus } from '@/server/accounts/update-account-status';
import type { Context } from '@/server/core/context';
import type { Transaction } from '@/server/core/database';
import { ConflictError, NotFoundError } from '@/server/core/errors';
import { deleteOrphanFiles } from '@/server/credentials/delete-orphan-files';
import { isHeldShift } from '@/server/shifts/shift-conditions';
import { resolveDisputeAsSubmitted } from '@/server/timesheets/resolve-dispute';
import type { CompletedDeletion } from '@/shared/schemas/deletion';
import { eraseAccount } from './erase-account';
import { createDeletionCompletedEmail } from './notifications';

/** A shift that had started before the request still needs its time entry. */
async function assertNoRunningShift(tx: Transaction, account: Account): Promise<void> {
  const shiftCount = await tx.$count(
    shifts,
    and(buildAccountCondition(shifts, account), isHeldShift),
  );
  if (shiftCount > 0) {
    throw new ConflictError(
      'deletion_has_running_shift',
      `running shift count (${shiftCount}) must be 0`,
    );
  }
}

/** Returns undefined when the user does not exist. */
async function deleteAccount(
  tx: Transaction,
  userId: string,
  coordinatorId: string | null,
  now: Date,
): Promise<UserRow | undefined> {
  await lockUser(tx, userId);
  const [account] = await loadAccounts(tx, eq(users.id, userId));
  if (!account) return undefined;
  const { deletionRequestedAt } = account.user;
  if (!deletionRequestedAt) {
    throw new ConflictError('deletion_not_requested', `user (${userId}) has no deletion request`);
  }
  // Locks the profile, and deactivates one that was created after the request.
  await updateAccountStatus(tx, userId, { deletionRequestedAt }, now);

  const disputes = await tx
    .select({ id: timeEntries.id })
    .from(timeEntries)
    .where(and(buildAccountCondition(timeEntries, account), eq(timeEntries.status, 'disputed')));
  if (coordinatorId && disputes.length > 0) {
    throw new ConflictError(
      'deletion_has_disputes',
      `open dispute count (${disputes.length}) must be 0`,
    );
  }
  for (const { id } of disputes) await resolveDisputeAsSubmitted(tx, id, now);
  await assertNoRunningShift(tx, account);

  await eraseAccount(tx, account);
  await tx.insert(auditEvents).values({
    action: 'deletion_completed',
    actorUserId: coordinatorId,
    recordId: userId,
    createdAt: now,
  });
  return account.user;
}

/**
 * `coordinatorId` is null for the task, which resolves open disputes as submitted.
 * A coordinator must resolve them first.
 */
export async function completeDeletion(
  context: Context,
  userId: string,
  coordinatorId: string | null,
): Promise<void> {
  const { db, clock, logger, mailer } = context;
  const deletedUser = await db.transaction((tx) =>
    deleteAccount(tx, userId, coordinatorId, clock.now()),
  );
  if (!deletedUser) return;

  // The deletion has committed, so neither failure fails the call. A task retries the files.
  await deleteOrphanFiles(context).catch((err: unknown) =>
    logger.error({ err }, 'file deletion failed'),
  );
  await mailer
    .send(createDeletionCompletedEmail(deletedUser))
    .catch((err: unknown) => logger.warn({ err }, 'deletion e-mail failed'));
}

export async function loadCompletedDeletion(
  { db }: Context,
  userId: string,
): Promise<CompletedDeletion> {
  const [event] = await db
    .select()
    .from(auditEvents)
    .where(and(eq(auditEvents.recordId, userId), eq(auditEvents.action, 'deletion_completed')));
  if (!event) throw new NotFoundError('deletion request', userId);
  return { userId, completedAt: event.createdAt.toISOString() };
}
