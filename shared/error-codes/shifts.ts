export type ShiftErrorCode =
  | 'dates_required'
  | 'too_many_dates'
  | 'shift_date_too_far'
  | 'shift_start_too_soon'
  | 'shift_length_out_of_range'
  | 'shift_break_too_long'
  | 'shift_not_editable'
  | 'shift_edit_conflict'
  | 'shift_not_cancellable'
  | 'no_show_too_early'
  | 'no_show_not_reportable';
