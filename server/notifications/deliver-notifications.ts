import type { Context } from '@/server/core/context';
import { claimNotifications, type ClaimedNotification } from './claim-notifications';
import { applyGatewayTimeout } from './gateway-timeout';
import { createNotificationEmail } from './notification-email';

// A batch is sent concurrently, so its size bounds both the open connections and the number of
// notifications that a killed process loses.
const PUSH_BATCH_SIZE = 250;
const EMAIL_BATCH_SIZE = 8;

async function sendNotification(
  context: Context,
  notification: ClaimedNotification,
): Promise<void> {
  const { pushGateway, mailer, logger } = context;
  const { id, userId, text, language, link } = notification;
  const { title, body } = text[language];
  try {
    if (pushGateway) await applyGatewayTimeout(pushGateway.send(userId, title, body, link));
    else await mailer.send(await createNotificationEmail(context, notification));
  } catch (error) {
    logger.warn({ err: error, notificationId: id }, 'notification not delivered');
  }
}

/** Sends each new notification at most once. One whose send fails remains in the inbox. */
export async function deliverNotifications(
  context: Context,
  shutdownSignal?: AbortSignal,
): Promise<void> {
  const batchSize = context.pushGateway ? PUSH_BATCH_SIZE : EMAIL_BATCH_SIZE;
  let batch: ClaimedNotification[];
  do {
    batch = await claimNotifications(context, batchSize);
    await Promise.all(batch.map((notification) => sendNotification(context, notification)));
  } while (batch.length === batchSize && !shutdownSignal?.aborted);
}
