import { inArray } from 'drizzle-orm';
import { users } from '@/drizzle/schema/users';
import { loadAccounts } from '@/server/accounts/load-accounts';
import type { Queryable } from '@/server/core/database';
import type { UserSummary } from '@/shared/schemas/users';
import { serializeUserSummary } from './serialize-user-summary';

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
