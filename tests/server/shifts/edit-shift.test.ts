import { expect, it } from 'vitest';
import { setUpTestServer } from '@/tests/support/test-server';

const server = setUpTestServer();

/** By default, raises the rate of the factory's shift from 60.00 to 65.00. */
function editShift(office, shift, overrides = {}) {
  return office.api.put(`/shifts/${shift.id}`).send({
    expectedVersion: 1,
    profession: 'hygienist',
    date: '2027-01-15',
    startTime: '09:00',
    endTime: '17:00',
    breakMinutes: 30,
    hourlyRate: '65.00',
    ...overrides,
  });
}

it('changes the terms and increments the version', async () => {
  const office = await server.createOffice();
  const shift = await server.createShift(office);

  const { body } = await editShift(office, shift, { date: '2027-01-18' }).expect(200);

  expect(body).toMatchObject({
    hourlyRate: '65.00',
    startsAt: '2027-01-18T09:00:00-05:00',
    version: 2,
  });
});

it('increments the version once for a repeated edit', async () => {
  const office = await server.createOffice();
  const shift = await server.createShift(office);

  const responses = await Promise.all([editShift(office, shift), editShift(office, shift)]);

  expect(responses.map(({ body }) => body.version)).toEqual([2, 2]);
});

it('returns 409 for an outdated expectedVersion', async () => {
  const office = await server.createOffice();
  const shift = await server.createShift(office, { version: 2 });

  const { body } = await editShift(office, shift).expect(409);

  expect(body.error.code).toBe('shift_edit_conflict');
});

it('returns 409 for a filled shift', async () => {
  const office = await server.createOffice();
  const { shift } = await server.createBookedShift(office, await server.createCandidate());

  const { body } = await editShift(office, shift).expect(409);

  expect(body.error.code).toBe('shift_not_editable');
});

it('returns 409 for a new date of a started shift after a deletion request', async () => {
  const office = await server.createOffice();
  const shift = await server.createShift(office);
  server.clock.set(shift.startsAt);
  await office.api.post('/me/deletion-request');

  const { body } = await editShift(office, shift, { date: '2027-01-18' }).expect(409);

  expect(body.error.code).toBe('deletion_pending');
});

it('returns 404 for the shift of another office', async () => {
  const shift = await server.createShift(await server.createOffice());

  const response = await editShift(await server.createOffice(), shift);

  expect(response.status).toBe(404);
});

it('allows a new rate in the last hour before the start', async () => {
  const office = await server.createOffice();
  const shift = await server.createShift(office);
  server.clock.set('2027-01-15T08:30:00-05:00');

  const response = await editShift(office, shift);

  expect(response.status).toBe(200);
});

it('refuses a new start that is less than 1 h away', async () => {
  const office = await server.createOffice();
  const shift = await server.createShift(office);

  const { body } = await editShift(office, shift, { date: '2027-01-11', startTime: '08:59' });

  expect(body.error.fields.startTime.code).toBe('shift_start_too_soon');
});

it('shortens a private offer when the start moves close', async () => {
  const office = await server.createOffice();
  const { userId } = await server.createCandidate();
  const shift = await server.createShift(office, {
    offeredToId: userId,
    privateUntil: new Date('2027-01-11T12:00:00-05:00'),
  });

  const { body } = await editShift(office, shift, { date: '2027-01-11', startTime: '10:00' });

  expect(body.privateUntil).toBe('2027-01-11T09:00:00-05:00');
});

it('alerts the candidates of a new profession', async () => {
  const office = await server.createOffice();
  const assistant = await server.createCandidate({ profession: 'assistant' });
  const shift = await server.createShift(office);

  await editShift(office, shift, { profession: 'assistant' });
  await server.runTasks();

  expect(await server.listNotifications(assistant)).toMatchObject([{ type: 'match_alert' }]);
});

it('sends no alert for a new rate', async () => {
  const office = await server.createOffice();
  const hygienist = await server.createCandidate();
  const shift = await server.createShift(office);

  await editShift(office, shift).expect(200);
  await server.runTasks();

  expect(await server.listNotifications(hygienist)).toEqual([]);
});
