import { Router } from 'express';
import { requireCandidate } from '@/server/auth/require-user';
import type { Context } from '@/server/core/context';
import { clockEventSchema, correctionSchema } from '@/shared/schemas/clock';
import { idParamsSchema } from '@/shared/schemas/common';
import { correctTimes } from './correct-times';
import { recordClockEvent } from './record-clock-event';

export function createClockRouter(context: Context): Router {
  const router = Router();

  router.post('/time-entries', async (request, response) => {
    const candidate = await requireCandidate(context, request);
    const input = clockEventSchema.parse(request.body);
    response.json(await recordClockEvent(context, candidate, input));
  });

  router.post('/bookings/:id/correction', async (request, response) => {
    const candidate = await requireCandidate(context, request);
    const { id } = idParamsSchema.parse(request.params);
    const input = correctionSchema.parse(request.body);
    response.json(await correctTimes(context, candidate, id, input));
  });

  return router;
}
