import { describe, expect, it } from 'vitest';
import { getClockInDate, previewWorkedMinutes } from '@/shared/rules/worked-times';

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
