import { beforeEach, expect, it } from 'vitest';
import { insertFavorite } from '@/dev/factories/availability';
import { MINUTE_MS } from '@/shared/rules/time';
import { listItems } from '@/tests/support/requests';
import { setUpTestServer } from '@/tests/support/test-server';

const server = setUpTestServer();
let office;
let candidate;
let favoritePath;

beforeEach(async () => {
  office = await server.createOffice();
  candidate = await server.createCandidate();
  favoritePath = `/favorites/${candidate.userId}`;
  await server.createWorkedShift(office, candidate, { date: '2027-01-04' });
});

it('adds one favorite for concurrent requests', async () => {
  await Promise.all([
    office.api.put(favoritePath).expect(200),
    office.api.put(favoritePath).expect(200),
  ]);

  expect(await listItems(office, '/favorites')).toMatchObject([
    { id: candidate.userId, isFavorite: true },
  ]);
});

it('removes a favorite, and succeeds again for a repeated request', async () => {
  await office.api.put(favoritePath);

  await office.api.delete(favoritePath).expect(200);
  await office.api.delete(favoritePath).expect(200);

  expect(await listItems(office, '/favorites')).toEqual([]);
});

it('includes the latest shift worked at this office', async () => {
  const { shift } = await server.createWorkedShift(office, candidate, { date: '2027-01-06' });
  await server.createWorkedShift(await server.createOffice(), candidate, { date: '2027-01-08' });

  await office.api.put(favoritePath);

  expect(await listItems(office, '/favorites')).toMatchObject([{ lastShift: { id: shift.id } }]);
});

it('lists the latest favorite first', async () => {
  await office.api.put(favoritePath);
  server.clock.advance(MINUTE_MS);
  await insertFavorite(
    server.context,
    office,
    await server.createCandidate({ firstName: 'Priya' }),
  );

  expect(await listItems(office, '/favorites')).toMatchObject([
    { name: 'Priya T.' },
    { name: 'Maya Tremblay' },
  ]);
});

it('does not list another office’s favorites', async () => {
  await office.api.put(favoritePath);

  expect(await listItems(await server.createOffice(), '/favorites')).toEqual([]);
});

it('hides an inactive favorite', async () => {
  await insertFavorite(server.context, office, await server.createCandidate({ isActive: false }));

  expect(await listItems(office, '/favorites')).toEqual([]);
});
