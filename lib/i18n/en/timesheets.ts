import type { TimesheetErrorCode } from '@/shared/error-codes/timesheets';

export const timesheets = {};

export const timesheetErrors: Record<TimesheetErrorCode, string> = {};
