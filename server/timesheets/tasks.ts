import type { TaskMap } from '@/server/core/task-queue';
import { autoApproveTimeEntries } from './approve-time-entries';

export const timesheetTasks: TaskMap = { autoApproveTimeEntries };
