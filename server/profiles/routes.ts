import { Router } from 'express';
import { requireUser } from '@/server/auth/require-user';
import type { Context } from '@/server/core/context';
import { candidateProfileSchema, officeSchema } from '@/shared/schemas/profiles';
import { saveCandidateProfile } from './save-candidate-profile';
import { saveOffice } from './save-office';
import { serializeCandidateProfile } from './serialize-candidate';
import { serializeOffice } from './serialize-office';

export function createProfileRouter(context: Context): Router {
  const router = Router();

  router.put('/me/candidate-profile', async (request, response) => {
    const caller = await requireUser(context, request, ['candidate']);
    const input = candidateProfileSchema.parse(request.body);
    response.json(serializeCandidateProfile(await saveCandidateProfile(context, caller, input)));
  });

  router.put('/me/office', async (request, response) => {
    const caller = await requireUser(context, request, ['office']);
    const input = officeSchema.parse(request.body);
    response.json(serializeOffice(await saveOffice(context, caller, input)));
  });

  return router;
}
