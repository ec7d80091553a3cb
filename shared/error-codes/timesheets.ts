export type TimesheetErrorCode =
  | 'time_entry_changed'
  | 'time_entry_not_submitted'
  | 'time_entry_already_approved'
  | 'time_entry_already_disputed'
  | 'time_entry_not_disputed'
  | 'dispute_already_resolved'
  | 'export_range_reversed';
