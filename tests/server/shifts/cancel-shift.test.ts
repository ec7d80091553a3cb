import { describe, expect, it } from 'vitest';
import { bookings } from '@/drizzle/schema/bookings';
import { setUpTestServer } from '@/tests/support/test-server';

const server = setUpTestServer();

async function createFilledShift(values = {}) {
  const office = await server.createOffice();
  const candidate = await server.createCandidate();
  return { office, candidate, ...(await server.createBookedShift(office, candidate, values)) };
}

describe('POST /shifts/:id/cancel by the office', () => {
  it('cancels a filled shift and ends its booking', async () => {
    const { office, shift } = await createFilledShift();

    const { body } = await office.api.post(`/shifts/${shift.id}/cancel`).expect(200);

    expect(body).toMatchObject({
      status: 'cancelled',
      cancelReason: 'office',
      booking: { endReason: 'office_cancelled' },
    });
  });

  it('notifies the candidate once when it is sent twice', async () => {
    const { office, candidate, shift } = await createFilledShift();

    await Promise.all([1, 2].map(() => office.api.post(`/shifts/${shift.id}/cancel`).expect(200)));

    expect(await server.listNotifications(candidate)).toMatchObject([{ type: 'shift_cancelled' }]);
  });

  it('notifies the recipient of a pending offer', async () => {
    const office = await server.createOffice();
    const candidate = await server.createCandidate();
    const shift = await server.createShift(office, { offeredToId: candidate.userId });

    await office.api.post(`/shifts/${shift.id}/cancel`);

    expect(await server.listNotifications(candidate)).toMatchObject([
      { type: 'offered_shift_cancelled' },
    ]);
  });

  it('is allowed after the start, until the clock-in', async () => {
    const { office, shift } = await createFilledShift();
    server.clock.set('2027-01-15T10:00:00-05:00');

    const { body } = await office.api.post(`/shifts/${shift.id}/cancel`);

    expect(body.status).toBe('cancelled');
  });

  it('returns 409 after the clock-in', async () => {
    const { office, shift } = await createFilledShift({ status: 'in_progress' });

    const { body } = await office.api.post(`/shifts/${shift.id}/cancel`).expect(409);

    expect(body.error.code).toBe('shift_not_cancellable');
  });

  it('returns 404 to another office', async () => {
    const { shift } = await createFilledShift();
    const otherOffice = await server.createOffice();

    const response = await otherOffice.api.post(`/shifts/${shift.id}/cancel`);

    expect(response.status).toBe(404);
  });
});

describe('POST /shifts/:id/no-show', () => {
  it('returns 409 until 15 min after the start', async () => {
    const { office, shift } = await createFilledShift();
    server.clock.set('2027-01-15T09:14:59-05:00');

    const { body } = await office.api.post(`/shifts/${shift.id}/no-show`).expect(409);

    expect(body.error.code).toBe('no_show_too_early');
  });

  it('cancels the shift from 15 min after the start', async () => {
    const { office, shift } = await createFilledShift();
    server.clock.set('2027-01-15T09:15:00-05:00');

    const { body } = await office.api.post(`/shifts/${shift.id}/no-show`).expect(200);

    expect(body).toMatchObject({ cancelReason: 'no_show', booking: { endReason: 'no_show' } });
  });

  it('notifies the candidate once when it is sent twice', async () => {
    const { office, candidate, shift } = await createFilledShift();
    server.clock.set('2027-01-15T09:15:00-05:00');

    await Promise.all([1, 2].map(() => office.api.post(`/shifts/${shift.id}/no-show`).expect(200)));

    expect(await server.listNotifications(candidate)).toMatchObject([{ type: 'no_show_reported' }]);
  });

  it('returns 409 after the clock-in', async () => {
    const { office, shift } = await createFilledShift({ status: 'in_progress' });
    server.clock.set('2027-01-15T09:30:00-05:00');

    const { body } = await office.api.post(`/shifts/${shift.id}/no-show`).expect(409);

    expect(body.error.code).toBe('no_show_not_reportable');
  });

  it('records a late cancellation when the request to cancel is unanswered', async () => {
    const { office, candidate, shift, booking } = await createFilledShift();
    server.clock.set('2027-01-15T06:00:00-05:00');
    await candidate.api
      .post(`/bookings/${booking.id}/cancellation-request`)
      .send({ reason: 'Fever' })
      .expect(200);
    server.clock.set('2027-01-15T09:15:00-05:00');

    await office.api.post(`/shifts/${shift.id}/no-show`).expect(200);

    expect(await server.db.select().from(bookings)).toMatchObject([
      { endReason: 'late_cancellation' },
    ]);
  });
});
