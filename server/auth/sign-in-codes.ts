import { randomInt } from 'node:crypto';
import { and, eq, gte, lt, sql } from 'drizzle-orm';
import { ipKeyGenerator } from 'express-rate-limit';
import { signInCodes } from '@/drizzle/schema/users';
import type { Context } from '@/server/core/context';
import { HttpError } from '@/server/core/errors';
import { enforceRateLimit, refundRateLimit, type RateLimit } from '@/server/core/rate-limit';
import { HOUR_MS, MINUTE_MS, addMilliseconds } from '@/shared/rules/time';
import { SIGN_IN_CODE_LENGTH, type RequestCodeInput } from '@/shared/schemas/auth';
import { createSignInEmail } from './sign-in-email';

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const MAX_ATTEMPT_COUNT = 5;
const EMAIL_RATE_LIMIT: RateLimit = { name: 'codes_per_email', maxCount: 5, windowMs: HOUR_MS };
// High enough for a whole office, or a mobile carrier's gateway, behind one IP address.
const IP_RATE_LIMIT: RateLimit = {
  name: 'sign_in_requests_per_ip',
  maxCount: 1000,
  windowMs: 10 * MINUTE_MS,
};

export function enforceIpRateLimit(context: Context, ipAddress = ''): Promise<void> {
  return enforceRateLimit(context, IP_RATE_LIMIT, ipKeyGenerator(ipAddress));
}

/** Replaces any earlier code. Never reads `users`, so the result cannot reveal an account. */
export async function sendSignInCode(
  context: Context,
  { email, language }: RequestCodeInput,
): Promise<void> {
  await enforceRateLimit(context, EMAIL_RATE_LIMIT, email);

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const values = {
    codeHash: await context.workerPool.run('hashCode', code),
    attemptCount: 0,
    expiresAt: addMilliseconds(context.clock.now(), CODE_LIFETIME_MS),
  };
  await context.db
    .insert(signInCodes)
    .values({ email, ...values })
    .onConflictDoUpdate({ target: signInCodes.email, set: values });

  try {
    await context.mailer.send(createSignInEmail(email, code, language));
  } catch (error) {
    context.logger.error({ err: error }, 'sign-in e-mail failed');
    await refundRateLimit(context, EMAIL_RATE_LIMIT, email);
    throw new HttpError(503, 'email_not_sent', 'the SMTP server did not accept the message');
  }
}

/** Deletes the code of `email` if it equals `code`, and throws 401 otherwise. */
export async function consumeSignInCode(
  { db, clock, workerPool }: Context,
  email: string,
  code: string,
): Promise<void> {
  // Count the attempt in SQL before comparing, so that parallel guesses share the limit.
  const [storedCode] = await db
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(
      and(
        eq(signInCodes.email, email),
        lt(signInCodes.attemptCount, MAX_ATTEMPT_COUNT),
        gte(signInCodes.expiresAt, clock.now()),
      ),
    )
    .returning();
  if (!storedCode)
    throw new HttpError(401, 'code_expired', 'code is expired, used or out of attempts');

  const { codeHash } = storedCode;
  if (!(await workerPool.run('compareCode', { code, codeHash }))) {
    throw new HttpError(401, 'code_incorrect', 'code does not match');
  }

  const { rowCount } = await db
    .delete(signInCodes)
    .where(and(eq(signInCodes.email, email), eq(signInCodes.codeHash, codeHash)));
  if (rowCount === 0)
    throw new HttpError(401, 'code_expired', 'code was used by a concurrent request');
}
