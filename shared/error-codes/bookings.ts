export type BookingErrorCode = never;
