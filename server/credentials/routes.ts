import { Router } from 'express';
import type { Context } from '@/server/core/context';

export function createCredentialRouter(_context: Context): Router {
  return Router();
}
