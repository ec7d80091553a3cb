import { describe, expect, it } from 'vitest';
import { getCancellationMode } from '@/shared/rules/cancellation';
import { getLocationFlags, isEarlyClockOut, resolveEventTime } from '@/shared/rules/clock';
import { MINUTE_MS, addMilliseconds } from '@/shared/rules/time';

const now = new Date('2027-01-15T14:00:00Z');
const LIMIT_MS = 5 * MINUTE_MS;

describe('getLocationFlags', () => {
  it.each([
    [0, []],
    [300, []],
    [300.01, ['off_site']],
    [undefined, ['no_location']],
  ])('maps a distance of %s m to %j', (distanceMeters, expectedFlags) => {
    expect(getLocationFlags(distanceMeters)).toEqual(expectedFlags);
  });
});

describe('isEarlyClockOut', () => {
  it.each([
    [420, 60, false],
    [420, 61, true],
    [5, 55, false],
    [4, 56, true],
  ])(
    'with %i minutes elapsed and %i remaining is %s',
    (elapsedMinutes, remainingMinutes, expected) => {
      const clockInAt = addMilliseconds(now, -elapsedMinutes * MINUTE_MS);
      const endsAt = addMilliseconds(now, remainingMinutes * MINUTE_MS);

      expect(isEarlyClockOut(clockInAt, endsAt, now)).toBe(expected);
    },
  );
});

describe('resolveEventTime', () => {
  it.each([
    [LIMIT_MS, []],
    [LIMIT_MS + 1, ['offline']],
  ])('maps a send delay of %i ms to %j', (delayMs, expectedFlags) => {
    const occurredAt = addMilliseconds(now, -delayMs);

    const result = resolveEventTime({ occurredAt, sentAt: now }, now);

    expect(result).toEqual({ occurredAt, flags: expectedFlags });
  });

  it.each([LIMIT_MS, -LIMIT_MS])('keeps the time at a skew of %i ms', (skewMs) => {
    const phoneTime = addMilliseconds(now, skewMs);

    const result = resolveEventTime({ occurredAt: phoneTime, sentAt: phoneTime }, now);

    expect(result).toEqual({ occurredAt: phoneTime, flags: [] });
  });

  it.each([LIMIT_MS + 1, -LIMIT_MS - 1])('shifts the time at a skew of %i ms', (skewMs) => {
    const phoneTime = addMilliseconds(now, skewMs);

    const result = resolveEventTime({ occurredAt: phoneTime, sentAt: phoneTime }, now);

    expect(result).toEqual({ occurredAt: now, flags: ['clock_skew'] });
  });
});

describe('getCancellationMode', () => {
  it.each([
    ['2027-03-13T07:00:00-05:00', 'direct'],
    ['2027-03-13T07:00:01-05:00', 'request'],
    ['2027-03-14T07:59:59-04:00', 'request'],
    ['2027-03-14T08:00:00-04:00', 'closed'],
  ])('maps %s to %s for a shift on Mar 14 at 08:00', (time, expectedMode) => {
    expect(getCancellationMode('2027-03-14T08:00:00-04:00', new Date(time))).toBe(expectedMode);
  });
});
