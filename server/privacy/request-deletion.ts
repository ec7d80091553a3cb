import { eq } from 'drizzle-orm';
import { users } from '@/drizzle/schema/users';
import type { Account } from '@/server/accounts/account';
import { lockAccount } from '@/server/accounts/load-accounts';
import { updateAccountStatus } from '@/server/accounts/update-account-status';
import type { Context } from '@/server/core/context';
import { notifyUser } from '@/server/notifications/notify-user';
import { createDeletionRequestNotification } from './notifications';

/** A repeated request keeps the due date of the first. */
export function requestDeletion({ db, clock }: Context, userId: string): Promise<Account> {
  const now = clock.now();
  return db.transaction(async (tx) => {
    const account = await lockAccount(tx, userId);
    if (account.user.deletionRequestedAt) return account;

    await notifyUser(tx, userId, createDeletionRequestNotification(account, now), now);
    return updateAccountStatus(tx, userId, { deletionRequestedAt: now }, now);
  });
}

/** Returns undefined when no candidate or office has the address. */
export async function requestDeletionByEmail(
  context: Context,
  email: string,
): Promise<Account | undefined> {
  const [user] = await context.db.select().from(users).where(eq(users.email, email));
  if (!user || user.role === 'coordinator') return undefined;
  return requestDeletion(context, user.id);
}

export function withdrawDeletionRequest({ db, clock }: Context, userId: string): Promise<Account> {
  return db.transaction(async (tx) => {
    const account = await lockAccount(tx, userId);
    if (!account.user.deletionRequestedAt) return account;

    return updateAccountStatus(tx, userId, { deletionRequestedAt: null }, clock.now());
  });
}
