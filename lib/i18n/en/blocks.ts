export const blocks = {
  block: 'Block',
  unblock: 'Unblock',
  menuTitle: 'Block {{name}}',
  reportTitles: {
    shift: 'Report this shift',
    job: 'Report this job',
    office: 'Report this office',
    candidate: 'Report this candidate',
    conversation: 'Report this conversation',
  },
  confirmTitle: 'Block {{name}}?',
  blockedToast: 'You blocked {{name}}',
  unblockedToast: 'You unblocked {{name}}',
  blockedOn: 'Blocked on {{date}}',
  // The texts below are grouped by the role that reads them.
  candidate: {
    title: 'Blocked offices',
    explanation:
      'These offices can’t find or contact you, and you don’t see their shifts or jobs. They aren’t told.',
    confirmBody:
      'You won’t see this office’s shifts or jobs, and it can’t find you, send you offers or message you. It won’t be told. Shifts you already booked stay booked.',
    emptyTitle: 'No blocked offices',
    emptyBody:
      'To stop hearing from an office, open one of its shifts and choose Block under More options.',
  },
  office: {
    title: 'Blocked candidates',
    explanation:
      'These candidates don’t see your shifts or jobs, and can’t contact you. They aren’t told.',
    confirmBody:
      'This candidate won’t see your shifts or jobs and can’t message you. Pending offers are withdrawn. They won’t be told. Shifts they already booked stay booked.',
    emptyTitle: 'No blocked candidates',
    emptyBody:
      'To keep someone from booking your shifts, open their profile and choose Block under More options.',
  },
};
