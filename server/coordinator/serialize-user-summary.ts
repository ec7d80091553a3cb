import { formatCoordinatorTimestamp, type Account } from '@/server/accounts/account';
import { getFullName } from '@/server/profiles/serialize-candidate';
import { getDeletionDueTime } from '@/shared/rules/deletion';
import type { UserSummary } from '@/shared/schemas/users';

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
