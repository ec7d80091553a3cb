import { Router } from 'express';
import { requireOffice, requireParticipant } from '@/server/auth/require-user';
import { cancelBooking } from '@/server/bookings/cancel-booking';
import type { Context } from '@/server/core/context';
import { loadFeedShiftDetail } from '@/server/feed/load-feed-shift-detail';
import { idParamsSchema } from '@/shared/schemas/common';
import {
  postingSchema,
  rateGuidanceQuerySchema,
  shiftEditSchema,
  shiftListQuerySchema,
} from '@/shared/schemas/postings';
import { cancelShift } from './cancel-shift';
import { editShift } from './edit-shift';
import { listCandidateShifts, listOfficeShifts } from './list-shifts';
import { loadOfficeShift } from './load-office-shift';
import { loadRateGuidance } from './load-rate-guidance';
import { loadShiftSummary } from './load-shift-summary';
import { postShifts } from './post-shifts';
import { reportNoShow } from './report-no-show';

export function createShiftRouter(context: Context): Router {
  const router = Router();

  router.post('/shifts', async (request, response) => {
    const office = await requireOffice(context, request);
    const input = postingSchema.parse(request.body);
    response.json({ items: await postShifts(context, office.id, input) });
  });

  router.get('/shifts', async (request, response) => {
    const caller = await requireParticipant(context, request);
    const query = shiftListQuerySchema.parse(request.query);
    response.json(
      caller.role === 'office'
        ? await listOfficeShifts(context, caller.office, query)
        : await listCandidateShifts(context, caller.candidate, query),
    );
  });

  router.get('/shifts/summary', async (request, response) => {
    const office = await requireOffice(context, request);
    response.json(await loadShiftSummary(context, office));
  });

  router.get('/shifts/rate-guidance', async (request, response) => {
    const office = await requireOffice(context, request);
    const { profession } = rateGuidanceQuerySchema.parse(request.query);
    response.json(await loadRateGuidance(context, office, profession));
  });

  router.get('/shifts/:id', async (request, response) => {
    const caller = await requireParticipant(context, request);
    const { id } = idParamsSchema.parse(request.params);
    response.json(
      caller.role === 'office'
        ? await loadOfficeShift(context, caller.office, id)
        : await loadFeedShiftDetail(context, caller.candidate, id),
    );
  });

  router.put('/shifts/:id', async (request, response) => {
    const office = await requireOffice(context, request);
    const { id } = idParamsSchema.parse(request.params);
    await editShift(context, office.id, id, shiftEditSchema.parse(request.body));
    response.json(await loadOfficeShift(context, office, id));
  });

  router.post('/shifts/:id/cancel', async (request, response) => {
    const caller = await requireParticipant(context, request);
    const { id } = idParamsSchema.parse(request.params);
    if (caller.role === 'candidate') {
      response.json(await cancelBooking(context, caller.candidate, id));
      return;
    }
    await cancelShift(context, caller.office.id, id);
    response.json(await loadOfficeShift(context, caller.office, id));
  });

  router.post('/shifts/:id/no-show', async (request, response) => {
    const office = await requireOffice(context, request);
    const { id } = idParamsSchema.parse(request.params);
    await reportNoShow(context, office.id, id);
    response.json(await loadOfficeShift(context, office, id));
  });

  return router;
}
