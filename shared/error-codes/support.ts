export type SupportErrorCode = never;
