import { expect, it } from 'vitest';
import { listDates } from '@/shared/rules/calendar';
import { createBookingScenario, createTimestamp } from '@/tests/support/booking-scenario';
import { listIds } from '@/tests/support/requests';
import { setUpTestServer } from '@/tests/support/test-server';

const server = setUpTestServer();

it('lists running and upcoming bookings as current, soonest first', async () => {
  const { office, candidate, booking, sendLiveEvent } = await createBookingScenario(server);
  const later = await server.createBookedShift(office, candidate, { date: '2027-01-20' });
  await server.createWorkedShift(office, candidate, { date: '2027-01-05' });
  await sendLiveEvent('clock_in', createTimestamp('09:00'));

  const bookingIds = await listIds(candidate, '/bookings', { period: 'current' });

  expect(bookingIds).toEqual([booking.id, later.booking.id]);
});

it('lists cancelled and worked bookings as past, latest first', async () => {
  const { office, candidate, shift, booking } = await createBookingScenario(server);
  const worked = await server.createWorkedShift(office, candidate, { date: '2027-01-05' });
  await server.createBookedShift(office, candidate, { date: '2027-01-20' });
  await candidate.api.post(`/shifts/${shift.id}/cancel`).expect(200);

  const bookingIds = await listIds(candidate, '/bookings', { period: 'past' });

  expect(bookingIds).toEqual([booking.id, worked.booking.id]);
});

it('continues after the cursor', async () => {
  const { office, candidate } = await createBookingScenario(server);
  for (const date of listDates('2027-02-01', 20)) {
    await server.createBookedShift(office, candidate, { date });
  }
  const { body: firstPage } = await candidate.api.get('/bookings');

  const { body } = await candidate.api.get('/bookings').query({ cursor: firstPage.nextCursor });

  expect(body).toMatchObject({
    items: [{ shift: { startsAt: '2027-02-20T09:00:00-05:00' } }],
    nextCursor: null,
  });
});

it('omits other candidates’ bookings', async () => {
  await createBookingScenario(server);

  const bookingIds = await listIds(await server.createCandidate(), '/bookings', {
    period: 'current',
  });

  expect(bookingIds).toEqual([]);
});

it('returns 404 for another candidate’s booking', async () => {
  const { booking } = await createBookingScenario(server);
  const otherCandidate = await server.createCandidate();

  await otherCandidate.api.get(`/bookings/${booking.id}`).expect(404);
});
