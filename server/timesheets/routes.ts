import { Router } from 'express';
import type { Context } from '@/server/core/context';

export function createTimesheetRouter(_context: Context): Router {
  return Router();
}
