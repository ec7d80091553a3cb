export type ClockErrorCode = never;
