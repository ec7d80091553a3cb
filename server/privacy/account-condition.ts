import { eq, type Column, type SQL } from 'drizzle-orm';
import type { Account } from '@/server/auth/require-user';

/** Selects the rows of `table` in which the account is the office or the candidate. */
export function buildAccountCondition(
  table: Record<'officeId' | 'candidateId', Column>,
  { user, office }: Account,
): SQL {
  return office ? eq(table.officeId, office.id) : eq(table.candidateId, user.id);
}
