export type AvailabilityErrorCode = never;
