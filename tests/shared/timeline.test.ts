import { expect, it } from 'vitest';
import {
  countAvailableMinutes,
  filterByDate,
  getDaySpan,
  getTimelineSpan,
} from '@/shared/rules/timeline';

function createInterval(start, end) {
  return { startsAt: `2027-01-${start}:00-05:00`, endsAt: `2027-01-${end}:00-05:00` };
}

it.each([
  ['2027-01-15', { startMinute: 1320, endMinute: 1440 }],
  ['2027-01-16', { startMinute: 0, endMinute: 360 }],
])('clamps an overnight interval to %s', (date, expectedSpan) => {
  expect(getDaySpan(createInterval('15T22:00', '16T06:00'), date)).toEqual(expectedSpan);
});

it('excludes an interval that ends at midnight from the next date', () => {
  expect(filterByDate([createInterval('15T18:00', '16T00:00')], '2027-01-16')).toEqual([]);
});

it('subtracts booked time from the available minutes', () => {
  const blocks = [createInterval('15T08:00', '15T17:00')];
  const bookings = [createInterval('15T13:00', '15T19:00')];

  expect(countAvailableMinutes(blocks, bookings, '2027-01-15')).toBe(300);
});

it('extends the timeline to the even hours around an interval', () => {
  const span = getTimelineSpan([createInterval('15T07:30', '15T20:15')], '2027-01-15');

  expect(span).toEqual({ startMinute: 6 * 60, endMinute: 22 * 60 });
});
