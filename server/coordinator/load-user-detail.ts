import { eq } from 'drizzle-orm';
import { supportTickets } from '@/drizzle/schema/support';
import { formatCoordinatorTimestamp, getAccountTimezone } from '@/server/accounts/account';
import { listUpcomingShiftIds } from '@/server/accounts/list-upcoming-shifts';
import { loadAccount } from '@/server/accounts/load-accounts';
import type { Context } from '@/server/core/context';
import { loadCredentials } from '@/server/credentials/load-credentials';
import { serializeCredential } from '@/server/credentials/serialize-credential';
import { formatAddress } from '@/shared/rules/address';
import type { UserDetail } from '@/shared/schemas/users';
import { serializeUserSummary } from './serialize-user-summary';

export async function loadUserDetail({ db, clock }: Context, userId: string): Promise<UserDetail> {
  const account = await loadAccount(db, userId);
  const { user, candidate, office } = account;
  const credentials = await loadCredentials(db, [userId]);
  const upcomingShiftIds = await listUpcomingShiftIds(db, account, clock.now());
  return {
    ...serializeUserSummary(account),
    phone: candidate?.phone ?? office?.contactPhone ?? null,
    address: office && formatAddress(office),
    language: user.language,
    createdAt: formatCoordinatorTimestamp(user.createdAt),
    suspensionReason: user.suspensionReason,
    upcomingShiftCount: upcomingShiftIds.length,
    reportCount: await db.$count(supportTickets, eq(supportTickets.subjectUserId, userId)),
    credentials: credentials.map((row) => serializeCredential(row, getAccountTimezone(account))),
  };
}
