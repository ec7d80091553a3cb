import { Router } from 'express';
import { requireCandidate, requireOffice } from '@/server/auth/require-user';
import type { Context } from '@/server/core/context';
import { serializeCandidateProfile } from '@/server/profiles/serialize-candidate';
import {
  availabilityCountsQuerySchema,
  availabilitySearchQuerySchema,
  broadcastSchema,
  createAvailabilitySchema,
  deleteAvailabilityQuerySchema,
  updateAvailabilitySchema,
} from '@/shared/schemas/availability';
import { idParamsSchema, pageQuerySchema } from '@/shared/schemas/common';
import { createAvailability } from './create-availability';
import { deleteAvailability } from './delete-availability';
import { loadCalendar } from './load-calendar';
import { loadVisibleCandidate } from './load-candidates';
import {
  countWeekAvailability,
  searchAvailability,
  searchShiftAvailability,
} from './search-availability';
import { setBroadcast } from './set-broadcast';
import { updateAvailability } from './update-availability';

export function createAvailabilityRouter(context: Context): Router {
  const router = Router();

  router.get('/availability/calendar', async (request, response) => {
    const candidate = await requireCandidate(context, request);
    response.json(await loadCalendar(context, candidate));
  });

  router.post('/availability', async (request, response) => {
    const { userId } = await requireCandidate(context, request);
    const input = createAvailabilitySchema.parse(request.body);
    response.json(await createAvailability(context, userId, input));
  });

  router.put('/availability/:id', async (request, response) => {
    const { userId } = await requireCandidate(context, request);
    const { id } = idParamsSchema.parse(request.params);
    const input = updateAvailabilitySchema.parse(request.body);
    response.json(await updateAvailability(context, userId, id, input));
  });

  router.delete('/availability/:id', async (request, response) => {
    const { userId } = await requireCandidate(context, request);
    const { id } = idParamsSchema.parse(request.params);
    const { scope } = deleteAvailabilityQuerySchema.parse(request.query);
    response.json({ deletedIds: await deleteAvailability(context, userId, id, scope) });
  });

  router.put('/me/broadcast', async (request, response) => {
    const { userId } = await requireCandidate(context, request);
    const { broadcastOn } = broadcastSchema.parse(request.body);
    response.json(serializeCandidateProfile(await setBroadcast(context, userId, broadcastOn)));
  });

  router.get('/availability/search', async (request, response) => {
    const office = await requireOffice(context, request);
    const query = availabilitySearchQuerySchema.parse(request.query);
    response.json(await searchAvailability(context, office, query));
  });

  router.get('/availability/counts', async (request, response) => {
    const office = await requireOffice(context, request);
    const query = availabilityCountsQuerySchema.parse(request.query);
    response.json(await countWeekAvailability(context, office, query));
  });

  router.get('/shifts/:id/availability', async (request, response) => {
    const office = await requireOffice(context, request);
    const { id } = idParamsSchema.parse(request.params);
    const { cursor } = pageQuerySchema.parse(request.query);
    response.json(await searchShiftAvailability(context, office, id, cursor));
  });

  router.get('/candidates/:id', async (request, response) => {
    const office = await requireOffice(context, request);
    const { id } = idParamsSchema.parse(request.params);
    response.json(await loadVisibleCandidate(context, office, id));
  });

  return router;
}
