import { Router } from 'express';
import { requireCandidate } from '@/server/auth/require-user';
import type { Context } from '@/server/core/context';
import { bookingListQuerySchema } from '@/shared/schemas/bookings';
import { idParamsSchema, reasonBodySchema } from '@/shared/schemas/common';
import { requestLateCancellation } from './cancel-booking';
import { listBookings, loadBooking } from './list-bookings';

export function createBookingRouter(context: Context): Router {
  const router = Router();

  router.get('/bookings', async (request, response) => {
    const candidate = await requireCandidate(context, request);
    const query = bookingListQuerySchema.parse(request.query);
    response.json(await listBookings(context.db, candidate, query));
  });

  router.get('/bookings/:id', async (request, response) => {
    const candidate = await requireCandidate(context, request);
    const { id } = idParamsSchema.parse(request.params);
    response.json(await loadBooking(context.db, candidate, id));
  });

  router.post('/bookings/:id/cancellation-request', async (request, response) => {
    const candidate = await requireCandidate(context, request);
    const { id } = idParamsSchema.parse(request.params);
    const { reason } = reasonBodySchema.parse(request.body);
    response.json(await requestLateCancellation(context, candidate, id, reason));
  });

  return router;
}
