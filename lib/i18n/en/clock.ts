import type { ClockErrorCode } from '@/shared/error-codes/clock';

export const clock = {
  clock_in: {
    action: 'Clock in',
    done: 'Clocked in at {{time, time}}',
    doneWithoutLocation: 'Clocked in at {{time, time}}, with no location',
    offSite: 'Tell the office why. Your clock-in time stays {{time, time}}.',
    discard: 'Discard this clock-in?',
    unsent: 'Your {{time, time}} clock-in is waiting to send.',
    refused: 'Your {{time, time}} clock-in wasn’t accepted',
  },
  clock_out: {
    action: 'Clock out',
    done: 'Clocked out at {{time, time}}',
    doneWithoutLocation: 'Clocked out at {{time, time}}, with no location',
    offSite: 'Tell the office why. Your clock-out time stays {{time, time}}.',
    discard: 'Discard this clock-out?',
    unsent: 'Your {{time, time}} clock-out is waiting to send.',
    refused: 'Your {{time, time}} clock-out wasn’t accepted',
  },
  opensAt: 'Clock-in opens at {{time, time}}',
  locating: 'Checking your location…',
  locationPurpose: 'Your location is checked only when you clock in or out.',
  locations: { onSite: 'At the office', offSite: 'Off site', unknown: 'No location' },
  unpaidBreak: '{{duration}} unpaid break',
  keep: 'Keep it',
  savedOnPhone: 'It’s saved on this phone.',
  discardBody: 'The {{time, time}} time won’t be recorded.',
  earlyClockOut: {
    title: 'Clock out early?',
    body: 'This ends your shift, and you can’t clock back in. You don’t need to clock out for your break.',
    confirm: 'Clock out at {{time, time}}',
  },
  offSite: {
    title: 'You’re {{distance}} from the office',
    reasonPlaceholder: 'Or write your own',
    atOffice: 'I’m at the office',
    secondLocation: 'Second location',
    wrongPosition: 'GPS is wrong',
    alreadyLeft: 'I already left',
  },
  summary: {
    title: 'Shift complete',
    viewTimesheet: 'View timesheet',
  },
  correction: {
    correct: 'Correct times',
    enterMissed: 'Enter missed hours',
    deadline: 'Until {{date}} at {{time, time}}',
    scheduled: 'Scheduled {{date}}, {{times}}',
    reasonPlaceholder: 'What happened?',
    officeReviews: 'The office sees your reason and has 72 hours to review the times.',
    coordinatorReviews: 'These times go to the coordinator, who sets the final hours.',
    submit: 'Submit times',
    done: 'Times submitted',
  },
};

export const clockErrors: Record<ClockErrorCode, string> = {
  clock_in_too_early: 'Clock-in opens at {{limit, time}} on {{limit, date}}.',
  clock_in_too_late: 'Clock-in closed at {{limit, time}}. Enter the hours that you worked.',
  clock_in_missing: 'This shift has no clock-in. Enter the hours that you worked.',
  clock_out_too_early: 'It’s earlier than your clock-in at {{limit, time}}.',
  clock_out_too_late:
    'Clock-out closed at {{limit, time}}, so your timesheet shows the scheduled end. Correct it if needed.',
  clock_event_id_in_use: 'We couldn’t match it to this shift. Enter the hours that you worked.',
  correction_too_early: 'You can enter your hours once the shift has ended.',
  correction_period_ended:
    'Times can be changed for 7 days after a shift. Contact the coordinator.',
  correction_after_resolution: 'The coordinator has set the final times for this shift.',
  correction_unchanged: 'Change a time or the break first.',
  correction_in_future: 'The clock-out time can’t be in the future',
  correction_too_long: 'That’s more than {{hours}} hours. Check AM and PM.',
  correction_without_work: 'The break must be shorter than the time worked',
};
