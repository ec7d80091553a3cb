import { Router } from 'express';
import { requireCandidate, requireOffice } from '@/server/auth/require-user';
import type { Context } from '@/server/core/context';
import { loadOfficeShift } from '@/server/shifts/load-office-shift';
import { idParamsSchema } from '@/shared/schemas/common';
import { offerSchema } from '@/shared/schemas/offers';
import { declineOffer } from './decline-offer';
import { offerShift } from './offer-shift';
import { withdrawOffer } from './withdraw-offer';

export function createOfferRouter(context: Context): Router {
  const router = Router();

  router.post('/shifts/:id/offer', async (request, response) => {
    const office = await requireOffice(context, request);
    const { id } = idParamsSchema.parse(request.params);
    const { candidateId } = offerSchema.parse(request.body);
    await offerShift(context, office.id, id, candidateId);
    response.json(await loadOfficeShift(context, office, id));
  });

  router.delete('/shifts/:id/offer', async (request, response) => {
    const office = await requireOffice(context, request);
    const { id } = idParamsSchema.parse(request.params);
    await withdrawOffer(context, office.id, id);
    response.json(await loadOfficeShift(context, office, id));
  });

  router.post('/shifts/:id/decline', async (request, response) => {
    const candidate = await requireCandidate(context, request);
    const { id } = idParamsSchema.parse(request.params);
    response.json(await declineOffer(context, candidate.userId, id));
  });

  return router;
}
