import type { AvailabilityErrorCode } from '@/shared/error-codes/availability';

export const availability = {
  title: 'Availability',
  add: 'Add availability',
  edit: 'Edit availability',
  available: 'Available',
  booked: 'Booked',
  bookedAt: 'Booked · {{officeName}}',
  notBroadcast: 'Hidden from offices',
  availableDuration: '{{duration}} available',
  repeatsEvery: 'Repeats every {{weekday}}',
  savedToast: 'Availability saved',
  savedHiddenToast: 'Saved. Turn on Broadcast to show these hours to offices.',
  deletedToast: 'Availability deleted',
  emptyDay: {
    title: 'No hours on this day',
    body: 'Add the hours you can work, so that offices can offer you shifts.',
    pastBody: 'This day has passed. Choose today or a later day to add hours.',
  },
  broadcast: {
    title: 'Broadcast',
    on: 'Offices within {{distance}} see your hours and notes, and can offer you work',
    off: 'Turn on to show your hours and notes to offices within {{distance}}',
    onToast: 'Offices can now see your availability',
    offToast: 'Your availability is hidden from offices',
  },
  form: {
    date: 'Date',
    note: 'Note',
    notePlaceholder: 'Downtown preferred',
    noteHint: 'Offices see this note while Broadcast is on.',
    repeat: 'Repeat weekly',
    repeatHint: 'Every {{weekday}} through {{lastDate}}',
    seriesHint: 'These hours repeat weekly. Your changes apply to this date only.',
  },
  deletion: {
    single: 'Delete these hours',
    following: 'Delete this and later weeks',
    title: 'Delete this availability?',
    singleBody: '{{times}} on {{date}} will be removed. Booked shifts stay booked.',
    followingBody:
      '{{times}} will be removed on {{date}} and in each later week. Booked shifts stay booked.',
    confirm: 'Delete',
  },
  search: {
    overline: 'Within {{distance}}',
    candidateCount_one: '{{count}} available',
    candidateCount_other: '{{count}} available',
    emptyTitle: 'No availability on this day',
    emptyBody: 'Try another day, or post a shift and we’ll alert matching candidates nearby.',
    emptyAction: 'Post a shift',
  },
  candidate: {
    title: 'Candidate',
    timesFromPreviousDay: '{{startsAt, time}} the day before – {{endsAt, time}}',
    availableOn: 'Available {{date}}',
    verified: 'Verified',
    verifiedBody: 'Our coordinator checked their license and CPR card.',
    notVerified: 'Not verified',
    notVerifiedBody:
      'You can send an offer now. To accept it, they need a verified license and CPR card that are valid for your office.',
    note: '“{{note}}”',
  },
};

export const availabilityErrors: Record<AvailabilityErrorCode, string> = {
  availability_overlap:
    'This overlaps your hours on {{startsAt, date}}, {{startsAt, time}} – {{endsAt, time}}',
  availability_out_of_range: 'Choose a date from today to {{lastDate, date}}',
  availability_in_past: 'These hours have already passed',
  availability_too_short: 'The end must be at least {{minimum}} minutes after the start',
};
