import { z } from 'zod';
import { idSchema } from './common';
import type { UserSummary } from './users';

export const deletionParamsSchema = z.object({ userId: idSchema });

export interface DeletionRequest {
  /** The user's id. */
  id: string;
  user: UserSummary;
  requestedAt: string;
  dueAt: string;
  /** A coordinator resolves these before completing the deletion. */
  disputedTimeEntryIds: string[];
}

export interface CompletedDeletion {
  userId: string;
  completedAt: string;
}
