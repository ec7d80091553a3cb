export const LINK_PREFIX = 'cuspday://';

/** The path of each screen that a notification or a cuspday:// link can open, by screen name. */
export const LINK_PATHS = {
  // Every role
  Inbox: 'inbox',
  // Candidate and office. A conversation's id is its booking's.
  SupportTicket: 'requests/:id',
  Conversation: 'messages/:id',
  // Candidate
  ShiftFeed: 'shifts',
  ShiftDetail: 'shifts/:id',
  MyShifts: 'bookings',
  BookingDetail: 'bookings/:id',
  Availability: 'availability',
  JobFeed: 'jobs',
  JobDetail: 'jobs/:id',
  Profile: 'profile',
  Credentials: 'credentials',
  // Office
  Dashboard: 'office/shifts',
  OfficeShift: 'office/shifts/:id',
  Candidates: 'office/candidates',
  Timesheets: 'office/timesheets',
  Timesheet: 'office/timesheets/:id',
  OfficeJobs: 'office/jobs',
  Applicants: 'office/jobs/:id',
  OfficeSettings: 'office/settings',
  // Coordinator
  CredentialQueue: 'coordinator/credentials',
  DisputeQueue: 'coordinator/disputes',
  Dispute: 'coordinator/disputes/:id',
  SupportQueue: 'coordinator/requests',
  DeletionQueue: 'coordinator/deletions',
  CoordinatorAccount: 'coordinator/account',
} as const;

export function createLink(screenName: keyof typeof LINK_PATHS, id = ''): string {
  return LINK_PREFIX + LINK_PATHS[screenName].replace(':id', id);
}
