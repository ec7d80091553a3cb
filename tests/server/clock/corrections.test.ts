import { expect, it } from 'vitest';
import { timeEntries } from '@/drizzle/schema/time-entries';
import { markShiftCancelled } from '@/server/shifts/transitions';
import { createBookingScenario, createTimestamp } from '@/tests/support/booking-scenario';
import { setUpTestServer } from '@/tests/support/test-server';

const server = setUpTestServer();
const START = createTimestamp('09:00');
const END = createTimestamp('17:00');
const NEXT_DAY = createTimestamp('08:00', 16);

function postCorrection({ candidate, booking }, values = {}) {
  return candidate.api.post(`/bookings/${booking.id}/correction`).send({
    startTime: '09:00',
    endTime: '17:30',
    breakMinutes: 30,
    reason: 'Stayed for the last patient',
    ...values,
  });
}

async function createWorkedScenario() {
  const scenario = await createBookingScenario(server);
  await scenario.sendLiveEvent('clock_in', START);
  await scenario.sendLiveEvent('clock_out', END);
  server.clock.set(NEXT_DAY);
  return scenario;
}

it('flags the entry as edited and restarts the 72 hours', async () => {
  const scenario = await createWorkedScenario();

  const { body } = await postCorrection(scenario).expect(200);

  expect(body).toMatchObject({
    status: 'submitted',
    workedMinutes: 480,
    flags: ['edited'],
    editReason: 'Stayed for the last patient',
    autoApprovesAt: createTimestamp('08:00', 19),
  });
});

it('keeps the clocked values through two corrections', async () => {
  const scenario = await createWorkedScenario();
  await postCorrection(scenario);

  const { body } = await postCorrection(scenario, { breakMinutes: 0 });

  expect(body.original).toEqual({ clockInAt: START, clockOutAt: END, breakMinutes: 30 });
});

it('applies a repeated correction once', async () => {
  const scenario = await createWorkedScenario();

  const responses = await Promise.all([postCorrection(scenario), postCorrection(scenario)]);

  expect(responses.map(({ body }) => body.version)).toEqual([3, 3]);
});

it('returns 409 when nothing changes', async () => {
  const scenario = await createWorkedScenario();

  const { body } = await postCorrection(scenario, { endTime: '17:00' }).expect(409);

  expect(body.error.code).toBe('correction_unchanged');
});

it.each([
  ['17:00:00', 200],
  ['17:00:01', 409],
])('7 days after the shift at %s returns %i', async (time, expectedStatus) => {
  const scenario = await createWorkedScenario();
  server.clock.set(createTimestamp(time, 22));

  await postCorrection(scenario).expect(expectedStatus);
});

it.each([
  [{ endTime: '18:01' }, 'endTime', 'correction_in_future'],
  [{ endTime: '05:00' }, 'endTime', 'correction_too_long'],
  [{ breakMinutes: 510 }, 'breakMinutes', 'correction_without_work'],
  [{ reason: ' ' }, 'reason', 'required'],
])('reports %j on the field %s', async (values, field, expectedCode) => {
  const scenario = await createWorkedScenario();
  server.clock.set(createTimestamp('18:00'));

  const { body } = await postCorrection(scenario, values).expect(400);

  expect(body.error.fields[field].code).toBe(expectedCode);
});

it.each([
  ['08:00:00', 'correction_too_early'],
  ['16:59:59', 'correction_too_early'],
  ['17:00:00', undefined],
])('missed hours entered at %s on the day have the error code %s', async (time, expectedCode) => {
  const scenario = await createBookingScenario(server);
  server.clock.set(createTimestamp(time));

  const { body } = await postCorrection(scenario, { startTime: '02:00', endTime: '07:00' });

  expect(body.error?.code).toBe(expectedCode);
});

it('reverses no_clock_in for missed hours', async () => {
  const scenario = await createBookingScenario(server);
  await scenario.runTasksAt(NEXT_DAY);

  await postCorrection(scenario).expect(200);

  expect(await scenario.getBooking()).toMatchObject({
    endReason: null,
    shift: { status: 'completed' },
    timeEntry: { status: 'submitted', flags: ['edited'], original: null },
  });
});

it('disputes missed hours after a no-show', async () => {
  const scenario = await createBookingScenario(server);
  server.clock.set(NEXT_DAY);
  await server.db.transaction((tx) =>
    markShiftCancelled(tx, scenario.shift.id, 'no_show', server.clock.now()),
  );

  await postCorrection(scenario).expect(200);

  expect(await scenario.getBooking()).toMatchObject({
    endReason: 'no_show',
    timeEntry: { status: 'disputed', disputeCause: 'booking_ended' },
  });
});

it('disputes an approved entry', async () => {
  const scenario = await createWorkedScenario();
  await server.db.update(timeEntries).set({ status: 'approved' });

  const { body } = await postCorrection(scenario).expect(200);

  expect(body).toMatchObject({ status: 'disputed', disputeCause: 'changed_after_approval' });
});

it('returns 409 for a resolved entry', async () => {
  const scenario = await createWorkedScenario();
  await server.db.update(timeEntries).set({ status: 'resolved' });

  const { body } = await postCorrection(scenario).expect(409);

  expect(body.error.code).toBe('correction_after_resolution');
});

it('keeps a corrected clock-out when the queued event arrives afterwards', async () => {
  const scenario = await createBookingScenario(server);
  await scenario.sendLiveEvent('clock_in', START);
  await scenario.runTasksAt(NEXT_DAY);
  await postCorrection(scenario);

  const { body } = await scenario.sendEvent('clock_out', createTimestamp('17:10')).expect(200);

  expect(body).toMatchObject({ clockOutAt: createTimestamp('17:30'), flags: ['edited'] });
});

it('returns 404 for another candidate’s booking', async () => {
  const { booking } = await createWorkedScenario();

  await postCorrection({ booking, candidate: await server.createCandidate() }).expect(404);
});
