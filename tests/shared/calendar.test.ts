import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  addDays,
  applyOffsetOf,
  countDaysBetween,
  getEndDate,
  getIsoWeekday,
  getMonthStart,
  getWeekStart,
  listDates,
} from '@/shared/rules/calendar';

fc.configureGlobal({ seed: 1 });

const anyDate = fc.nat(10_000).map((dayCount) => addDays('2020-01-01', dayCount));

it.each([
  ['2027-01-15', 60, '2027-03-16'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-01-01', -1, '2026-12-31'],
])('addDays(%s, %i) is %s', (date, dayCount, expectedDate) => {
  expect(addDays(date, dayCount)).toBe(expectedDate);
});

it.each([
  ['2027-01-31', 1, '2027-02-01'],
  ['2027-01-15', -1, '2026-12-01'],
])('getMonthStart(%s, %i) is %s', (date, monthOffset, expectedDate) => {
  expect(getMonthStart(date, monthOffset)).toBe(expectedDate);
});

it('numbers the weekdays from Monday as 1 to Sunday as 7', () => {
  expect(listDates('2027-01-11', 7).map(getIsoWeekday)).toEqual([1, 2, 3, 4, 5, 6, 7]);
});

it('ends a range on the next day when endTime precedes startTime', () => {
  expect(getEndDate('2027-01-31', '22:00', '06:00')).toBe('2027-02-01');
});

it('writes an instant with the half-hour offset of a reference timestamp', () => {
  expect(applyOffsetOf('2027-01-15T08:00:00-03:30', '2027-01-16T02:00:00Z')).toBe(
    '2027-01-15T22:30:00-03:30',
  );
});

it('counts the days that addDays added', () => {
  fc.assert(
    fc.property(anyDate, fc.integer({ min: -1000, max: 1000 }), (date, dayCount) => {
      expect(countDaysBetween(date, addDays(date, dayCount))).toBe(dayCount);
    }),
  );
});

it('puts every date at the index of its weekday in its week', () => {
  fc.assert(
    fc.property(anyDate, (date) => {
      expect(listDates(getWeekStart(date), 7)[getIsoWeekday(date) - 1]).toBe(date);
    }),
  );
});
