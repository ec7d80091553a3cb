import { eq, type SQL } from 'drizzle-orm';
import { candidateProfiles, offices } from '@/drizzle/schema/profiles';
import { users } from '@/drizzle/schema/users';
import type { Queryable, Transaction } from '@/server/core/database';
import { NotFoundError } from '@/server/core/errors';
import type { Account } from './account';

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

export async function lockAccount(tx: Transaction, userId: string): Promise<Account> {
  await lockUser(tx, userId);
  return loadAccount(tx, userId);
}
