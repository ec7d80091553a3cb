import { describe, expect, it } from 'vitest';
import {
  getClockInDate,
  getWorkedTimesValues,
  previewWorkedMinutes,
} from '@/shared/rules/worked-times';
import { getFieldErrors } from '@/shared/schemas/field-errors';
import { workedTimesSchema } from '@/shared/schemas/worked-times';

const nightShift = { startsAt: '2027-01-31T22:00:00-05:00', endsAt: '2027-02-01T06:00:00-05:00' };
const nightTimes = { startTime: '22:00', endTime: '06:00', breakMinutes: 30 };

describe('getClockInDate', () => {
  it.each([
    ['21:45', '2027-01-31'],
    ['00:15', '2027-02-01'],
  ])('puts a clock-in at %s for a 22:00 shift on %s', (startTime, expectedDate) => {
    expect(getClockInDate(nightShift, startTime)).toBe(expectedDate);
  });

  it('puts an early clock-in for a midnight shift on the day before', () => {
    const shift = { startsAt: '2027-02-01T00:00:00-05:00', endsAt: '2027-02-01T08:00:00-05:00' };

    expect(getClockInDate(shift, '23:45')).toBe('2027-01-31');
  });
});

describe('previewWorkedMinutes', () => {
  it('counts across midnight', () => {
    expect(previewWorkedMinutes(nightShift, nightTimes)).toBe(450);
  });

  it('returns null when the offset changes during the shift', () => {
    const shift = { startsAt: '2027-03-13T22:00:00-05:00', endsAt: '2027-03-14T06:00:00-04:00' };

    expect(previewWorkedMinutes(shift, nightTimes)).toBeNull();
  });
});

describe('getWorkedTimesValues', () => {
  it.each([
    ['2027-01-16T02:00:00-05:00', '02:00'],
    ['2027-01-15T17:00:00-05:00', '18:00'],
  ])('converts a clock-out of %s to %s after an 18:00 clock-in', (clockOutAt, expectedEndTime) => {
    const times = { clockInAt: '2027-01-15T18:00:00-05:00', clockOutAt, breakMinutes: 30 };

    expect(getWorkedTimesValues(times).endTime).toBe(expectedEndTime);
  });
});

describe('workedTimesSchema', () => {
  it('reports an empty break as required', () => {
    const { error } = workedTimesSchema.safeParse({ ...nightTimes, breakMinutes: '' });

    expect(getFieldErrors(error).breakMinutes.code).toBe('required');
  });
});
