import { describe, expect, it } from 'vitest';
import { listWeeklyDates, subtractIntervals } from '@/shared/rules/availability';

function createInterval(startTime, endTime) {
  return { startsAt: `2027-01-15T${startTime}:00-05:00`, endsAt: `2027-01-15T${endTime}:00-05:00` };
}

describe('listWeeklyDates', () => {
  it('includes the 60th day after today', () => {
    expect(listWeeklyDates('2027-03-02', '2027-01-15')).toEqual([
      '2027-03-02',
      '2027-03-09',
      '2027-03-16',
    ]);
  });

  it('is empty for a first date after the 60th day', () => {
    expect(listWeeklyDates('2027-06-01', '2027-01-15')).toEqual([]);
  });
});

describe('subtractIntervals', () => {
  const block = createInterval('08:00', '18:00');

  it('splits an interval around unordered exclusions', () => {
    const exclusions = [createInterval('14:00', '19:00'), createInterval('09:00', '12:00')];

    expect(subtractIntervals(block, exclusions)).toEqual([
      createInterval('08:00', '09:00'),
      createInterval('12:00', '14:00'),
    ]);
  });

  it('keeps an interval that is adjacent to the exclusion', () => {
    expect(subtractIntervals(block, [createInterval('18:00', '20:00')])).toEqual([block]);
  });

  it('returns nothing when the exclusion contains the interval', () => {
    expect(subtractIntervals(block, [createInterval('07:00', '18:00')])).toEqual([]);
  });
});
