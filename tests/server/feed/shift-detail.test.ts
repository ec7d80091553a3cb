import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { insertUserBlock } from '@/dev/factories/availability';
import { listIds } from '@/tests/support/requests';
import { setUpTestServer } from '@/tests/support/test-server';

const server = setUpTestServer();
let candidate;
let office;

beforeEach(async () => {
  candidate = await server.createVerifiedCandidate();
  office = await server.createOffice();
});

describe('GET /shifts/:id for a candidate', () => {
  it('lists the other open dates of the posting', async () => {
    const postingId = randomUUID();
    const shift = await server.createShift(office, { postingId });
    const otherShift = await server.createShift(office, { postingId, date: '2027-01-19' });
    await server.createShift(office, { postingId, date: '2027-01-20', status: 'cancelled' });

    const { body } = await candidate.api.get(`/shifts/${shift.id}`).expect(200);

    expect(body.otherDates).toMatchObject([{ id: otherShift.id }]);
  });

  it('returns the booking of the holder', async () => {
    const { shift, booking } = await server.createBookedShift(office, candidate);

    const { body } = await candidate.api.get(`/shifts/${shift.id}`).expect(200);

    expect(body).toMatchObject({ bookingId: booking.id, hasConflict: false });
  });

  it('does not identify another candidate who holds the shift', async () => {
    const { shift } = await server.createBookedShift(office, await server.createCandidate());

    const { body } = await candidate.api.get(`/shifts/${shift.id}`).expect(200);

    expect(body).toMatchObject({ status: 'filled', candidateId: null, bookingId: null });
  });
});

describe.each([
  [
    'a private offer to another candidate',
    async () =>
      server.createShift(office, {
        offeredToId: (await server.createCandidate()).userId,
        privateUntil: new Date('2027-01-11T12:00:00-05:00'),
      }),
  ],
  [
    'a shift of an office that blocked the candidate',
    async () => {
      await insertUserBlock(server.context, office, candidate, 'office');
      return server.createShift(office);
    },
  ],
  [
    'a shift of an inactive office',
    async () => server.createShift(await server.createOffice({ isActive: false })),
  ],
  ['a shift for another profession', () => server.createShift(office, { profession: 'efda' })],
])('%s', (_description, createHiddenShift) => {
  it('returns 404 on every route', async () => {
    const { id, postingId } = await createHiddenShift();

    await candidate.api.get(`/shifts/${id}`).expect(404);
    await candidate.api.put(`/shifts/${id}/skip`).expect(404);
    await candidate.api.delete(`/shifts/${id}/skip`).expect(404);
    await candidate.api.post(`/shifts/${id}/accept`).send({ expectedVersion: 1 }).expect(404);
    await candidate.api
      .post(`/postings/${postingId}/accept`)
      .send({ shifts: [{ id, expectedVersion: 1 }] })
      .expect(404);
  });
});

describe('skipping', () => {
  it('moves the shift from the feed to the skipped list, once when repeated', async () => {
    const shift = await server.createShift(office);

    await candidate.api.put(`/shifts/${shift.id}/skip`).expect(200);
    await candidate.api.put(`/shifts/${shift.id}/skip`).expect(200);

    expect(await listIds(candidate, '/shifts/feed')).toEqual([]);
    expect(await listIds(candidate, '/shifts/skipped')).toEqual([shift.id]);
  });

  it('leaves the shift in the feeds of other candidates', async () => {
    const shift = await server.createShift(office);

    await candidate.api.put(`/shifts/${shift.id}/skip`).expect(200);

    expect(await listIds(await server.createCandidate(), '/shifts/feed')).toEqual([shift.id]);
  });

  it('returns a restored shift to the feed, also when repeated', async () => {
    const shift = await server.createShift(office);
    await candidate.api.put(`/shifts/${shift.id}/skip`).expect(200);

    await candidate.api.delete(`/shifts/${shift.id}/skip`).expect(200);
    await candidate.api.delete(`/shifts/${shift.id}/skip`).expect(200);

    expect(await listIds(candidate, '/shifts/feed')).toEqual([shift.id]);
  });

  it('omits a started shift from the skipped list', async () => {
    const shift = await server.createShift(office);
    await candidate.api.put(`/shifts/${shift.id}/skip`).expect(200);

    server.clock.set(shift.startsAt);

    expect(await listIds(candidate, '/shifts/skipped')).toEqual([]);
  });
});
