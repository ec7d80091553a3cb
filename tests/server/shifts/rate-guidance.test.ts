import { expect, it } from 'vitest';
import { TORONTO } from '@/dev/factories/accounts';
import { moveNorth } from '@/dev/factories/coordinates';
import { setUpTestServer } from '@/tests/support/test-server';

const server = setUpTestServer();

/** Creates one completed shift for each rate, each at an office of its own. */
async function createCompletedShifts(rates, overrides = {}) {
  for (const hourlyRateCents of rates) {
    await server.createShift(await server.createOffice(), {
      date: '2027-01-04',
      status: 'completed',
      hourlyRateCents,
      ...overrides,
    });
  }
}

async function getRateRange() {
  const office = await server.createOffice();
  const { body } = await office.api.get('/shifts/rate-guidance?profession=hygienist').expect(200);
  return body.range;
}

it('returns the middle half of the rates of 5 offices', async () => {
  await createCompletedShifts([4000, 5500, 6000, 6300, 9000]);

  expect(await getRateRange()).toEqual({ low: '55.00', high: '63.00' });
});

it('returns no range for many shifts of one office', async () => {
  const office = await server.createOffice();
  await createCompletedShifts([4000, 5500, 6000, 6300, 9000], { officeId: office.id });

  expect(await getRateRange()).toBeNull();
});

it.each([
  ['is over 50 km away', moveNorth(TORONTO, 50_100)],
  ['is over 90 days old', { date: '2026-10-12' }],
  ['is for another profession', { profession: 'assistant' }],
  ['is paid in another currency', { currency: 'USD' }],
  ['is still open', { status: 'open' }],
])('returns no range when the shift of the fifth office %s', async (_title, overrides) => {
  await createCompletedShifts([4000, 5500, 6000, 6300]);
  await createCompletedShifts([9000], overrides);

  expect(await getRateRange()).toBeNull();
});
