import { eq, type Column, type SQL } from 'drizzle-orm';
import type { CandidateRow, OfficeRow } from '@/drizzle/schema/profiles';
import type { UserRow } from '@/drizzle/schema/users';
import { formatTimestamp } from '@/server/core/time-zone';

/** A user with the profile of their role. The profile is null until onboarding is complete. */
export interface Account {
  user: UserRow;
  candidate: CandidateRow | null;
  office: OfficeRow | null;
}

/** Coordinators have no address, so their dates use the zone of the service's own office. */
export const COORDINATOR_TIMEZONE = 'America/Toronto';

export function getAccountTimezone({ candidate, office }: Account): string {
  return candidate?.timezone ?? office?.timezone ?? COORDINATOR_TIMEZONE;
}

export function formatCoordinatorTimestamp(instant: Date): string {
  return formatTimestamp(instant, COORDINATOR_TIMEZONE);
}

/** Selects the rows of `table` in which the account is the office or the candidate. */
export function buildAccountCondition(
  table: Record<'officeId' | 'candidateId', Column>,
  { user, office }: { user: UserRow; office?: OfficeRow | null },
): SQL {
  return office ? eq(table.officeId, office.id) : eq(table.candidateId, user.id);
}
