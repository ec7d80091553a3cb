import { beforeEach, describe, expect, it } from 'vitest';
import { insertAvailabilityBlock } from '@/dev/factories/availability';
import { HOUR_MS } from '@/shared/rules/time';
import { acceptShift, postShift } from '@/tests/support/requests';
import { setUpTestServer } from '@/tests/support/test-server';

const server = setUpTestServer();
let office;
let candidate;
let otherCandidate;

beforeEach(async () => {
  office = await server.createOffice();
  candidate = await server.createVerifiedCandidate();
  otherCandidate = await server.createVerifiedCandidate();
  await insertAvailabilityBlock(server.context, candidate);
});

async function postPrivateShift(values = {}) {
  const offer = { dates: ['2027-01-12'], offeredToId: candidate.userId, ...values };
  const { body } = await postShift(office, offer).expect(200);
  return body.items[0];
}

it.each([
  ['2027-01-12', '2027-01-11T12:00:00-05:00'],
  ['2027-01-11', '2027-01-11T09:30:00-05:00'],
])('keeps a shift on %s at 11:00 private until %s', async (date, expectedDeadline) => {
  const shift = await postPrivateShift({ dates: [date], startTime: '11:00' });

  expect(shift.privateUntil).toBe(expectedDeadline);
});

describe('before the deadline, another candidate', () => {
  let shift;

  beforeEach(async () => {
    shift = await postPrivateShift();
    server.clock.advance(4 * HOUR_MS - 1);
    await server.runTasks();
  });

  it('has no feed entry', async () => {
    const { body } = await otherCandidate.api.get('/shifts/feed');

    expect(body.items).toEqual([]);
  });

  it('receives 404 by id', async () => {
    await otherCandidate.api.get(`/shifts/${shift.id}`).expect(404);
    await otherCandidate.api.put(`/shifts/${shift.id}/skip`).expect(404);
    await acceptShift(otherCandidate, shift).expect(404);
  });

  it('is not alerted', async () => {
    expect(await server.listNotifications(otherCandidate)).toEqual([]);
  });
});

it.each([
  ['the deadline', () => server.clock.advance(4 * HOUR_MS)],
  ['a decline', ({ id }) => candidate.api.post(`/shifts/${id}/decline`)],
  ['a withdrawal', ({ id }) => office.api.delete(`/shifts/${id}/offer`)],
  ['a block', () => candidate.api.put(`/blocks/${office.id}`)],
])('alerts other candidates once after %s', async (_description, endPrivateOffer) => {
  const shift = await postPrivateShift();

  await endPrivateOffer(shift);
  await server.runTasks();
  await server.runTasks();

  expect(await server.listNotifications(otherCandidate)).toMatchObject([{ type: 'match_alert' }]);
});

it('sends no match alert to the candidate who declined', async () => {
  const shift = await postPrivateShift();

  await candidate.api.post(`/shifts/${shift.id}/decline`);
  await server.runTasks();

  expect(await server.listNotifications(candidate)).toMatchObject([{ type: 'offer_received' }]);
});

it('keeps the candidate’s offer after the deadline', async () => {
  const shift = await postPrivateShift();
  server.clock.advance(4 * HOUR_MS);

  await server.runTasks();

  const { body } = await office.api.get(`/shifts/${shift.id}`);
  expect(body).toMatchObject({ offeredToId: candidate.userId, privateUntil: null });
});

it('keeps an accepted offer private after the deadline', async () => {
  const shift = await postPrivateShift();
  await acceptShift(candidate, shift).expect(200);
  server.clock.advance(4 * HOUR_MS);

  await server.runTasks();

  await otherCandidate.api.get(`/shifts/${shift.id}`).expect(404);
});
