import { Router } from 'express';
import { requireOffice } from '@/server/auth/require-user';
import type { Context } from '@/server/core/context';
import { idParamsSchema, pageQuerySchema } from '@/shared/schemas/common';
import { listFavorites } from './list-favorites';
import { addFavorite, removeFavorite } from './set-favorite';

/** `:id` is the candidate's id. */
export function createFavoriteRouter(context: Context): Router {
  const router = Router();

  router.get('/favorites', async (request, response) => {
    const office = await requireOffice(context, request);
    const { cursor } = pageQuerySchema.parse(request.query);
    response.json(await listFavorites(context, office, cursor));
  });

  router.put('/favorites/:id', async (request, response) => {
    const office = await requireOffice(context, request);
    const { id } = idParamsSchema.parse(request.params);
    await addFavorite(context, office, id);
    response.json({ id, isFavorite: true });
  });

  router.delete('/favorites/:id', async (request, response) => {
    const office = await requireOffice(context, request);
    const { id } = idParamsSchema.parse(request.params);
    await removeFavorite(context, office, id);
    response.json({ id, isFavorite: false });
  });

  return router;
}
