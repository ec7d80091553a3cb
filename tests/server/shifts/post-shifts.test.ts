import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { AUSTIN } from '@/dev/factories/accounts';
import { shifts } from '@/drizzle/schema/shifts';
import { listDates } from '@/shared/rules/calendar';
import { DAY_MS } from '@/shared/rules/time';
import { postShift } from '@/tests/support/requests';
import { setUpTestServer } from '@/tests/support/test-server';

const server = setUpTestServer();

describe('POST /shifts', () => {
  it('creates an open shift with its estimated total', async () => {
    const office = await server.createOffice();

    const { body } = await postShift(office, { hourlyRate: '32,05' }).expect(200);

    expect(body.items).toMatchObject([
      {
        status: 'open',
        startsAt: '2027-01-15T09:00:00-05:00',
        hourlyRate: '32.05',
        estimatedTotal: '240.38',
        currency: 'CAD',
        version: 1,
      },
    ]);
  });

  it('uses USD for an office in the US', async () => {
    const office = await server.createOffice(AUSTIN);

    const { body } = await postShift(office);

    expect(body.items[0].currency).toBe('USD');
  });

  it('creates one shift per distinct date, in date order', async () => {
    const office = await server.createOffice();

    const { body } = await postShift(office, { dates: ['2027-01-15', '2027-01-13', '2027-01-15'] });

    expect(body.items.map((shift) => shift.startsAt.slice(0, 10))).toEqual([
      '2027-01-13',
      '2027-01-15',
    ]);
  });

  it('creates nothing when one of the dates is invalid', async () => {
    const office = await server.createOffice();

    await postShift(office, { dates: ['2027-01-15', '2029-01-15'] }).expect(400);

    expect(await server.db.$count(shifts)).toBe(0);
  });

  it('returns 409 for an office that awaits deletion', async () => {
    const office = await server.createOffice({ isActive: false });

    const { body } = await postShift(office).expect(409);

    expect(body.error.code).toBe('deletion_pending');
  });
});

describe('a repeated postingId', () => {
  it('creates the shifts once under concurrent requests', async () => {
    const office = await server.createOffice();
    const postingId = randomUUID();

    await Promise.all(
      Array.from({ length: 8 }, () => postShift(office, { postingId }).expect(200)),
    );

    expect(await server.db.$count(shifts)).toBe(1);
  });

  it('returns the same shift even after its start has passed', async () => {
    const office = await server.createOffice();
    const postingId = randomUUID();
    const first = await postShift(office, { postingId });
    server.clock.advance(5 * DAY_MS);

    const second = await postShift(office, { postingId }).expect(200);

    expect(second.body.items[0].id).toBe(first.body.items[0].id);
  });

  it('returns 404 when it belongs to another office', async () => {
    const { postingId } = await server.createShift(await server.createOffice());
    const otherOffice = await server.createOffice();

    const response = await postShift(otherOffice, { postingId });

    expect(response.status).toBe(404);
  });
});

