import type { TaskMap } from '@/server/core/task-queue';

export const offerTasks: TaskMap = {};
