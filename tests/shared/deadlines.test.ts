import { expect, it } from 'vitest';
import {
  getAutoApprovalTime,
  getCancelDeadline,
  getClockInCloseTime,
  getClockInOpenTime,
  getCorrectionDeadline,
} from '@/shared/rules/deadlines';

it('ends cancellation 24 elapsed hours before the start, across a clock change', () => {
  expect(getCancelDeadline('2027-03-14T08:00:00-04:00')).toEqual(
    new Date('2027-03-13T07:00:00-05:00'),
  );
});

it('opens clock-in 30 min before the start', () => {
  expect(getClockInOpenTime('2027-01-15T09:00:00-05:00')).toEqual(
    new Date('2027-01-15T08:30:00-05:00'),
  );
});

it('closes clock-in 2 h after the end', () => {
  expect(getClockInCloseTime('2027-01-15T17:00:00-05:00')).toEqual(
    new Date('2027-01-15T19:00:00-05:00'),
  );
});

it('auto-approves 72 elapsed hours after submission, across a clock change', () => {
  expect(getAutoApprovalTime('2027-03-12T17:00:00-05:00')).toEqual(
    new Date('2027-03-15T18:00:00-04:00'),
  );
});

it('ends corrections 7 days after the end', () => {
  expect(getCorrectionDeadline('2027-01-15T17:00:00-05:00')).toEqual(
    new Date('2027-01-22T17:00:00-05:00'),
  );
});
