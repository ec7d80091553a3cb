import { eq, inArray, type SQL } from 'drizzle-orm';
import { candidateProfiles, offices } from '@/drizzle/schema/profiles';
import { users } from '@/drizzle/schema/users';
import type { Account } from '@/server/auth/require-user';
import type { Queryable, Transaction } from '@/server/core/database';
import { NotFoundError } from '@/server/core/errors';
import type { UserSummary } from '@/shared/schemas/users';
import { serializeUserSummary } from './serialize-user-summary';

export function loadAccounts(db: Queryable, condition: SQL): Promise<Account[]> {
  return db
    .select({ user: users, candidate: candidateProfiles, office: offices })
    .from(users)
    .leftJoin(candidateProfiles, eq(candidateProfiles.userId, users.id))
    .leftJoin(offices, eq(offices.ownerUserId, users.id))
    .where(condition);
}

export async function loadAccount(db: Queryable, userId: string): Promise<Account> {
  const [account] = await loadAccounts(db, eq(users.id, userId));
  if (!account) throw new NotFoundError('user', userId);
  return account;
}

/** Serializes suspension and deletion of one user. It precedes every other row lock. */
export async function lockUser(tx: Transaction, userId: string): Promise<void> {
  await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('no key update');
}

/** Loads the users in one query, and returns a lookup that gives null for a deleted user. */
export async function loadUserSummaries(
  db: Queryable,
  userIds: (string | null)[],
): Promise<(userId: string | null) => UserSummary | null> {
  const definedIds = userIds.filter((id) => id !== null);
  const accounts = await loadAccounts(db, inArray(users.id, definedIds));
  const summaries = new Map<string | null, UserSummary>(
    accounts.map((account) => [account.user.id, serializeUserSummary(account)]),
  );
  return (userId) => summaries.get(userId) ?? null;
}