describe('limits', () => {
  it.each([
    ['a length of 1 h', { startTime: '08:00', endTime: '09:00', breakMinutes: 0 }],
    ['a length of 14 h', { startTime: '08:00', endTime: '22:00', breakMinutes: 0 }],
    ['40 dates', { dates: listDates('2027-01-12', 40) }],
    ['a date one year ahead', { dates: ['2028-01-11'] }],
  ])('allows %s', async (_title, overrides) => {
    const office = await server.createOffice();

    const response = await postShift(office, overrides);

    expect(response.status).toBe(200);
  });

  it.each([
    [
      'a length of 59 min',
      { startTime: '08:00', endTime: '08:59' },
      'endTime',
      'shift_length_out_of_range',
    ],
    [
      'a length of 14 h 1 min',
      { startTime: '08:00', endTime: '22:01' },
      'endTime',
      'shift_length_out_of_range',
    ],
    ['equal times', { endTime: '09:00' }, 'endTime', 'shift_length_out_of_range'],
    ['a break as long as the shift', { breakMinutes: 480 }, 'breakMinutes', 'shift_break_too_long'],
    ['a negative break', { breakMinutes: -1 }, 'breakMinutes', 'too_small'],
    ['a rate of 0', { hourlyRate: '0' }, 'hourlyRate', 'amount_out_of_range'],
    ['no dates', { dates: [] }, 'dates', 'dates_required'],
    ['41 dates', { dates: listDates('2027-01-12', 41) }, 'dates', 'too_many_dates'],
    ['a date over a year ahead', { dates: ['2028-01-12'] }, 'dates', 'shift_date_too_far'],
    ['an impossible date', { dates: ['2027-02-30'] }, 'dates', 'invalid_value'],
    [
      'a time that clocks skip',
      { dates: ['2027-03-14'], startTime: '02:30' },
      'startTime',
      'nonexistent_time',
    ],
    ['a NUL byte', { notes: 'a\0b' }, 'notes', 'invalid_value'],
  ])('refuses %s', async (_title, overrides, field, expectedCode) => {
    const office = await server.createOffice();

    const { body } = await postShift(office, overrides).expect(400);

    expect(body.error.fields[field].code).toBe(expectedCode);
  });

  it('allows an 08:00 shift posted at 07:00:00', async () => {
    const office = await server.createOffice();
    server.clock.set('2027-01-15T07:00:00-05:00');

    const response = await postShift(office, { startTime: '08:00' });

    expect(response.status).toBe(200);
  });

  it('refuses an 08:00 shift posted at 07:00:01, and names the earliest start', async () => {
    const office = await server.createOffice();
    server.clock.set('2027-01-15T07:00:01-05:00');

    const { body } = await postShift(office, { startTime: '08:00' }).expect(400);

    expect(body.error.fields.startTime).toMatchObject({
      code: 'shift_start_too_soon',
      params: { earliestStart: '2027-01-15T08:01:00-05:00' },
    });
  });
});

describe('time zones', () => {
  it.each([
    ['2027-01-31', 450],
    ['2027-03-13', 390],
    ['2027-11-06', 510],
  ])('pays a 22:00 to 06:00 shift on %s for %i min', async (date, expectedMinutes) => {
    const office = await server.createOffice();

    const { body } = await postShift(office, {
      dates: [date],
      startTime: '22:00',
      endTime: '06:00',
    });

    expect(body.items[0].paidMinutes).toBe(expectedMinutes);
  });

  it('puts the cancellation deadline 24 elapsed hours before the start', async () => {
    const office = await server.createOffice();

    const { body } = await postShift(office, { dates: ['2027-03-14'], startTime: '08:00' });

    expect(body.items[0].cancelDeadlineAt).toBe('2027-03-13T07:00:00-05:00');
  });

  it.each([
    ['America/Vancouver', '2027-01-15T15:00:00Z'],
    ['America/Edmonton', '2027-01-15T14:00:00Z'],
  ])('starts Jan 15 08:00 in %s at %s', async (timezone, expectedInstant) => {
    const office = await server.createOffice({ timezone });

    const { body } = await postShift(office, { startTime: '08:00' });

    expect(new Date(body.items[0].startsAt)).toEqual(new Date(expectedInstant));
  });
});

describe('a posting with offeredToId', () => {
  it('abbreviates the name of the candidate', async () => {
    const office = await server.createOffice();
    const candidate = await server.createCandidate();
    await server.createWorkedShift(office, candidate, { date: '2027-01-08' });

    const { body } = await postShift(office, { offeredToId: candidate.userId }).expect(200);

    expect(body.items[0].offeredTo).toEqual({ id: candidate.userId, name: 'Maya T.' });
  });

  it('notifies the candidate once for several dates', async () => {
    const office = await server.createOffice();
    const candidate = await server.createCandidate();
    await server.createWorkedShift(office, candidate, { date: '2027-01-08' });

    await postShift(office, { offeredToId: candidate.userId, dates: listDates('2027-01-13', 3) });

    expect(await server.listNotifications(candidate)).toHaveLength(1);
  });

  it('returns 404 for an unknown candidate', async () => {
    const office = await server.createOffice();

    const response = await postShift(office, { offeredToId: randomUUID() });

    expect(response.status).toBe(404);
  });
});
