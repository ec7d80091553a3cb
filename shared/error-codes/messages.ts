export type MessageErrorCode = never;
