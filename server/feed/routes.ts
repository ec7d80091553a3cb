import { Router } from 'express';
import { requireCandidate } from '@/server/auth/require-user';
import type { Context } from '@/server/core/context';
import { idParamsSchema, pageQuerySchema } from '@/shared/schemas/common';
import { acceptPostingSchema, acceptShiftSchema, feedQuerySchema } from '@/shared/schemas/feed';
import { acceptPosting } from './accept-posting';
import { acceptShift } from './accept-shift';
import { listFeed } from './list-feed';
import { loadFeedShiftDetail } from './load-feed-shift-detail';
import { listSkippedShifts, restoreShift, skipShift } from './skip-shift';

export function createFeedRouter(context: Context): Router {
  const router = Router();

  router.get('/shifts/feed', async (request, response) => {
    const candidate = await requireCandidate(context, request);
    const query = feedQuerySchema.parse(request.query);
    response.json(await listFeed(context, candidate, query));
  });

  router.get('/shifts/skipped', async (request, response) => {
    const candidate = await requireCandidate(context, request);
    const { cursor } = pageQuerySchema.parse(request.query);
    response.json(await listSkippedShifts(context, candidate, cursor));
  });

  router.put('/shifts/:id/skip', async (request, response) => {
    const candidate = await requireCandidate(context, request);
    const { id } = idParamsSchema.parse(request.params);
    response.json(await skipShift(context, candidate, id));
  });

  router.delete('/shifts/:id/skip', async (request, response) => {
    const candidate = await requireCandidate(context, request);
    const { id } = idParamsSchema.parse(request.params);
    response.json(await restoreShift(context, candidate, id));
  });

  router.post('/shifts/:id/accept', async (request, response) => {
    const candidate = await requireCandidate(context, request);
    const { id } = idParamsSchema.parse(request.params);
    const { expectedVersion } = acceptShiftSchema.parse(request.body);
    await acceptShift(context, candidate.userId, id, expectedVersion);
    response.json(await loadFeedShiftDetail(context, candidate, id));
  });

  router.post('/postings/:id/accept', async (request, response) => {
    const candidate = await requireCandidate(context, request);
    const { id } = idParamsSchema.parse(request.params);
    const input = acceptPostingSchema.parse(request.body);
    response.json({ items: await acceptPosting(context, candidate.userId, id, input) });
  });

  return router;
}
