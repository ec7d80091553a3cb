import { describe, expect, it } from 'vitest';
import { shifts } from '@/drizzle/schema/shifts';
import { supportTickets } from '@/drizzle/schema/support';
import { createBookingScenario, createTimestamp } from '@/tests/support/booking-scenario';
import { acceptShift } from '@/tests/support/requests';
import { setUpTestServer } from '@/tests/support/test-server';

const server = setUpTestServer();
const START = createTimestamp('09:00');

function postCancellation({ candidate, shift }) {
  return candidate.api.post(`/shifts/${shift.id}/cancel`);
}

function postCancellationRequest({ candidate, booking }, sentAt = createTimestamp('06:00')) {
  server.clock.set(sentAt);
  return candidate.api
    .post(`/bookings/${booking.id}/cancellation-request`)
    .send({ reason: 'I have a fever' });
}

describe('POST /shifts/:id/cancel as the candidate', () => {
  it('reopens the shift for new alerts at the deadline', async () => {
    const scenario = await createBookingScenario(server);
    server.clock.set(createTimestamp('09:00', 14));

    await postCancellation(scenario).expect(200);

    expect(await server.db.select().from(shifts)).toMatchObject([
      { status: 'open', candidateId: null, alertedAt: null },
    ]);
  });

  it('returns 409 one second after the deadline', async () => {
    const scenario = await createBookingScenario(server);
    server.clock.set(createTimestamp('09:00:01', 14));

    const { body } = await postCancellation(scenario).expect(409);

    expect(body.error.code).toBe('cancel_deadline_passed');
  });

  it('notifies the office once for two concurrent requests', async () => {
    const scenario = await createBookingScenario(server);

    await Promise.all([1, 2].map(() => postCancellation(scenario).expect(200)));

    const counts = await scenario.countNotifications('booking_cancelled');
    expect(counts).toEqual({ candidate: 0, office: 1 });
  });

  it('leaves the next candidate’s booking when it is repeated', async () => {
    const scenario = await createBookingScenario(server);
    const nextCandidate = await server.createVerifiedCandidate();
    await postCancellation(scenario);
    await acceptShift(nextCandidate, scenario.shift).expect(200);

    await postCancellation(scenario).expect(200);

    expect(await server.db.select().from(shifts)).toMatchObject([
      { status: 'filled', candidateId: nextCandidate.userId },
    ]);
  });

  it('returns 404 to a candidate without a booking', async () => {
    const { shift } = await createBookingScenario(server);

    await postCancellation({ shift, candidate: await server.createCandidate() }).expect(404);
  });
});

describe('POST /bookings/:id/cancellation-request', () => {
  it('opens a ticket and keeps the booking', async () => {
    const scenario = await createBookingScenario(server);

    const { body } = await postCancellationRequest(scenario).expect(200);

    expect(body).toMatchObject({ endReason: null, cancellationTicket: { status: 'open' } });
  });

  it('opens one ticket and warns the office once for two concurrent requests', async () => {
    const scenario = await createBookingScenario(server);

    await Promise.all([1, 2].map(() => postCancellationRequest(scenario).expect(200)));

    const counts = await scenario.countNotifications('late_cancellation_requested');
    expect(counts).toEqual({ candidate: 0, office: 1 });
    expect(await server.db.$count(supportTickets)).toBe(1);
  });

  it.each([
    [createTimestamp('09:00', 14), 'cancel_deadline_not_passed'],
    [START, 'booking_started'],
  ])('at %s returns %s', async (sentAt, expectedCode) => {
    const scenario = await createBookingScenario(server);

    const { body } = await postCancellationRequest(scenario, sentAt).expect(409);

    expect(body.error.code).toBe(expectedCode);
  });

  it('ends the booking as a late cancellation when unanswered at the start', async () => {
    const scenario = await createBookingScenario(server);
    await postCancellationRequest(scenario);

    await scenario.runTasksAt(START);

    expect(await scenario.getBooking()).toMatchObject({
      endReason: 'late_cancellation',
      shift: { status: 'cancelled' },
      cancellationTicket: { status: 'expired' },
    });
  });

  it('notifies both sides when unanswered at the start', async () => {
    const scenario = await createBookingScenario(server);
    await postCancellationRequest(scenario);

    await scenario.runTasksAt(START);

    const counts = await scenario.countNotifications('booking_released');
    expect(counts).toEqual({ candidate: 1, office: 1 });
  });

  it('expires when the candidate clocks in', async () => {
    const scenario = await createBookingScenario(server);
    await postCancellationRequest(scenario);
    await scenario.sendLiveEvent('clock_in', createTimestamp('08:55'));

    await scenario.runTasksAt(START);

    expect(await scenario.getBooking()).toMatchObject({
      endReason: null,
      cancellationTicket: { status: 'expired' },
    });
  });

  it('keeps the booking at the start after a decline', async () => {
    const scenario = await createBookingScenario(server);
    await postCancellationRequest(scenario);
    await server.db.update(supportTickets).set({ status: 'declined' });
    await postCancellationRequest(scenario);

    await scenario.runTasksAt(START);

    expect((await scenario.getBooking()).endReason).toBeNull();
  });
});
