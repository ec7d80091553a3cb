export type AvailabilityErrorCode =
  | 'availability_overlap'
  | 'availability_out_of_range'
  | 'availability_in_past'
  | 'availability_too_short';
