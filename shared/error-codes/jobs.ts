export type JobErrorCode = never;
