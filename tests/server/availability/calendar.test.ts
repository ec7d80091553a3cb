import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { availabilityBlocks } from '@/drizzle/schema/availability';
import { setUpTestServer } from '@/tests/support/test-server';

const server = setUpTestServer();
const times = { date: '2027-01-12', startTime: '08:00', endTime: '16:00' };

function postBlock(candidate, body = {}) {
  return candidate.api.post('/availability').send({ id: randomUUID(), ...times, ...body });
}

async function getCalendar(candidate) {
  return (await candidate.api.get('/availability/calendar').expect(200)).body;
}

function countBlocks() {
  return server.db.$count(availabilityBlocks);
}

describe('POST /availability', () => {
  it('resolves the times in the home zone', async () => {
    const candidate = await server.createCandidate({ timezone: 'America/Vancouver' });

    const { body } = await postBlock(candidate);

    expect(body.startsAt).toBe('2027-01-12T08:00:00-07:00');
  });

  it('ends a block on the next day when endTime precedes startTime', async () => {
    const { body } = await postBlock(await server.createCandidate(), {
      startTime: '22:00',
      endTime: '06:00',
    });

    expect(body.endsAt).toBe('2027-01-13T06:00:00-05:00');
  });

  it('allows Mar 16 on Jan 15', async () => {
    server.clock.set('2027-01-15T23:30:00-05:00');

    await postBlock(await server.createCandidate(), { date: '2027-03-16' }).expect(200);
  });

  it('refuses Mar 17 on Jan 15, and names the last date', async () => {
    server.clock.set('2027-01-15T23:30:00-05:00');

    const { body } = await postBlock(await server.createCandidate(), { date: '2027-03-17' }).expect(
      400,
    );

    expect(body.error.fields.date).toMatchObject({
      code: 'availability_out_of_range',
      params: { lastDate: '2027-03-16' },
    });
  });

  it.each([
    [{ date: '2027-01-10' }, 'date', 'availability_out_of_range'],
    [{ date: '2027-02-30' }, 'date', 'invalid_value'],
    [
      { date: '2027-01-11', startTime: '06:00', endTime: '08:00' },
      'endTime',
      'availability_in_past',
    ],
    [{ endTime: '08:29' }, 'endTime', 'availability_too_short'],
    [{ note: 'a\0b' }, 'note', 'invalid_value'],
  ])('refuses %j', async (values, field, expectedCode) => {
    const { body } = await postBlock(await server.createCandidate(), values).expect(400);

    expect(body.error.fields[field].code).toBe(expectedCode);
  });

  it('names the block that an overlap conflicts with', async () => {
    const candidate = await server.createCandidate();
    await postBlock(candidate);

    const { body } = await postBlock(candidate, { startTime: '15:59', endTime: '18:00' }).expect(
      409,
    );

    expect(body.error).toMatchObject({
      code: 'availability_overlap',
      params: { startsAt: '2027-01-12T08:00:00-05:00', endsAt: '2027-01-12T16:00:00-05:00' },
    });
  });

  it('allows adjacent blocks', async () => {
    const candidate = await server.createCandidate();
    await postBlock(candidate);

    await postBlock(candidate, { startTime: '16:00', endTime: '18:00' }).expect(200);
  });

  it('keeps one of 20 concurrent overlapping blocks', async () => {
    const candidate = await server.createCandidate();

    const responses = await Promise.all(Array.from({ length: 20 }, () => postBlock(candidate)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, ...Array(19).fill(409)]);
    expect(await countBlocks()).toBe(1);
  });

  it('creates one block for concurrent requests with the same id', async () => {
    const candidate = await server.createCandidate();
    const id = randomUUID();

    await Promise.all([
      postBlock(candidate, { id }).expect(200),
      postBlock(candidate, { id }).expect(200),
    ]);

    expect(await countBlocks()).toBe(1);
  });

  it('repeats a block weekly at the same local time across a clock change', async () => {
    server.clock.set('2027-01-15T08:00:00-05:00');
    const candidate = await server.createCandidate();

    await postBlock(candidate, { date: '2027-03-09', repeatsWeekly: true });

    const { blocks } = await getCalendar(candidate);
    expect(blocks.map(({ startsAt }) => startsAt)).toEqual([
      '2027-03-09T08:00:00-05:00',
      '2027-03-16T08:00:00-04:00',
    ]);
  });

  it('creates no block of a series that overlaps in a later week', async () => {
    const candidate = await server.createCandidate();
    await postBlock(candidate, { date: '2027-01-26' });

    await postBlock(candidate, { repeatsWeekly: true }).expect(409);

    expect(await countBlocks()).toBe(1);
  });
});

describe('PUT and DELETE /availability/:id', () => {
  it('extends a block over its own earlier times', async () => {
    const candidate = await server.createCandidate();
    const { body: block } = await postBlock(candidate);

    const { body } = await candidate.api
      .put(`/availability/${block.id}`)
      .send({ ...times, endTime: '18:00' });

    expect(body.endsAt).toBe('2027-01-12T18:00:00-05:00');
  });

  it('refuses a change that overlaps another block', async () => {
    const candidate = await server.createCandidate();
    await postBlock(candidate);
    const { body: block } = await postBlock(candidate, { date: '2027-01-13' });

    await candidate.api.put(`/availability/${block.id}`).send(times).expect(409);
  });

  it.each([
    ['single', 8],
    ['following', 2],
  ])(
    'with scope %s, leaves %i of 9 blocks after deleting the third twice',
    async (scope, expectedCount) => {
      const candidate = await server.createCandidate();
      await postBlock(candidate, { repeatsWeekly: true });
      const path = `/availability/${(await getCalendar(candidate)).blocks[2].id}?scope=${scope}`;

      await candidate.api.delete(path).expect(200);
      await candidate.api.delete(path).expect(200);

      expect(await countBlocks()).toBe(expectedCount);
    },
  );

  it('returns 404 for every write that names another candidate’s block', async () => {
    const { body: block } = await postBlock(await server.createCandidate());
    const otherCandidate = await server.createCandidate();

    await postBlock(otherCandidate, { id: block.id }).expect(404);
    await otherCandidate.api.put(`/availability/${block.id}`).send(times).expect(404);
    await otherCandidate.api.delete(`/availability/${block.id}`).expect(404);
  });
});

describe('broadcast', () => {
  it('is off at first', async () => {
    const { body } = await postBlock(await server.createCandidate());

    expect(body.broadcast).toBe(false);
  });

  it('applies to existing and new blocks', async () => {
    const candidate = await server.createCandidate();
    await postBlock(candidate);

    await candidate.api.put('/me/broadcast').send({ broadcastOn: true }).expect(200);
    await postBlock(candidate, { date: '2027-01-13' });

    expect((await getCalendar(candidate)).blocks).toMatchObject([
      { broadcast: true },
      { broadcast: true },
    ]);
  });
});

it('lists a booking in the calendar with the home and the office offsets', async () => {
  const candidate = await server.createCandidate({ timezone: 'America/Chicago' });
  await server.createBookedShift(await server.createOffice(), candidate);

  const { bookings } = await getCalendar(candidate);

  expect(bookings).toMatchObject([
    {
      startsAt: '2027-01-15T08:00:00-06:00',
      officeInterval: { startsAt: '2027-01-15T09:00:00-05:00' },
    },
  ]);
});

it('deletes a block after it ends', async () => {
  await postBlock(await server.createCandidate(), { repeatsWeekly: true });
  server.clock.set('2027-01-12T16:00:00-05:00');

  await server.runTasks();

  expect(await countBlocks()).toBe(8);
});
