import { Router } from 'express';
import { requireParticipant } from '@/server/auth/require-user';
import type { Context } from '@/server/core/context';
import { idParamsSchema, pageQuerySchema } from '@/shared/schemas/common';
import { createBlock } from './create-block';
import { deleteBlock } from './delete-block';
import { listBlocks } from './list-blocks';

/** `:id` is an office's id for a candidate, and a candidate's id for an office. */
export function createBlockRouter(context: Context): Router {
  const router = Router();

  router.get('/blocks', async (request, response) => {
    const caller = await requireParticipant(context, request);
    response.json(await listBlocks(context.db, caller, pageQuerySchema.parse(request.query)));
  });

  router.put('/blocks/:id', async (request, response) => {
    const caller = await requireParticipant(context, request);
    const { id } = idParamsSchema.parse(request.params);
    response.json(await createBlock(context, caller, id));
  });

  router.delete('/blocks/:id', async (request, response) => {
    const caller = await requireParticipant(context, request);
    const { id } = idParamsSchema.parse(request.params);
    await deleteBlock(context, caller, id);
    response.json({ id });
  });

  return router;
}
