export const ROLES = ['candidate', 'office', 'coordinator'] as const;
export type Role = (typeof ROLES)[number];

export const LANGUAGES = ['en', 'fr'] as const;
export type Language = (typeof LANGUAGES)[number];

export const PROFESSIONS = [
  'hygienist',
  'assistant',
  'front_office',
  'associate_dentist',
  'efda',
] as const;
export type Profession = (typeof PROFESSIONS)[number];

export const COUNTRIES = ['CA', 'US'] as const;
export type Country = (typeof COUNTRIES)[number];

export const CURRENCIES = ['CAD', 'USD'] as const;
export type Currency = (typeof CURRENCIES)[number];

export const DISTANCE_UNITS = ['km', 'mi'] as const;
export type DistanceUnit = (typeof DISTANCE_UNITS)[number];

export const PARKING_OPTIONS = ['free', 'paid', 'street', 'none'] as const;
export type Parking = (typeof PARKING_OPTIONS)[number];

export const PAYMENT_METHODS = ['direct_deposit', 'transfer', 'check', 'payroll'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const PAYMENT_TIMINGS = [
  'same_day',
  'within_week',
  'within_two_weeks',
  'within_month',
] as const;
export type PaymentTiming = (typeof PAYMENT_TIMINGS)[number];

export const CREDENTIAL_TYPES = ['license', 'cpr'] as const;
export type CredentialType = (typeof CREDENTIAL_TYPES)[number];

export const CREDENTIAL_STATUSES = ['pending', 'verified', 'rejected', 'expired'] as const;
export type CredentialStatus = (typeof CREDENTIAL_STATUSES)[number];

export const SHIFT_STATUSES = ['open', 'filled', 'in_progress', 'completed', 'cancelled'] as const;
export type ShiftStatus = (typeof SHIFT_STATUSES)[number];

export const CANCEL_REASONS = ['office', 'unfilled', 'no_show', 'no_clock_in'] as const;
export type CancelReason = (typeof CANCEL_REASONS)[number];

/** `released` is not the candidate's choice: a revoked credential, a suspension or a deletion. */
export const BOOKING_END_REASONS = [
  'candidate_cancelled',
  'late_cancellation',
  'released',
  'office_cancelled',
  'no_show',
  'no_clock_in',
] as const;
export type BookingEndReason = (typeof BOOKING_END_REASONS)[number];

export const CLOCK_EVENT_TYPES = ['clock_in', 'clock_out'] as const;
export type ClockEventType = (typeof CLOCK_EVENT_TYPES)[number];

export const TIME_ENTRY_STATUSES = [
  'open',
  'submitted',
  'approved',
  'disputed',
  'resolved',
] as const;
export type TimeEntryStatus = (typeof TIME_ENTRY_STATUSES)[number];

export const TIME_ENTRY_FLAGS = [
  'off_site',
  'no_location',
  'auto',
  'offline',
  'edited',
  'clock_skew',
] as const;
export type TimeEntryFlag = (typeof TIME_ENTRY_FLAGS)[number];

/** Why an entry is disputed: the office's action, or a change that arrived after a final decision. */
export const DISPUTE_CAUSES = ['office', 'booking_ended', 'changed_after_approval'] as const;
export type DisputeCause = (typeof DISPUTE_CAUSES)[number];

export const SALARY_PERIODS = ['hour', 'year'] as const;
export type SalaryPeriod = (typeof SALARY_PERIODS)[number];

export const JOB_SCHEDULES = ['full_time', 'part_time'] as const;
export type JobSchedule = (typeof JOB_SCHEDULES)[number];

export const JOB_STATUSES = ['open', 'closed'] as const;
export type JobStatus = (typeof JOB_STATUSES)[number];

export const APPLICATION_STATUSES = [
  'applied',
  'shortlisted',
  'rejected',
  'hired',
  'withdrawn',
] as const;
export type ApplicationStatus = (typeof APPLICATION_STATUSES)[number];

export const SUPPORT_TICKET_TYPES = ['late_cancellation', 'report', 'contact'] as const;
export type SupportTicketType = (typeof SUPPORT_TICKET_TYPES)[number];

/** `expired`: the ticket's booking ended or was clocked into before a coordinator answered. */
export const SUPPORT_TICKET_STATUSES = [
  'open',
  'answered',
  'released',
  'declined',
  'expired',
] as const;
export type SupportTicketStatus = (typeof SUPPORT_TICKET_STATUSES)[number];

export const REPORT_SUBJECT_TYPES = [
  'shift',
  'job',
  'office',
  'candidate',
  'conversation',
] as const;
export type ReportSubjectType = (typeof REPORT_SUBJECT_TYPES)[number];
