export type JobErrorCode =
  | 'salary_range_inverted'
  | 'salary_not_hourly'
  | 'salary_not_yearly'
  | 'job_closed'
  | 'application_status_changed';
