export type TimesheetErrorCode = never;
