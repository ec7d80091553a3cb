export type BadgeName =
  | 'unreadNotifications'
  | 'unreadMessages'
  | 'pendingOffers'
  | 'submittedTimeEntries'
  | 'newApplications'
  | 'pendingCredentials'
  | 'disputedTimeEntries'
  | 'openSupportTickets'
  | 'deletionRequests';

/** Counts of waiting work. A response has the counts of the caller's role. */
export type BadgeCounts = Partial<Record<BadgeName, number>>;
