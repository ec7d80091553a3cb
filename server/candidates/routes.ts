import { Router } from 'express';
import type { Context } from '@/server/core/context';

export function createCandidateRouter(_context: Context): Router {
  return Router();
}
