import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { moveNorth } from '@/dev/factories/coordinates';
import { clockEvents } from '@/drizzle/schema/clock-events';
import { timeEntries } from '@/drizzle/schema/time-entries';
import { createBookingScenario, createTimestamp } from '@/tests/support/booking-scenario';
import { setUpTestServer } from '@/tests/support/test-server';

const server = setUpTestServer();
const START = createTimestamp('09:00');
const END = createTimestamp('17:00');

describe('clock-in', () => {
  it('opens an entry and starts the shift', async () => {
    const { sendLiveEvent, getBooking } = await createBookingScenario(server);

    await sendLiveEvent('clock_in', START).expect(200);

    expect(await getBooking()).toMatchObject({
      shift: { status: 'in_progress' },
      timeEntry: { status: 'open', clockInAt: START, clockOutAt: null, flags: [] },
    });
  });

  it.each([
    ['08:29:59', 409, 'clock_in_too_early'],
    ['08:30:00', 200, undefined],
    ['19:00:00', 200, undefined],
    ['19:00:01', 409, 'clock_in_too_late'],
  ])('at %s returns %i', async (time, expectedStatus, expectedCode) => {
    const { sendLiveEvent } = await createBookingScenario(server);

    const { status, body } = await sendLiveEvent('clock_in', createTimestamp(time));

    expect([status, body.error?.code]).toEqual([expectedStatus, expectedCode]);
  });

  it('either precedes a concurrent office cancellation or is disputed', async () => {
    const { office, shift, sendLiveEvent, getBooking } = await createBookingScenario(server);

    await Promise.all([
      sendLiveEvent('clock_in', START).expect(200),
      office.api.post(`/shifts/${shift.id}/cancel`),
    ]);

    const booking = await getBooking();
    expect([booking.shift.status, booking.timeEntry.status]).toBeOneOf([
      ['in_progress', 'open'],
      ['cancelled', 'disputed'],
    ]);
  });

  it('returns 404 for another candidate’s shift', async () => {
    const { shift } = await createBookingScenario(server);
    const { sendLiveEvent } = await createBookingScenario(server);

    await sendLiveEvent('clock_in', START, { shiftId: shift.id }).expect(404);
  });

  it.each([
    { sentAt: createTimestamp('08:59:59') },
    { sentAt: 'now' },
    { occurredAt: '2027-02-30T09:00:00Z' },
    { lat: 91 },
    { reason: 'a\0b' },
  ])('returns 400 for %j', async (invalidValues) => {
    const { sendLiveEvent } = await createBookingScenario(server);

    await sendLiveEvent('clock_in', START, invalidValues).expect(400);
  });
});

describe('clock-out', () => {
  it('submits the entry and completes the shift', async () => {
    const { sendLiveEvent, getBooking } = await createBookingScenario(server);
    await sendLiveEvent('clock_in', START);

    await sendLiveEvent('clock_out', END).expect(200);

    expect(await getBooking()).toMatchObject({
      shift: { status: 'completed' },
      timeEntry: { status: 'submitted', workedMinutes: 450, pay: '450.00' },
    });
  });

  it('returns 409 without a clock-in', async () => {
    const { sendLiveEvent } = await createBookingScenario(server);

    const { body } = await sendLiveEvent('clock_out', END).expect(409);

    expect(body.error.code).toBe('clock_in_missing');
  });

  it.each([
    ['08:59:59', 'clock_out_too_early'],
    ['21:00:00', undefined],
    ['21:00:01', 'clock_out_too_late'],
  ])('at %s has the error code %s', async (time, expectedCode) => {
    const { sendLiveEvent } = await createBookingScenario(server);
    await sendLiveEvent('clock_in', START);

    const { body } = await sendLiveEvent('clock_out', createTimestamp(time));

    expect(body.error?.code).toBe(expectedCode);
  });
});

describe('flags', () => {
  it.each([
    [30.00269, []],
    [30.0027, ['off_site']],
  ])('at latitude %f are %j for an office at (30, -97)', async (lat, expectedFlags) => {
    const { sendLiveEvent } = await createBookingScenario(server, {}, { lat: 30, lng: -97 });

    const { body } = await sendLiveEvent('clock_in', START, { lat });

    expect(body.flags).toEqual(expectedFlags);
  });

  it('include no_location once for two events without a position', async () => {
    const { sendLiveEvent } = await createBookingScenario(server);
    await sendLiveEvent('clock_in', START, { lat: undefined, lng: undefined });

    const { body } = await sendLiveEvent('clock_out', END, { lat: null, lng: null });

    expect(body).toMatchObject({ flags: ['no_location'], pay: '450.00' });
  });

  it('keep the reason of each off-site event', async () => {
    const { office, sendLiveEvent } = await createBookingScenario(server);
    const position = moveNorth(office, 2000);
    await sendLiveEvent('clock_in', START, { ...position, reason: 'Second location' });

    const { body } = await sendLiveEvent('clock_out', END, { ...position, reason: 'On the bus' });

    expect(body).toMatchObject({ reason: 'Second location', clockOutReason: 'On the bus' });
  });

  it('include offline for an event sent after its window closed', async () => {
    const { sendEvent } = await createBookingScenario(server);
    server.clock.set(createTimestamp('20:00'));

    const { body } = await sendEvent('clock_in', START);

    expect(body).toMatchObject({ clockInAt: START, flags: ['offline'] });
  });

  it('include clock_skew for a shifted event, whose raw time is kept', async () => {
    const { sendEvent } = await createBookingScenario(server);
    const phoneTime = createTimestamp('07:00');
    server.clock.set(START);

    const { body } = await sendEvent('clock_in', phoneTime, { sentAt: phoneTime });

    const [event] = await server.db.select().from(clockEvents);
    expect(body).toMatchObject({ clockInAt: START, flags: ['clock_skew'] });
    expect(event.rawOccurredAt).toEqual(new Date(phoneTime));
  });
});

describe('repeated events', () => {
  it('apply concurrent deliveries of one event once', async () => {
    const { sendLiveEvent, countNotifications } = await createBookingScenario(server);
    await sendLiveEvent('clock_in', START);
    const eventId = randomUUID();

    const responses = await Promise.all(
      Array.from({ length: 20 }, () => sendLiveEvent('clock_out', END, { eventId }).expect(200)),
    );

    expect(new Set(responses.map(({ body }) => body.version))).toEqual(new Set([2]));
    expect(await countNotifications('time_entry_submitted')).toEqual({ candidate: 0, office: 1 });
  });

  it.each([
    ['09:00', '09:20'],
    ['09:20', '09:00'],
  ])('keep the earliest of clock-ins delivered as %s, %s', async (firstTime, secondTime) => {
    const { sendEvent } = await createBookingScenario(server);
    server.clock.set(createTimestamp('10:00'));
    await sendEvent('clock_in', createTimestamp(firstTime));

    await sendEvent('clock_in', createTimestamp(secondTime)).expect(200);

    const entries = await server.db.select().from(timeEntries);
    expect(entries).toMatchObject([{ clockInAt: new Date(START) }]);
  });

  it('return 409 for an eventId of another candidate', async () => {
    const first = await createBookingScenario(server);
    const second = await createBookingScenario(server);
    const eventId = randomUUID();
    await first.sendLiveEvent('clock_in', START, { eventId });

    const { body } = await second.sendLiveEvent('clock_in', START, { eventId }).expect(409);

    expect(body.error.code).toBe('clock_event_id_in_use');
  });
});
