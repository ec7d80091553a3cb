import { SignJWT, jwtVerify } from 'jose';
import type { Context } from '@/server/core/context';

const TOKEN_AUDIENCE = 'unsubscribe';

/** The token has no expiry, so that the link in an old e-mail still works. */
export async function createUnsubscribeToken(
  { signingKey }: Context,
  userId: string,
): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: 'HS256' })
    .setAudience(TOKEN_AUDIENCE)
    .setSubject(userId)
    .sign(await signingKey);
}

/** Returns the user id, or undefined when `token` is malformed or forged. */
export async function readUnsubscribeToken(
  { signingKey }: Context,
  token: string,
): Promise<string | undefined> {
  const result = await jwtVerify(token, await signingKey, {
    algorithms: ['HS256'],
    audience: TOKEN_AUDIENCE,
  }).catch(() => undefined);
  return result?.payload.sub;
}
