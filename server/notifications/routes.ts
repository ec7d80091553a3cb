import { Router } from 'express';
import { requireUser } from '@/server/auth/require-user';
import type { Context } from '@/server/core/context';
import { idParamsSchema, pageQuerySchema } from '@/shared/schemas/common';
import { pushTokenSchema } from '@/shared/schemas/notifications';
import { listNotifications, markAllNotificationsRead, markNotificationRead } from './inbox';
import { registerPushToken } from './register-push-token';

export function createNotificationRouter(context: Context): Router {
  const router = Router();

  router.get('/notifications', async (request, response) => {
    const caller = await requireUser(context, request);
    const { cursor } = pageQuerySchema.parse(request.query);
    response.json(await listNotifications(context, caller, cursor));
  });

  router.post('/notifications/read-all', async (request, response) => {
    const { user } = await requireUser(context, request);
    await markAllNotificationsRead(context, user.id);
    response.json({});
  });

  router.post('/notifications/:id/read', async (request, response) => {
    const caller = await requireUser(context, request);
    const { id } = idParamsSchema.parse(request.params);
    response.json(await markNotificationRead(context, caller, id));
  });

  router.put('/me/push-token', async (request, response) => {
    const caller = await requireUser(context, request);
    const { token } = pushTokenSchema.parse(request.body);
    await registerPushToken(context, caller, token);
    response.json({});
  });

  return router;
}
