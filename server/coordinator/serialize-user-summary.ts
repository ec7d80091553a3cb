import type { Account } from '@/server/auth/require-user';
import { COORDINATOR_TIMEZONE } from '@/server/auth/serialize-user';
import { formatTimestamp } from '@/server/core/time-zone';
import { getFullName } from '@/server/profiles/serialize-candidate';
import { getDeletionDueTime } from '@/shared/rules/deletion';
import type { UserSummary } from '@/shared/schemas/users';

export function formatCoordinatorTimestamp(instant: Date): string {
  return formatTimestamp(instant, COORDINATOR_TIMEZONE);
}

/** Only a coordinator may receive the result. */
export function serializeUserSummary({ user, candidate, office }: Account): UserSummary {
  return {
    id: user.id,
    role: user.role,
    name: candidate ? getFullName(candidate) : (office?.name ?? user.email),
    email: user.email,
    profession: candidate?.profession ?? null,
    region: (candidate ?? office)?.region ?? null,
    suspendedAt: user.suspendedAt && formatCoordinatorTimestamp(user.suspendedAt),
    deletionDueAt:
      user.deletionRequestedAt &&
      formatCoordinatorTimestamp(getDeletionDueTime(user.deletionRequestedAt)),
  };
}
