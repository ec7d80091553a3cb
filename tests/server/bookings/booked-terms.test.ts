import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createTimestamp } from '@/tests/support/booking-scenario';
import { listItems } from '@/tests/support/requests';
import { setUpTestServer } from '@/tests/support/test-server';

const server = setUpTestServer();

const ACCEPTED_TIMES = { startsAt: createTimestamp('09:00'), endsAt: createTimestamp('17:00') };

/** Accepts and cancels a Jan 15 shift at 60.00, whose office then changes every term. */
async function createBookingOfEditedShift() {
  const office = await server.createOffice();
  const candidate = await server.createVerifiedCandidate();
  const shift = await server.createShift(office, { date: '2027-01-15', notes: 'Side door' });
  const path = `/shifts/${shift.id}`;
  const { body } = await candidate.api
    .post(`${path}/accept`)
    .send({ expectedVersion: 1 })
    .expect(200);
  await candidate.api.post(`${path}/cancel`).expect(200);
  await office.api
    .put(path)
    .send({
      expectedVersion: 1,
      profession: 'assistant',
      date: '2027-01-20',
      startTime: '10:00',
      endTime: '14:00',
      breakMinutes: 0,
      hourlyRate: '30.00',
      notes: 'Front door',
    })
    .expect(200);
  return { office, candidate, shift, bookingId: body.bookingId };
}

function enterMissedHours({ candidate, bookingId }) {
  server.clock.set(createTimestamp('18:00'));
  return candidate.api
    .post(`/bookings/${bookingId}/correction`)
    .send({ startTime: '09:00', endTime: '17:00', breakMinutes: 30, reason: 'I came after all' })
    .expect(200);
}

it('lists a cancelled booking with its accepted terms', async () => {
  const { candidate } = await createBookingOfEditedShift();

  const { body } = await candidate.api.get('/bookings').query({ period: 'past' });

  expect(body.items[0].shift).toMatchObject({
    ...ACCEPTED_TIMES,
    profession: 'hygienist',
    breakMinutes: 30,
    hourlyRate: '60.00',
    notes: 'Side door',
  });
});

it('keeps the accepted times in the conversation', async () => {
  const { candidate, bookingId } = await createBookingOfEditedShift();

  const { body } = await candidate.api.get(`/conversations/${bookingId}`);

  expect(body).toMatchObject(ACCEPTED_TIMES);
});

it('pays the hours of a cancelled booking at the accepted rate', async () => {
  const scenario = await createBookingOfEditedShift();

  await enterMissedHours(scenario);

  expect((await scenario.office.api.get('/time-entries')).body.items).toMatchObject([
    { hourlyRate: '60.00', pay: '450.00', shift: ACCEPTED_TIMES },
  ]);
});

it('exports the accepted date and rate', async () => {
  const scenario = await createBookingOfEditedShift();
  await enterMissedHours(scenario);

  const { text } = await scenario.office.api
    .get('/time-entries/export')
    .query({ startDate: '2027-01-15', endDate: '2027-01-15' });

  expect(text).toMatch(/2027-01-15,.*,60\.00,450\.00,/);
});

it('auto-closes an entry 4 h after the accepted end', async () => {
  const { office, candidate, shift } = await createBookingOfEditedShift();
  const sentAt = ACCEPTED_TIMES.startsAt;
  server.clock.set(sentAt);
  await candidate.api
    .post('/time-entries')
    .send({
      eventId: randomUUID(),
      shiftId: shift.id,
      type: 'clock_in',
      occurredAt: sentAt,
      sentAt,
    })
    .expect(200);

  server.clock.set(createTimestamp('21:00'));
  await server.runTasks();

  expect(await listItems(office, '/time-entries')).toMatchObject([
    { clockOutAt: ACCEPTED_TIMES.endsAt },
  ]);
});
