import { Router } from 'express';
import { requireCandidate, requireUser } from '@/server/auth/require-user';
import type { Context } from '@/server/core/context';
import { idParamsSchema } from '@/shared/schemas/common';
import { getCandidateReliability, loadCandidateReliabilities } from './load-candidate-reliability';
import { loadOfficeReliability } from './load-office-reliability';

export function createReliabilityRouter(context: Context): Router {
  const router = Router();

  router.get('/me/reliability', async (request, response) => {
    const { userId } = await requireCandidate(context, request);
    const reliabilities = await loadCandidateReliabilities(context.db, [userId]);
    response.json(getCandidateReliability(reliabilities, userId));
  });

  router.get('/offices/:id/reliability', async (request, response) => {
    const viewer = await requireUser(context, request);
    const { id } = idParamsSchema.parse(request.params);
    response.json(await loadOfficeReliability(context, viewer, id));
  });

  return router;
}
