import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Request } from 'express';
import {
  candidateProfiles,
  offices,
  type CandidateRow,
  type OfficeRow,
} from '@/drizzle/schema/profiles';
import { sessions, users, type UserRow } from '@/drizzle/schema/users';
import type { Account } from '@/server/accounts/account';
import type { Context } from '@/server/core/context';
import { definePreparedQuery } from '@/server/core/database';
import { ConflictError, HttpError } from '@/server/core/errors';
import { ROLES, type Role } from '@/shared/enums';
import { readSessionId } from './sessions';

export interface Caller extends Account {
  sessionId: string;
}

/** An onboarded candidate or office. */
export type Participant =
  | { role: 'candidate'; user: UserRow; candidate: CandidateRow }
  | { role: 'office'; user: UserRow; office: OfficeRow };

const getCallerQuery = definePreparedQuery((db) =>
  db
    .select({ sessionId: sessions.id, user: users, candidate: candidateProfiles, office: offices })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(candidateProfiles, eq(candidateProfiles.userId, users.id))
    .leftJoin(offices, eq(offices.ownerUserId, users.id))
    .where(and(eq(sessions.id, sql.placeholder('sessionId')), isNull(users.suspendedAt)))
    .prepare('get_caller'),
);

function createOnboardingError({ role }: UserRow): ConflictError {
  return new ConflictError('onboarding_required', `the ${role} profile does not exist yet`);
}

/** Throws 401 without a valid session, and 403 when the user's role is not in `allowedRoles`. */
export async function requireUser(
  context: Context,
  request: Request,
  allowedRoles: readonly Role[] = ROLES,
): Promise<Caller> {
  const token = request.get('Authorization')?.match(/^Bearer (.+)$/i)?.[1];
  const sessionId = token && (await readSessionId(context, token));
  const [caller] = sessionId ? await getCallerQuery(context.db).execute({ sessionId }) : [];
  if (!caller)
    throw new HttpError(401, 'unauthenticated', 'the bearer token is missing, expired or revoked');

  if (!allowedRoles.includes(caller.user.role)) {
    throw new HttpError(
      403,
      'forbidden',
      `role (${caller.user.role}) must be ${allowedRoles.join(' or ')}`,
    );
  }
  return caller;
}

export async function requireCandidate(context: Context, request: Request): Promise<CandidateRow> {
  const { user, candidate } = await requireUser(context, request, ['candidate']);
  if (!candidate) throw createOnboardingError(user);
  return candidate;
}

export async function requireOffice(context: Context, request: Request): Promise<OfficeRow> {
  const { user, office } = await requireUser(context, request, ['office']);
  if (!office) throw createOnboardingError(user);
  return office;
}

export async function requireParticipant(context: Context, request: Request): Promise<Participant> {
  const { user, candidate, office } = await requireUser(context, request, ['candidate', 'office']);
  if (candidate) return { role: 'candidate', user, candidate };
  if (office) return { role: 'office', user, office };
  throw createOnboardingError(user);
}

export async function requireCoordinator(context: Context, request: Request): Promise<UserRow> {
  const { user } = await requireUser(context, request, ['coordinator']);
  return user;
}
