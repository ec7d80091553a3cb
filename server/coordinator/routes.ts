import { Router } from 'express';
import { requireCoordinator } from '@/server/auth/require-user';
import type { Context } from '@/server/core/context';
import { auditQuerySchema } from '@/shared/schemas/audit';
import { idParamsSchema, reasonBodySchema } from '@/shared/schemas/common';
import { userSearchQuerySchema } from '@/shared/schemas/users';
import { listAuditEvents } from './list-audit-events';
import { loadQueueOverview } from './load-queue-overview';
import { loadUserDetail } from './load-user-detail';
import { searchUsers } from './search-users';
import { restoreUser, suspendUser } from './suspend-user';

export function createCoordinatorRouter(context: Context): Router {
  const router = Router();

  router.get('/coordinator/queues', async (request, response) => {
    await requireCoordinator(context, request);
    response.json(await loadQueueOverview(context));
  });

  router.get('/users', async (request, response) => {
    await requireCoordinator(context, request);
    const { query, cursor } = userSearchQuerySchema.parse(request.query);
    response.json(await searchUsers(context, query, cursor));
  });

  router.get('/users/:id', async (request, response) => {
    await requireCoordinator(context, request);
    const { id } = idParamsSchema.parse(request.params);
    response.json(await loadUserDetail(context, id));
  });

  router.post('/users/:id/suspend', async (request, response) => {
    const coordinator = await requireCoordinator(context, request);
    const { id } = idParamsSchema.parse(request.params);
    const { reason } = reasonBodySchema.parse(request.body);
    await suspendUser(context, { coordinatorId: coordinator.id, userId: id, reason });
    response.json(await loadUserDetail(context, id));
  });

  router.post('/users/:id/restore', async (request, response) => {
    const coordinator = await requireCoordinator(context, request);
    const { id } = idParamsSchema.parse(request.params);
    const { reason } = reasonBodySchema.parse(request.body);
    await restoreUser(context, { coordinatorId: coordinator.id, userId: id, reason });
    response.json(await loadUserDetail(context, id));
  });

  router.get('/audit-events', async (request, response) => {
    await requireCoordinator(context, request);
    const { subjectUserId, cursor } = auditQuerySchema.parse(request.query);
    response.json(await listAuditEvents(context, subjectUserId, cursor));
  });

  return router;
}
