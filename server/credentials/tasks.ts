import type { TaskMap } from '@/server/core/task-queue';
import { deleteOrphanFiles } from './delete-orphan-files';
import { expireCredentials, sendExpiryReminders } from './expire-credentials';

// expireCredentials runs first, so that an expired credential gets no reminder after downtime.
export const credentialTasks: TaskMap = {
  expireCredentials,
  sendExpiryReminders,
  deleteOrphanFiles,
};
