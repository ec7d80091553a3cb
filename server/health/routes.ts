import { sql } from 'drizzle-orm';
import { Router } from 'express';
import type { Context } from '@/server/core/context';
import { HttpError } from '@/server/core/errors';

export function createHealthRouter({ db }: Context): Router {
  const router = Router();

  router.get('/health', async (_request, response) => {
    await db.execute(sql`SELECT 1`).catch(() => {
      throw new HttpError(503, 'unavailable', 'the database does not answer');
    });
    response.json({ status: 'ok' });
  });

  return router;
}
