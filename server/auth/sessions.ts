import { eq } from 'drizzle-orm';
import { SignJWT, jwtVerify } from 'jose';
import { sessions, type UserRow } from '@/drizzle/schema/users';
import type { Context } from '@/server/core/context';
import { getSingleRow, type Queryable } from '@/server/core/database';
import { DAY_MS, addMilliseconds } from '@/shared/rules/time';

const SESSION_LIFETIME_MS = 90 * DAY_MS;
const TOKEN_AUDIENCE = 'session';

/** Inserts a session row and returns its signed token. */
export async function createSession(
  { signingKey, clock }: Context,
  tx: Queryable,
  user: UserRow,
): Promise<string> {
  const expiresAt = addMilliseconds(clock.now(), SESSION_LIFETIME_MS);
  const session = await tx
    .insert(sessions)
    .values({ userId: user.id, expiresAt })
    .returning()
    .then(getSingleRow);
  return new SignJWT()
    .setProtectedHeader({ alg: 'HS256' })
    .setAudience(TOKEN_AUDIENCE)
    .setSubject(user.authSubject)
    .setJti(session.id)
    .setExpirationTime(expiresAt)
    .sign(await signingKey);
}

/** Returns undefined when `token` is malformed, forged or expired. */
export async function readSessionId(
  { signingKey, clock }: Context,
  token: string,
): Promise<string | undefined> {
  const result = await jwtVerify(token, await signingKey, {
    algorithms: ['HS256'],
    audience: TOKEN_AUDIENCE,
    currentDate: clock.now(),
  }).catch(() => undefined);
  return result?.payload.jti;
}

export async function revokeSession({ db }: Context, sessionId: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.id, sessionId));
}
