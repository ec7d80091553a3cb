import { expect, it } from 'vitest';
import { TORONTO } from '@/dev/factories/accounts';
import { insertAvailabilityBlock, insertFavorite } from '@/dev/factories/availability';
import { moveNorth } from '@/dev/factories/coordinates';
import { insertApplication, insertJob } from '@/dev/factories/jobs';
import { setUpTestServer } from '@/tests/support/test-server';

const server = setUpTestServer();

async function applyToOffice(office, candidate) {
  return insertApplication(server.context, await insertJob(server.context, office), candidate);
}

it.each([
  [
    'broadcasts nearby',
    'Maya T.',
    (_office, candidate) => insertAvailabilityBlock(server.context, candidate),
  ],
  [
    'is a favorite',
    'Maya T.',
    (office, candidate) => insertFavorite(server.context, office, candidate),
  ],
  [
    'booked with the office',
    'Maya Tremblay',
    (office, candidate) => server.createBookedShift(office, candidate),
  ],
  ['applied to the office', 'Maya Tremblay', applyToOffice],
])('shows a candidate who %s as %s', async (_description, expectedName, createRelation) => {
  const office = await server.createOffice();
  const candidate = await server.createCandidate();
  await createRelation(office, candidate);

  const { body } = await office.api.get(`/candidates/${candidate.userId}`).expect(200);

  expect(body.name).toBe(expectedName);
});

it('returns 404 for every action on a candidate who only broadcasts beyond 50 km', async () => {
  const office = await server.createOffice();
  const shift = await server.createShift(office);
  const candidate = await server.createCandidate(moveNorth(TORONTO, 51_000));
  const { candidateId } = await insertAvailabilityBlock(server.context, candidate);

  await office.api.get(`/candidates/${candidateId}`).expect(404);
  await office.api.put(`/favorites/${candidateId}`).expect(404);
  await office.api.put(`/blocks/${candidateId}`).expect(404);
  await office.api.post(`/shifts/${shift.id}/offer`).send({ candidateId }).expect(404);
});

it('gives an office no postal code or coordinates of a candidate in any response', async () => {
  const office = await server.createOffice();
  const candidate = await server.createVerifiedCandidate({
    postalCode: 'M6K 3P6',
    lat: 43.7123,
    lng: -79.4567,
  });
  await insertAvailabilityBlock(server.context, candidate, {
    date: '2027-01-15',
    endTime: '18:00',
  });
  await insertFavorite(server.context, office, candidate);
  const { jobId } = await applyToOffice(office, candidate);
  const offeredShift = await server.createShift(office, { offeredToId: candidate.userId });
  const { shift, booking } = await server.createBookedShift(office, candidate, {
    date: '2027-01-13',
  });
  const { entry } = await server.createWorkedShift(
    office,
    candidate,
    { date: '2027-01-08' },
    { inLat: candidate.lat, inLng: candidate.lng },
  );
  const paths = [
    '/availability/search?profession=hygienist&startDate=2027-01-15&endDate=2027-01-15',
    `/candidates/${candidate.userId}`,
    '/favorites',
    '/shifts',
    '/shifts/summary',
    `/shifts/${shift.id}`,
    `/shifts/${offeredShift.id}`,
    `/shifts/${offeredShift.id}/availability`,
    `/jobs/${jobId}/applications`,
    `/conversations/${booking.id}`,
    '/time-entries',
    `/time-entries/${entry.id}`,
    '/time-entries/export?startDate=2027-01-01&endDate=2027-01-31',
  ];

  for (const path of paths) {
    const { text } = await office.api.get(path);

    expect(text, path).toContain('Maya');
    expect(text, path).not.toMatch(/M6K|43\.712|79\.456/);
  }
});
