import { getAccountTimezone, type Account } from '@/server/accounts/account';
import { formatTimestamp } from '@/server/core/time-zone';
import { serializeCandidateProfile } from '@/server/profiles/serialize-candidate';
import { serializeOffice } from '@/server/profiles/serialize-office';
import type { User } from '@/shared/schemas/auth';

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
