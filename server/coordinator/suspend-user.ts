import { eq } from 'drizzle-orm';
import { auditEvents } from '@/drizzle/schema/audit';
import { sessions } from '@/drizzle/schema/users';
import { lockAccount } from '@/server/accounts/load-accounts';
import { updateAccountStatus } from '@/server/accounts/update-account-status';
import type { Context } from '@/server/core/context';
import { ConflictError } from '@/server/core/errors';
import { notifyUser } from '@/server/notifications/notify-user';
import { RESTORATION_NOTIFICATION, createSuspensionNotification } from './notifications';

interface SuspensionChange {
  coordinatorId: string;
  userId: string;
  reason: string;
}

export async function suspendUser(
  { db, clock, settings }: Context,
  { coordinatorId, userId, reason }: SuspensionChange,
): Promise<void> {
  const now = clock.now();
  await db.transaction(async (tx) => {
    const { user } = await lockAccount(tx, userId);
    if (user.role === 'coordinator') {
      throw new ConflictError(
        'coordinator_not_suspendable',
        'role (coordinator) must be candidate or office',
      );
    }
    if (user.suspendedAt) return;

    await updateAccountStatus(tx, userId, { suspendedAt: now, suspensionReason: reason }, now);
    await tx.delete(sessions).where(eq(sessions.userId, userId));
    await notifyUser(tx, userId, createSuspensionNotification(settings.SUPPORT_EMAIL), now);
    await tx.insert(auditEvents).values({
      action: 'user_suspended',
      actorUserId: coordinatorId,
      subjectUserId: userId,
      note: reason,
      createdAt: now,
    });
  });
}

export async function restoreUser(
  { db, clock }: Context,
  { coordinatorId, userId, reason }: SuspensionChange,
): Promise<void> {
  const now = clock.now();
  await db.transaction(async (tx) => {
    const { user } = await lockAccount(tx, userId);
    if (!user.suspendedAt) return;

    await updateAccountStatus(tx, userId, { suspendedAt: null, suspensionReason: null }, now);
    await notifyUser(tx, userId, RESTORATION_NOTIFICATION, now);
    await tx.insert(auditEvents).values({
      action: 'user_restored',
      actorUserId: coordinatorId,
      subjectUserId: userId,
      note: reason,
      createdAt: now,
    });
  });
}
