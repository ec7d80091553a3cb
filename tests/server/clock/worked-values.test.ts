import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { createBookingScenario, createTimestamp } from '@/tests/support/booking-scenario';
import { setUpTestServer } from '@/tests/support/test-server';

const server = setUpTestServer();

/** Sets the zone of new database sessions, and closes the pool's existing sessions. */
async function setDatabaseTimeZone(timezone: string) {
  const pool = server.db.$client;
  const { rows } = await pool.query('SELECT current_database() AS name');
  await pool.query(`ALTER DATABASE ${rows[0].name} SET timezone TO '${timezone}'`);
  const clients = await Promise.all(Array.from({ length: pool.totalCount }, () => pool.connect()));
  for (const client of clients) client.release(true);
  expect((await pool.query('SHOW timezone')).rows).toEqual([{ TimeZone: timezone }]);
}

/** Clocks in and out at the scheduled times, and returns the entry. */
async function workScheduledShift(shiftValues) {
  server.clock.set(shiftValues.date);
  const { shift, sendLiveEvent } = await createBookingScenario(server, shiftValues);
  await sendLiveEvent('clock_in', shift.startsAt).expect(200);
  return (await sendLiveEvent('clock_out', shift.endsAt).expect(200)).body;
}

describe.each([
  ['UTC', 'UTC'],
  ['Pacific/Kiritimati', 'America/St_Johns'],
])('with the process in %s and the database in %s', (processTimeZone, databaseTimeZone) => {
  beforeAll(async () => {
    vi.stubEnv('TZ', processTimeZone);
    expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(processTimeZone);
    await setDatabaseTimeZone(databaseTimeZone);
  });
  afterAll(() => void vi.unstubAllEnvs());

  it('pays 240.38 for 450 minutes at 32.05', async () => {
    const entry = await workScheduledShift({ date: '2027-01-15', hourlyRateCents: 3205 });

    expect(entry.pay).toBe('240.38');
  });

  it.each([
    ['09:00:00', '17:05:00', 455, '455.00'],
    ['09:00:59', '17:00:01', 450, '450.00'],
  ])('counts %s to %s as %i minutes', async (inTime, outTime, workedMinutes, pay) => {
    const { sendLiveEvent } = await createBookingScenario(server);
    await sendLiveEvent('clock_in', createTimestamp(inTime));

    const { body } = await sendLiveEvent('clock_out', createTimestamp(outTime));

    expect(body).toMatchObject({ workedMinutes, pay });
  });

  it.each([
    ['2027-01-31', 450],
    ['2027-03-13', 390],
    ['2027-11-06', 510],
  ])('counts 22:00 to 06:00 from %s as %i minutes', async (date, expectedMinutes) => {
    const entry = await workScheduledShift({ date, startTime: '22:00', endTime: '06:00' });

    expect(entry.workedMinutes).toBe(expectedMinutes);
  });

  it('schedules auto-approval of a Mar 12 17:00 submission for Mar 15 18:00', async () => {
    const entry = await workScheduledShift({ date: '2027-03-12' });

    expect(entry.autoApprovesAt).toBe('2027-03-15T18:00:00-04:00');
  });

  it('sets the cancellation deadline of Mar 14 08:00 to Mar 13 07:00', async () => {
    const shiftValues = { date: '2027-03-14', startTime: '08:00' };
    const { getBooking } = await createBookingScenario(server, shiftValues);

    const { shift } = await getBooking();

    expect(shift.cancelDeadlineAt).toBe('2027-03-13T07:00:00-05:00');
  });

  it.each([
    ['09:07', 443],
    ['18:00', 0],
  ])('auto-closes a clock-in of %s at 21:00 with %i minutes', async (inTime, workedMinutes) => {
    const { sendLiveEvent, runTasksAt, getBooking } = await createBookingScenario(server);
    await sendLiveEvent('clock_in', createTimestamp(inTime));

    await runTasksAt(createTimestamp('21:00'));

    expect(await getBooking()).toMatchObject({
      shift: { status: 'completed' },
      timeEntry: {
        status: 'submitted',
        clockOutAt: createTimestamp('17:00'),
        workedMinutes,
        flags: ['auto'],
      },
    });
  });

  it('replaces an automatic clock-out with a queued 17:40, for 483 minutes', async () => {
    const { sendLiveEvent, sendEvent, runTasksAt } = await createBookingScenario(server);
    await sendLiveEvent('clock_in', createTimestamp('09:07'));
    await runTasksAt(createTimestamp('21:00'));
    server.clock.set(createTimestamp('08:00', 16));

    const { body } = await sendEvent('clock_out', createTimestamp('17:40'));

    expect(body).toMatchObject({
      workedMinutes: 483,
      flags: ['offline'],
      autoApprovesAt: createTimestamp('08:00', 19),
    });
  });

  it('resolves corrected times in the office’s zone', async () => {
    const officeValues = { timezone: 'America/Vancouver' };
    const { candidate, booking } = await createBookingScenario(server, {}, officeValues);
    server.clock.set(createTimestamp('08:00', 16));

    const { body } = await candidate.api
      .post(`/bookings/${booking.id}/correction`)
      .send({ startTime: '08:00', endTime: '16:00', breakMinutes: 0, reason: 'Phone died' });

    expect(new Date(body.clockInAt)).toEqual(new Date('2027-01-15T15:00:00Z'));
  });
});
