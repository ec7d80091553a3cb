import { expect, it } from 'vitest';
import { getPostableTimes } from '@/shared/rules/posting-prefill';

function createTimestamp(time: string) {
  return `2027-01-15T${time}:00-05:00`;
}

const block = { startsAt: createTimestamp('08:00'), endsAt: createTimestamp('16:00') };

it('keeps the times of an interval that can be posted whole', () => {
  expect(getPostableTimes(block, new Date(createTimestamp('06:00')))).toEqual({
    date: '2027-01-15',
    startTime: '08:00',
    endTime: '16:00',
  });
});

it('moves a start that is under 1 h away to the next valid quarter hour', () => {
  expect(getPostableTimes(block, new Date(createTimestamp('07:30'))).startTime).toBe('08:45');
});

it('limits the duration to 14 h', () => {
  const longBlock = { ...block, endsAt: createTimestamp('23:30') };

  expect(getPostableTimes(longBlock, new Date(createTimestamp('06:00'))).endTime).toBe('22:00');
});

it('returns no times when under 1 h remains', () => {
  expect(getPostableTimes(block, new Date(createTimestamp('14:00')))).toEqual({});
});
