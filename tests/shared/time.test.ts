import fc from 'fast-check';
import { expect, it } from 'vitest';
import { calculateWorkedMinutes, countMinutesBetween } from '@/shared/rules/time';

fc.configureGlobal({ seed: 1 });

it('subtracts the break from the elapsed minutes', () => {
  expect(calculateWorkedMinutes('2027-01-15T09:00:00-05:00', '2027-01-15T17:00:00-05:00', 30)).toBe(
    450,
  );
});

it('truncates both times to the minute first', () => {
  expect(calculateWorkedMinutes('2027-01-15T09:00:59-05:00', '2027-01-15T17:00:01-05:00', 30)).toBe(
    450,
  );
});

it('counts elapsed time across a clock change', () => {
  expect(calculateWorkedMinutes('2027-03-13T22:00:00-05:00', '2027-03-14T06:00:00-04:00', 30)).toBe(
    390,
  );
});

it('returns 0 worked minutes when the end precedes the start', () => {
  expect(calculateWorkedMinutes('2027-01-15T18:00:00-05:00', '2027-01-15T17:00:00-05:00', 30)).toBe(
    0,
  );
});

it('counts the same minutes for a range as for its two parts', () => {
  const instant = fc.date({
    min: new Date('2020-01-01'),
    max: new Date('2040-01-01'),
    noInvalidDate: true,
  });

  fc.assert(
    fc.property(instant, instant, instant, (start, middle, end) => {
      expect(countMinutesBetween(start, middle) + countMinutesBetween(middle, end)).toBe(
        countMinutesBetween(start, end),
      );
    }),
  );
});
