import { Router } from 'express';
import { requireUser } from '@/server/auth/require-user';
import type { Context } from '@/server/core/context';
import { countBadges } from './count-badges';

export function createBadgeRouter(context: Context): Router {
  const router = Router();

  router.get('/me/badges', async (request, response) => {
    const caller = await requireUser(context, request);
    response.json(await countBadges(context, caller));
  });

  return router;
}
