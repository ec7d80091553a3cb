import { Router } from 'express';
import { requireCandidate, requireCoordinator, requireUser } from '@/server/auth/require-user';
import type { Context } from '@/server/core/context';
import { enforceRateLimit, type RateLimit } from '@/server/core/rate-limit';
import { getDateInZone } from '@/server/core/time-zone';
import { HOUR_MS } from '@/shared/rules/time';
import { idParamsSchema, pageQuerySchema } from '@/shared/schemas/common';
import {
  createCredentialFieldsSchema,
  credentialPageParamsSchema,
  credentialQuerySchema,
  rejectCredentialSchema,
  verifyCredentialSchema,
} from '@/shared/schemas/credentials';
import { listCredentialQueue } from './list-credential-queue';
import { listCredentialReaders } from './list-credential-readers';
import { listOwnCredentials } from './list-own-credentials';
import { loadCredentialReview } from './load-credential-review';
import { readCredentialFile } from './read-credential-file';
import { receiveUpload } from './receive-upload';
import { removeCredential } from './remove-credential';
import { reviewCredential } from './review-credential';
import { serializeCredential } from './serialize-credential';
import { uploadCredential } from './upload-credential';

const UPLOAD_RATE_LIMIT: RateLimit = { name: 'uploads_per_user', maxCount: 30, windowMs: HOUR_MS };

export function createCredentialRouter(context: Context): Router {
  const router = Router();

  router.get('/credentials', async (request, response) => {
    const { user, candidate } = await requireUser(context, request, ['candidate', 'coordinator']);
    const query = credentialQuerySchema.parse(request.query);
    if (user.role === 'coordinator') response.json(await listCredentialQueue(context, query));
    else response.json(await listOwnCredentials(context, candidate, query.status));
  });

  router.post('/credentials/:id/file', async (request, response) => {
    const candidate = await requireCandidate(context, request);
    const { id } = idParamsSchema.parse(request.params);
    await enforceRateLimit(context, UPLOAD_RATE_LIMIT, candidate.userId);
    const file = await receiveUpload(request, response);
    const today = getDateInZone(context.clock.now(), candidate.timezone);
    const fields = createCredentialFieldsSchema(candidate.profession, today).parse(request.body);
    const credential = await uploadCredential(context, candidate, { id, fields, file });
    response.json(serializeCredential(credential, candidate.timezone));
  });

  router.delete('/credentials/:id', async (request, response) => {
    const candidate = await requireCandidate(context, request);
    const { id } = idParamsSchema.parse(request.params);
    await removeCredential(context, candidate.userId, id);
    response.json({ id });
  });

  router.get('/me/credential-readers', async (request, response) => {
    const candidate = await requireCandidate(context, request);
    const { cursor } = pageQuerySchema.parse(request.query);
    response.json(await listCredentialReaders(context, candidate, cursor));
  });

  router.get('/credentials/:id/file', async (request, response) => {
    const reader = await requireUser(context, request, ['office', 'coordinator']);
    const { id } = idParamsSchema.parse(request.params);
    const { content, mimeType } = await readCredentialFile(context, reader, id);
    response.attachment().type(mimeType).send(content);
  });

  router.get('/credentials/:id/pages/:pageNumber', async (request, response) => {
    const reader = await requireUser(context, request, ['office', 'coordinator']);
    const { id, pageNumber } = credentialPageParamsSchema.parse(request.params);
    const { content, mimeType } = await readCredentialFile(context, reader, id, pageNumber);
    response.type(mimeType).send(content);
  });

  router.get('/credentials/:id', async (request, response) => {
    await requireCoordinator(context, request);
    const { id } = idParamsSchema.parse(request.params);
    response.json(await loadCredentialReview(context, id));
  });

  router.post('/credentials/:id/verify', async (request, response) => {
    const coordinator = await requireCoordinator(context, request);
    const { id } = idParamsSchema.parse(request.params);
    const input = verifyCredentialSchema.parse(request.body ?? {});
    const action = 'credential_verified';
    response.json(await reviewCredential(context, coordinator.id, { ...input, id, action }));
  });

  router.post('/credentials/:id/reject', async (request, response) => {
    const coordinator = await requireCoordinator(context, request);
    const { id } = idParamsSchema.parse(request.params);
    const input = rejectCredentialSchema.parse(request.body);
    const action = 'credential_rejected';
    response.json(await reviewCredential(context, coordinator.id, { ...input, id, action }));
  });

  router.post('/credentials/:id/revoke', async (request, response) => {
    const coordinator = await requireCoordinator(context, request);
    const { id } = idParamsSchema.parse(request.params);
    const input = rejectCredentialSchema.parse(request.body);
    const action = 'credential_revoked';
    response.json(await reviewCredential(context, coordinator.id, { ...input, id, action }));
  });

  return router;
}
