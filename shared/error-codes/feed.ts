export type FeedErrorCode =
  | 'shift_already_filled'
  | 'shift_overlap'
  | 'shift_changed'
  | 'shift_withdrawn'
  | 'shift_expired'
  | 'shift_profession_mismatch';
