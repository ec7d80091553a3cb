import { Router } from 'express';
import { requireCandidate } from '@/server/auth/require-user';
import type { Context } from '@/server/core/context';
import { earningsQuerySchema } from '@/shared/schemas/earnings';
import { loadEarnings } from './load-earnings';

export function createEarningsRouter(context: Context): Router {
  const router = Router();

  router.get('/earnings', async (request, response) => {
    const candidate = await requireCandidate(context, request);
    const query = earningsQuerySchema.parse(request.query);
    response.json(await loadEarnings(context, candidate, query));
  });

  return router;
}
