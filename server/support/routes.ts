import { Router } from 'express';
import { requireCoordinator, requireUser } from '@/server/auth/require-user';
import type { Context } from '@/server/core/context';
import { idParamsSchema, pageQuerySchema, reasonBodySchema } from '@/shared/schemas/common';
import { answerTicketSchema, createTicketSchema } from '@/shared/schemas/support';
import { answerTicket } from './answer-ticket';
import { listTicketQueue, loadCoordinatorTicket } from './coordinator-tickets';
import { createTicket } from './create-ticket';
import { declineCancellation, releaseCancellation } from './decide-cancellation';
import { listOwnTickets, loadOwnTicket } from './own-tickets';

export function createSupportRouter(context: Context): Router {
  const router = Router();

  router.post('/support-tickets', async (request, response) => {
    const caller = await requireUser(context, request, ['candidate', 'office']);
    response.json(await createTicket(context, caller, createTicketSchema.parse(request.body)));
  });

  router.get('/support-tickets', async (request, response) => {
    const caller = await requireUser(context, request);
    const { cursor } = pageQuerySchema.parse(request.query);
    response.json(
      caller.user.role === 'coordinator'
        ? await listTicketQueue(context, cursor)
        : await listOwnTickets(context, caller, cursor),
    );
  });

  router.get('/support-tickets/:id', async (request, response) => {
    const caller = await requireUser(context, request);
    const { id } = idParamsSchema.parse(request.params);
    response.json(
      caller.user.role === 'coordinator'
        ? await loadCoordinatorTicket(context, id)
        : await loadOwnTicket(context, caller, id),
    );
  });

  router.post('/support-tickets/:id/answer', async (request, response) => {
    const coordinator = await requireCoordinator(context, request);
    const { id } = idParamsSchema.parse(request.params);
    const { answer } = answerTicketSchema.parse(request.body);
    await answerTicket(context, coordinator.id, id, answer);
    response.json(await loadCoordinatorTicket(context, id));
  });

  router.post('/support-tickets/:id/release', async (request, response) => {
    const coordinator = await requireCoordinator(context, request);
    const { id } = idParamsSchema.parse(request.params);
    await releaseCancellation(context, coordinator.id, id);
    response.json(await loadCoordinatorTicket(context, id));
  });

  router.post('/support-tickets/:id/decline', async (request, response) => {
    const coordinator = await requireCoordinator(context, request);
    const { id } = idParamsSchema.parse(request.params);
    const { reason } = reasonBodySchema.parse(request.body);
    await declineCancellation(context, coordinator.id, id, reason);
    response.json(await loadCoordinatorTicket(context, id));
  });

  return router;
}
