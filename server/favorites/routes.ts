import { Router } from 'express';
import type { Context } from '@/server/core/context';

export function createFavoriteRouter(_context: Context): Router {
  return Router();
}
