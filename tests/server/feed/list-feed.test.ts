import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { AUSTIN, TORONTO } from '@/dev/factories/accounts';
import { insertUserBlock } from '@/dev/factories/availability';
import { moveNorth } from '@/dev/factories/coordinates';
import { setUpTestServer } from '@/tests/support/test-server';

const server = setUpTestServer();
const privateUntil = new Date('2027-01-11T12:00:00-05:00');
let candidate;
let office;

beforeEach(async () => {
  candidate = await server.createCandidate();
  office = await server.createOffice(moveNorth(TORONTO, 10_000));
});

async function getFeed(query = {}, account = candidate) {
  return (await account.api.get('/shifts/feed').query(query).expect(200)).body;
}

async function listFeedIds(query = {}, account = candidate) {
  return (await getFeed(query, account)).items.map(({ id }) => id);
}

describe('matching', () => {
  it('lists shifts by start time, with the office, distance and estimated total', async () => {
    const laterShift = await server.createShift(office, { date: '2027-01-20' });
    const earlierShift = await server.createShift(office, { hourlyRateCents: 3205 });

    const { items } = await getFeed();

    expect(items).toMatchObject([
      {
        id: earlierShift.id,
        office: { name: office.name },
        distanceMeters: 10_000,
        estimatedTotal: '240.38',
      },
      { id: laterShift.id },
    ]);
  });

  it.each([
    ['for another profession', { profession: 'assistant' }],
    ['that is cancelled', { status: 'cancelled' }],
    ['that is filled', { status: 'filled' }],
    ['that starts now', { date: '2027-01-11', startTime: '08:00' }],
  ])('omits a shift %s', async (_description, values) => {
    await server.createShift(office, values);

    expect(await listFeedIds()).toEqual([]);
  });

  it.each([
    [30.3618, -97, 1],
    [30.3619, -97, 0],
    [30, -96.5823, 1],
    [30.3, -96.65, 0],
  ])(
    'within 25 mi of (30, -97), an office at (%d, %d) gives %d shifts',
    async (lat, lng, expectedCount) => {
      const usCandidate = await server.createCandidate({ ...AUSTIN, lat: 30, lng: -97 });
      await server.createShift(await server.createOffice({ ...AUSTIN, lat, lng }));

      expect(await listFeedIds({}, usCandidate)).toHaveLength(expectedCount);
    },
  );

  it.each(['candidate', 'office'])(
    'omits shifts and offers after a block by the %s',
    async (blockedBy) => {
      await server.createShift(office);
      await server.createShift(office, { offeredToId: candidate.userId });
      await insertUserBlock(server.context, office, candidate, blockedBy);

      expect(await listFeedIds()).toEqual([]);
    },
  );

  it('pages through shifts and offers with equal start times, each once', async () => {
    const shifts = await Promise.all(
      Array.from({ length: 30 }, (_, index) =>
        server.createShift(office, { offeredToId: index % 3 === 0 ? candidate.userId : null }),
      ),
    );

    const firstPage = await getFeed();
    const secondPage = await getFeed({ cursor: firstPage.nextCursor });

    const listedIds = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
    expect(listedIds).toEqual(shifts.map(({ id }) => id).sort());
    expect(secondPage.nextCursor).toBeNull();
  });
});

describe('filters', () => {
  it('filters by the weekday in the zone of the office', async () => {
    const fridayShift = await server.createShift(office, {
      date: '2027-01-15',
      startTime: '21:00',
      endTime: '23:00',
    });
    await server.createShift(office, { date: '2027-01-16' });

    expect(await listFeedIds({ weekdays: '1,5' })).toEqual([fridayShift.id]);
  });

  it('includes a rate equal to minimumRate', async () => {
    const shift = await server.createShift(office, { hourlyRateCents: 5250 });
    await server.createShift(office, { hourlyRateCents: 5249 });

    expect(await listFeedIds({ minimumRate: '52.50' })).toEqual([shift.id]);
  });

  it.each([{ weekdays: '8' }, { minimumRate: '1e99' }, { cursor: 'x' }])(
    'returns 400 for %o',
    async (query) => {
      await candidate.api.get('/shifts/feed').query(query).expect(400);
    },
  );
});

describe('offers', () => {
  it('lists an offer beyond the radius', async () => {
    const distantOffice = await server.createOffice(moveNorth(TORONTO, 40_000));
    const shift = await server.createShift(distantOffice, { offeredToId: candidate.userId });

    expect(await listFeedIds()).toEqual([shift.id]);
  });

  it('lists an offer of a skipped shift', async () => {
    const shift = await server.createShift(office, { offeredToId: candidate.userId });
    await candidate.api.put(`/shifts/${shift.id}/skip`).expect(200);

    expect(await listFeedIds()).toEqual([shift.id]);
  });

  it('lists an offer that the filters exclude', async () => {
    const shift = await server.createShift(office, { offeredToId: candidate.userId });

    expect(await listFeedIds({ weekdays: '7', minimumRate: '99' })).toEqual([shift.id]);
  });

  it('lists a private offer for its candidate only', async () => {
    const shift = await server.createShift(office, { offeredToId: candidate.userId, privateUntil });

    expect(await listFeedIds()).toEqual([shift.id]);
    expect(await listFeedIds({}, await server.createCandidate())).toEqual([]);
  });

  it('lists a posted shift that is offered to another candidate, without their id', async () => {
    const otherCandidate = await server.createCandidate();
    await server.createShift(office, { offeredToId: otherCandidate.userId });

    expect((await getFeed()).items).toMatchObject([{ offeredToId: null }]);
  });
});

describe('annotations', () => {
  it('sets hasConflict for an overlap with a booking, and not for a back-to-back shift', async () => {
    await server.createBookedShift(office, candidate, { startTime: '08:00', endTime: '12:00' });
    await server.createShift(office, { startTime: '11:59' });
    await server.createShift(office, { startTime: '12:00' });

    expect((await getFeed()).items).toMatchObject([{ hasConflict: true }, { hasConflict: false }]);
  });

  it('counts only the past shifts of this candidate at this office in workedCount', async () => {
    await server.createWorkedShift(office, candidate, { date: '2027-01-04' });
    await server.createWorkedShift(await server.createOffice(), candidate, { date: '2027-01-05' });
    await server.createWorkedShift(office, await server.createCandidate(), { date: '2027-01-05' });
    await server.createBookedShift(office, candidate, { date: '2027-01-20' });
    await server.createShift(office);

    expect((await getFeed()).items).toMatchObject([{ workedCount: 1 }]);
  });

  it('counts the other open dates of the posting in otherDateCount', async () => {
    const postingId = randomUUID();
    await server.createShift(office, { postingId, date: '2027-01-18' });
    await server.createShift(office, { postingId, date: '2027-01-19' });
    await server.createShift(office, { postingId, date: '2027-01-20', status: 'cancelled' });

    expect((await getFeed()).items).toMatchObject([{ otherDateCount: 1 }, { otherDateCount: 1 }]);
  });
});
