import { beforeEach, describe, expect, it } from 'vitest';
import { TORONTO } from '@/dev/factories/accounts';
import { insertAvailabilityBlock, insertFavorite } from '@/dev/factories/availability';
import { moveNorth } from '@/dev/factories/coordinates';
import { countAvailableCandidates } from '@/server/availability/count-available-candidates';
import { listDates } from '@/shared/rules/calendar';
import { setUpTestServer } from '@/tests/support/test-server';

const server = setUpTestServer();
const date = '2027-01-12';
let office;

beforeEach(async () => {
  office = await server.createOffice();
});

async function createAvailableCandidate(candidateValues = {}, blockValues = {}) {
  const candidate = await server.createCandidate(candidateValues);
  await insertAvailabilityBlock(server.context, candidate, blockValues);
  return candidate;
}

function getSearch(query = {}) {
  return office.api
    .get('/availability/search')
    .query({ profession: 'hygienist', startDate: date, endDate: date, ...query });
}

async function searchBlocks(query = {}) {
  return (await getSearch(query).expect(200)).body.items;
}

describe('GET /availability/search', () => {
  it('shows a first name, an initial and a rounded distance', async () => {
    await createAvailableCandidate(moveNorth(TORONTO, 49_990), { note: 'Downtown preferred' });

    expect(await searchBlocks()).toMatchObject([
      {
        startsAt: '2027-01-12T08:00:00-05:00',
        endsAt: '2027-01-12T16:00:00-05:00',
        note: 'Downtown preferred',
        candidate: {
          name: 'Maya T.',
          approximateDistance: 50,
          isVerified: false,
          reliability: { isNew: true },
        },
      },
    ]);
  });

  it('marks a candidate with a verified license and CPR', async () => {
    await insertAvailabilityBlock(server.context, await server.createVerifiedCandidate());

    expect(await searchBlocks()).toMatchObject([{ candidate: { isVerified: true } }]);
  });

  it.each([
    ['beyond 50 km', moveNorth(TORONTO, 50_010), {}],
    ['in a corner of the bounding box', { lat: TORONTO.lat + 0.4, lng: TORONTO.lng + 0.55 }, {}],
    ['of another profession', { profession: 'assistant' }, {}],
    ['of an inactive candidate', { isActive: false }, {}],
    ['that is not broadcast', {}, { broadcast: false }],
    ['on another date', {}, { date: '2027-01-13' }],
  ])('omits a block %s', async (_description, candidateValues, blockValues) => {
    await createAvailableCandidate(candidateValues, blockValues);

    expect(await searchBlocks()).toEqual([]);
  });

  it('omits a block that has ended', async () => {
    await createAvailableCandidate();
    server.clock.set('2027-01-12T16:00:00-05:00');

    expect(await searchBlocks()).toEqual([]);
  });

  it('finds a block that starts on the previous date', async () => {
    await createAvailableCandidate(
      {},
      { date: '2027-01-11', startTime: '00:30', endTime: '00:15' },
    );

    expect(await searchBlocks()).toHaveLength(1);
  });

  it('removes booked time from a block', async () => {
    const candidate = await createAvailableCandidate();
    await server.createBookedShift(await server.createOffice(), candidate, {
      date,
      startTime: '10:00',
      endTime: '12:00',
    });

    const [block] = await searchBlocks();

    const morning = { startsAt: `${date}T08:00:00-05:00`, endsAt: `${date}T10:00:00-05:00` };
    const afternoon = { startsAt: `${date}T12:00:00-05:00`, endsAt: `${date}T16:00:00-05:00` };
    expect(block).toMatchObject({ ...afternoon, freeIntervals: [morning, afternoon] });
  });

  it('omits a block that two bookings cover', async () => {
    const candidate = await createAvailableCandidate();
    await server.createBookedShift(office, candidate, {
      date,
      startTime: '08:00',
      endTime: '12:00',
    });
    await server.createBookedShift(office, candidate, {
      date,
      startTime: '12:00',
      endTime: '17:00',
    });

    expect(await searchBlocks()).toEqual([]);
  });

  it('pages through all blocks of favorites before the others', async () => {
    const favorite = await server.createCandidate();
    await insertFavorite(server.context, office, favorite);
    const expectedIds = [];
    for (const candidate of [favorite, await server.createCandidate()]) {
      for (const blockDate of listDates(date, 25)) {
        expectedIds.push(
          (await insertAvailabilityBlock(server.context, candidate, { date: blockDate })).id,
        );
      }
    }

    const ids = [];
    let cursor;
    do {
      const { body } = await getSearch({ endDate: '2027-03-01', cursor }).expect(200);
      ids.push(...body.items.map(({ id }) => id));
      cursor = body.nextCursor;
    } while (cursor);

    expect(ids).toEqual(expectedIds);
  });

  it.each([{ endDate: '2027-01-11' }, { profession: 'pilot' }, { cursor: 'favorite.x' }])(
    'returns 400 for %j',
    async (query) => {
      await getSearch(query).expect(400);
    },
  );
});

it('counts each available candidate once per date of the week', async () => {
  const candidate = await createAvailableCandidate();
  await insertAvailabilityBlock(server.context, candidate, {
    startTime: '22:00',
    endTime: '02:00',
  });
  await createAvailableCandidate();

  const { body } = await office.api.get(
    '/availability/counts?profession=hygienist&startDate=2027-01-10',
  );

  expect(Object.values(body)).toEqual([0, 0, 2, 1, 0, 0, 0]);
});

describe('candidates for a shift', () => {
  let shift;
  let freeCandidate;

  beforeEach(async () => {
    shift = await server.createShift(office, { date, startTime: '08:00', endTime: '16:00' });
    freeCandidate = await createAvailableCandidate();
    await createAvailableCandidate({}, { endTime: '15:00' });
    await server.createBookedShift(office, await createAvailableCandidate(), {
      date,
      startTime: '15:00',
    });
  });

  it('lists only those who are free for the whole shift', async () => {
    const { body } = await office.api.get(`/shifts/${shift.id}/availability`);

    expect(body.items).toMatchObject([{ candidateId: freeCandidate.userId }]);
  });

  it('counts only those who are free for the whole shift', async () => {
    const counts = await countAvailableCandidates(server.db, office, [shift]);

    expect(counts.get(shift.id)).toBe(1);
  });

  it('returns 404 to another office', async () => {
    const otherOffice = await server.createOffice();

    await otherOffice.api.get(`/shifts/${shift.id}/availability`).expect(404);
  });
});
