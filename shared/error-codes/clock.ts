export type ClockErrorCode =
  | 'clock_in_too_early'
  | 'clock_in_too_late'
  | 'clock_in_missing'
  | 'clock_out_too_early'
  | 'clock_out_too_late'
  | 'clock_event_id_in_use'
  | 'correction_too_early'
  | 'correction_period_ended'
  | 'correction_after_resolution'
  | 'correction_unchanged'
  | 'correction_in_future'
  | 'correction_too_long'
  | 'correction_without_work';
