import { eq } from 'drizzle-orm';
import { sessions } from '@/drizzle/schema/users';
import type { Caller } from '@/server/auth/require-user';
import type { Context } from '@/server/core/context';
import { applyGatewayTimeout } from './gateway-timeout';

/** A gateway failure is only logged, because the app registers its token at every launch. */
export async function registerPushToken(
  { db, pushGateway, logger }: Context,
  { sessionId, user }: Caller,
  token: string,
): Promise<void> {
  await db.transaction(async (tx) => {
    // A sign-out made offline may never arrive, and the phone's next user must not get its pushes.
    await tx.update(sessions).set({ pushToken: null }).where(eq(sessions.pushToken, token));
    await tx.update(sessions).set({ pushToken: token }).where(eq(sessions.id, sessionId));
  });
  if (!pushGateway) return;
  try {
    await applyGatewayTimeout(pushGateway.register(token, user.id));
  } catch (error) {
    logger.warn({ err: error }, 'push token not registered');
  }
}
