export type CoordinatorErrorCode = never;
