import type { BookingErrorCode } from '@/shared/error-codes/bookings';

export const bookings = {
  phases: { upcoming: 'Upcoming', in_progress: 'In progress', past: 'Past' },
  empty: {
    upcoming: {
      title: 'No upcoming shifts',
      body: 'The shifts you accept show up here. On the day, this is where you clock in.',
    },
    in_progress: {
      title: 'You’re off the clock',
      body: 'Clock in from Upcoming, starting 30 minutes before your shift.',
    },
    past: {
      title: 'No past shifts yet',
      body: 'After each shift, you’ll find its hours, pay and timesheet here.',
    },
  },
  findShifts: 'Find shifts',
  seeUpcoming: 'See upcoming shifts',
  nextShift: 'Next shift',
  dayAtTime: '{{day}} at {{time, time}}',
  startsIn: 'Starts in {{duration}}',
  startsNow: 'Starts now',
  startedAgo: 'Started {{duration}} ago',
  details: 'Shift details and notes',
  statuses: {
    booked: 'Booked',
    unsent: 'Waiting to send',
    candidate_cancelled: 'You cancelled',
    late_cancellation: 'Late cancellation',
    released: 'Released',
    office_cancelled: 'Office cancelled',
    no_show: 'No-show',
    no_clock_in: 'No clock-in',
  },
  endReasons: {
    candidate_cancelled: 'You cancelled this shift, and the office was told.',
    late_cancellation: 'You cancelled less than 24 hours before this shift.',
    released: 'This booking was released. The office no longer expects you.',
    office_cancelled: 'The office cancelled this shift.',
    no_show: 'The office reported that you didn’t come.',
    no_clock_in: 'No hours were recorded for this shift.',
  },
  detail: {
    title: 'Your shift',
    contactCoordinator: 'Contact the coordinator',
  },
  cancel: {
    deadline: 'You can cancel until',
    title: 'Cancel this shift?',
    body: 'We’ll tell {{name}} and offer the shift on {{date}} to other candidates.',
    confirm: 'Cancel shift',
    keep: 'Keep shift',
    done: 'Shift cancelled',
  },
  request: {
    hint: 'Under 24 h away. Contact the coordinator to cancel.',
    title: 'Contact the coordinator',
    body: 'This shift starts in less than 24 hours, so the coordinator has to release you. We’ll warn the office now. A release counts as a late cancellation.',
    suggestions: {
      illness: 'I’m sick',
      family: 'Family emergency',
      transport: 'No way to get there',
    },
    submit: 'Send request',
    done: 'Request sent to the coordinator',
    open: {
      title: 'Cancellation requested.',
      body: 'You’re booked until the coordinator answers.',
    },
    declined: { title: 'Cancellation declined.', body: 'The office still expects you.' },
  },
};

export const bookingErrors: Record<BookingErrorCode, string> = {
  booking_ended: 'This booking has already been cancelled.',
  booking_started: 'This shift has started, so it can’t be cancelled. Call the office.',
  cancel_deadline_passed: 'This shift is under 24 hours away. Contact the coordinator to cancel.',
  cancel_deadline_not_passed: 'You can still cancel this shift yourself.',
};
