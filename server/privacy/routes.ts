import { Router } from 'express';
import { requireCoordinator, requireUser } from '@/server/auth/require-user';
import { serializeUser } from '@/server/auth/serialize-user';
import type { Context } from '@/server/core/context';
import { pageQuerySchema } from '@/shared/schemas/common';
import { deletionParamsSchema } from '@/shared/schemas/deletion';
import { completeDeletion, loadCompletedDeletion } from './complete-deletion';
import { exportAccount } from './export-account';
import { listDeletionRequests } from './list-deletion-requests';
import { requestDeletion, withdrawDeletionRequest } from './request-deletion';

export function createPrivacyRouter(context: Context): Router {
  const router = Router();

  router.get('/me/export', async (request, response) => {
    const caller = await requireUser(context, request, ['candidate', 'office']);
    response.json(await exportAccount(context, caller));
  });

  router.post('/me/deletion-request', async (request, response) => {
    const { user } = await requireUser(context, request, ['candidate', 'office']);
    const account = await requestDeletion(context, user.id);
    response.json(serializeUser(account, context.clock.now()));
  });

  router.delete('/me/deletion-request', async (request, response) => {
    const { user } = await requireUser(context, request, ['candidate', 'office']);
    const account = await withdrawDeletionRequest(context, user.id);
    response.json(serializeUser(account, context.clock.now()));
  });

  router.get('/deletion-requests', async (request, response) => {
    await requireCoordinator(context, request);
    const { cursor } = pageQuerySchema.parse(request.query);
    response.json(await listDeletionRequests(context, cursor));
  });

  router.post('/deletion-requests/:userId/complete', async (request, response) => {
    const coordinator = await requireCoordinator(context, request);
    const { userId } = deletionParamsSchema.parse(request.params);
    await completeDeletion(context, userId, coordinator.id);
    response.json(await loadCompletedDeletion(context, userId));
  });

  return router;
}
