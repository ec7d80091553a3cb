import { describe, expect, it } from 'vitest';
import { estimatePaidMinutes, getLatestPostingDate } from '@/shared/rules/posting';
import { getInitialPostingValues, getRepostPrefill } from '@/shared/rules/posting-prefill';
import { shift } from '@/tests/app/support/fixtures';

it.each([
  ['09:00', '17:00', 450],
  ['22:00', '06:00', 450],
  ['09:00', '09:15', 0],
])('estimates %s to %s with a break of 30 min as %i min', (startTime, endTime, expectedMinutes) => {
  expect(estimatePaidMinutes(startTime, endTime, 30)).toBe(expectedMinutes);
});

it('allows postings until Mar 1 of the next year on a leap day', () => {
  expect(getLatestPostingDate('2028-02-29')).toBe('2029-03-01');
});

describe('getInitialPostingValues', () => {
  it('repeats the terms of the last posting without its date', () => {
    expect(getInitialPostingValues(shift, {})).toMatchObject({ hourlyRate: '60.00', dates: [] });
  });

  it('does not apply the last rate to another profession', () => {
    expect(getInitialPostingValues(shift, { profession: 'assistant' }).hourlyRate).toBe('');
  });
});

describe('getRepostPrefill for a shift on Jan 15 from 09:00 to 17:00', () => {
  it('keeps the date and the start while both can still be posted', () => {
    const prefill = getRepostPrefill(shift, new Date('2027-01-14T09:00:00-05:00'));

    expect(prefill).toMatchObject({ date: '2027-01-15', startTime: '09:00' });
  });

  it('moves a past start to a quarter hour that is over 1 h away', () => {
    const prefill = getRepostPrefill(shift, new Date('2027-01-15T09:15:00-05:00'));

    expect(prefill).toMatchObject({ date: '2027-01-15', startTime: '10:30', endTime: '17:00' });
  });

  it('has no date when less than 1 h of paid time remains', () => {
    const prefill = getRepostPrefill(shift, new Date('2027-01-15T15:00:00-05:00'));

    expect(prefill.date).toBeUndefined();
  });
});
