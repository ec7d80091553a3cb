import { describe, expect, it } from 'vitest';
import { estimatePaidMinutes, getLatestPostingDate } from '@/shared/rules/posting';
import { getInitialPostingValues, getRepostPrefill } from '@/shared/rules/posting-prefill';
import { shift } from '@/tests/app/support/fixtures';

describe('estimatePaidMinutes with a break of 30 min', () => {
  const offsetTransitions = [
    { localDateTime: '2027-03-14T02:00', offsetChangeMinutes: 60 },
    { localDateTime: '2027-11-07T02:00', offsetChangeMinutes: -60 },
  ];

  it.each([
    ['2027-01-15', '09:00', '17:00', 450],
    ['2027-01-15', '09:00', '09:15', 0],
    ['2027-01-31', '22:00', '06:00', 450],
    ['2027-03-13', '22:00', '06:00', 390],
    ['2027-03-14', '03:00', '11:00', 450],
    ['2027-11-06', '22:00', '06:00', 510],
    ['2027-11-06', '22:00', '01:30', 180],
    ['2027-11-06', '22:00', '02:00', 270],
    ['2027-11-07', '02:00', '10:00', 450],
  ])('on %s from %s to %s is %i', (date, startTime, endTime, expectedMinutes) => {
    const schedule = { date, startTime, endTime, breakMinutes: 30 };

    expect(estimatePaidMinutes(schedule, offsetTransitions)).toBe(expectedMinutes);
  });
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
