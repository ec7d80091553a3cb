import { formatTimestamp } from '@/server/core/time-zone';
import { serializeCandidateProfile } from '@/server/profiles/serialize-candidate';
import { serializeOffice } from '@/server/profiles/serialize-office';
import type { User } from '@/shared/schemas/auth';
import type { Account } from './require-user';

/** Coordinators have no address, so their dates use the zone of the service's own office. */
export const COORDINATOR_TIMEZONE = 'America/Toronto';

export function getAccountTimezone({ candidate, office }: Account): string {
  return candidate?.timezone ?? office?.timezone ?? COORDINATOR_TIMEZONE;
}

export function serializeUser(account: Account, now: Date): User {
  const { user, candidate, office } = account;
  const timezone = getAccountTimezone(account);
  return {
    id: user.id,
    email: user.email,
    role: user.role,
    language: user.language,
    createdAt: formatTimestamp(user.createdAt, timezone),
    deletionRequestedAt:
      user.deletionRequestedAt && formatTimestamp(user.deletionRequestedAt, timezone),
    localTime: formatTimestamp(now, timezone),
    candidateProfile: candidate && serializeCandidateProfile(candidate),
    office: office && serializeOffice(office),
  };
}
