import { Router } from 'express';
import type { Context } from '@/server/core/context';

export function createClockRouter(_context: Context): Router {
  return Router();
}
