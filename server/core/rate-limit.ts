import { createHmac } from 'node:crypto';
import { eq, lte, sql } from 'drizzle-orm';
import { rateLimits } from '@/drizzle/schema/rate-limits';
import { MINUTE_MS, addMilliseconds } from '@/shared/rules/time';
import type { Context } from './context';
import { getSingleRow } from './database';
import { HttpError } from './errors';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

function hashKey({ settings }: Context, limit: RateLimit, key: string): string {
  return createHmac('sha256', settings.SESSION_SECRET)
    .update(`${limit.name}:${key}`)
    .digest('base64url');
}

/** Counts one hit for `key` and throws 429 above the limit. All instances share the count. */
export async function enforceRateLimit(
  context: Context,
  limit: RateLimit,
  key: string,
): Promise<void> {
  const now = context.clock.now();
  const isWindowOver = lte(rateLimits.resetsAt, now);
  const { hitCount, resetsAt } = await context.db
    .insert(rateLimits)
    .values({
      keyHash: hashKey(context, limit, key),
      hitCount: 1,
      resetsAt: addMilliseconds(now, limit.windowMs),
    })
    .onConflictDoUpdate({
      target: rateLimits.keyHash,
      set: {
        hitCount: sql`CASE WHEN ${isWindowOver} THEN 1 ELSE ${rateLimits.hitCount} + 1 END`,
        resetsAt: sql`CASE WHEN ${isWindowOver} THEN excluded.resets_at ELSE ${rateLimits.resetsAt} END`,
      },
    })
    .returning()
    .then(getSingleRow);

  if (hitCount > limit.maxCount) {
    throw new HttpError(
      429,
      'rate_limited',
      `${limit.name} is limited to ${limit.maxCount} until ${resetsAt.toISOString()}`,
      {
        minutes: Math.ceil((resetsAt.getTime() - now.getTime()) / MINUTE_MS),
      },
    );
  }
}

/** Removes one hit, after an attempt that failed through the server's fault. */
export async function refundRateLimit(
  context: Context,
  limit: RateLimit,
  key: string,
): Promise<void> {
  await context.db
    .update(rateLimits)
    .set({ hitCount: sql`${rateLimits.hitCount} - 1` })
    .where(eq(rateLimits.keyHash, hashKey(context, limit, key)));
}

export async function deleteExpiredRateLimits({ db, clock }: Context): Promise<void> {
  await db.delete(rateLimits).where(lte(rateLimits.resetsAt, clock.now()));
}
