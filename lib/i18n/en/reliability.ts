export const reliability = {
  title: 'Reliability',
  officeTitle: 'This office’s record',
  ownTitle: 'What offices see',
  new: 'New',
  newBody: 'The record shows after {{count}} shifts on Cuspday.',
  summary: '{{workedCount}} of {{totalCount}} shifts',
  explain: 'How it’s counted',
  explanation:
    'These figures come from bookings and timesheets, not from ratings. With fewer than {{count}} shifts, the record reads “New”. It never affects who gets a shift alert.',
  worked: {
    label: 'Shifts worked',
    definition: 'Booked shifts with hours on a timesheet.',
  },
  lateCancellations: {
    label: 'Late cancellations',
    definition: 'Booked shifts cancelled less than 24 hours before the start.',
  },
  noShows: {
    label: 'No-shows',
    definition: 'Reported by an office. Not counted if the coordinator confirms hours worked.',
  },
  completed: {
    label: 'Shifts completed',
    definition: 'Shifts that a candidate worked at this office.',
  },
  approvalTime: {
    label: 'Approves hours in',
    definition:
      'The typical time to approve a recent timesheet. After 72 hours, approval is automatic.',
    none: 'No data yet',
    underAnHour: 'Under 1\u00a0h',
    hours: 'About {{count}}\u00a0h',
    days: 'About {{count}}\u00a0days',
  },
};
