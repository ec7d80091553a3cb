import type * as en from '../en/timesheets';

export const timesheets: typeof en.timesheets = {};

export const timesheetErrors: typeof en.timesheetErrors = {};
