import { describe, expect, it } from 'vitest';
import { listDates } from '@/shared/rules/calendar';
import { getIds } from '@/tests/support/requests';
import { setUpTestServer } from '@/tests/support/test-server';
import { DISPUTED_ENTRY, createTimesheet } from '@/tests/support/timesheets';

const server = setUpTestServer();

function createOffSiteTimesheet(values) {
  return createTimesheet(server, {
    entry: { flags: ['off_site'], inLat: 43.71234, inLng: -79.41234, ...values },
  });
}

describe('GET /time-entries', () => {
  it('gives an office the schedule, the times, the pay and the auto-approval time', async () => {
    const { office } = await createTimesheet(server);

    const { body } = await office.api.get('/time-entries?status=submitted');

    expect(body.items).toMatchObject([
      {
        candidateName: 'Maya Tremblay',
        shift: { startsAt: '2027-01-10T09:00:00-05:00' },
        clockOutAt: '2027-01-10T17:00:00-05:00',
        pay: '450.00',
        autoApprovesAt: '2027-01-13T17:00:00-05:00',
      },
    ]);
  });

  it.each(['office', 'candidate'])('lists only the entries of the calling %s', async (role) => {
    const timesheet = await createTimesheet(server);
    await createTimesheet(server);

    const { body } = await timesheet[role].api.get('/time-entries');

    expect(getIds(body.items)).toEqual([timesheet.entry.id]);
  });

  it('lists nothing for an office user without a profile', async () => {
    await createTimesheet(server);
    const user = await server.createUser('office');

    const { body } = await user.api.get('/time-entries');

    expect(body.items).toEqual([]);
  });

  it('filters by several statuses, newest first', async () => {
    const { office, candidate } = await createTimesheet(server);
    await server.createWorkedShift(
      office,
      candidate,
      { date: '2027-01-04' },
      { status: 'approved' },
    );
    await server.createWorkedShift(
      office,
      candidate,
      { date: '2027-01-05' },
      { status: 'resolved' },
    );

    const { body } = await office.api.get('/time-entries?status=approved,resolved');

    expect(body.items.map(({ status }) => status)).toEqual(['resolved', 'approved']);
  });

  it('pages through submitted entries, oldest first', async () => {
    const { office, candidate, entry: newestEntry } = await createTimesheet(server);
    for (const date of listDates('2026-12-01', 20)) {
      await server.createWorkedShift(office, candidate, { date });
    }
    const { nextCursor } = (await office.api.get('/time-entries?status=submitted')).body;

    const { body } = await office.api.get(`/time-entries?status=submitted&cursor=${nextCursor}`);

    expect(getIds(body.items)).toEqual([newestEntry.id]);
  });

  it('gives a coordinator the disputes, longest wait first', async () => {
    await createTimesheet(server);
    const newer = await createTimesheet(server, { entry: DISPUTED_ENTRY });
    const older = await createTimesheet(server, {
      entry: { ...DISPUTED_ENTRY, disputedAt: new Date('2027-01-10T18:00:00-05:00') },
    });
    const coordinator = await server.createCoordinator();

    const { body } = await coordinator.api.get('/time-entries');

    expect(getIds(body.items)).toEqual([older.entry.id, newer.entry.id]);
  });

  it('gives a coordinator the entries of another status', async () => {
    const { entry } = await createTimesheet(server);
    await createTimesheet(server, { entry: DISPUTED_ENTRY });
    const coordinator = await server.createCoordinator();

    const { body } = await coordinator.api.get('/time-entries?status=submitted');

    expect(getIds(body.items)).toEqual([entry.id]);
  });

  it.each(['status=paid', 'cursor=x', 'startDate=2027-02-30'])(
    'returns 400 for %s',
    async (query) => {
      const office = await server.createOffice();

      await office.api.get(`/time-entries?${query}`).expect(400);
    },
  );
});

describe('GET /time-entries/:id', () => {
  it.each(['office', 'candidate'])('returns 404 to another %s', async (role) => {
    const { path } = await createTimesheet(server);
    const otherTimesheet = await createTimesheet(server);

    await otherTimesheet[role].api.get(path).expect(404);
  });

  it.each([
    [300, null],
    [5000, { type: 'exact', meters: 5000 }],
    [12_345, { type: 'over', meters: 5000 }],
  ])('reports a clock-in at %i m to the office as %o', async (meters, expectedDistance) => {
    const { office, path } = await createOffSiteTimesheet({ inDistanceMeters: meters });

    const { body } = await office.api.get(path);

    expect(body.offSiteClockIn).toEqual(expectedDistance);
  });

  it('reports no distance that was measured from unconfirmed coordinates', async () => {
    const { office, path } = await createOffSiteTimesheet({
      inDistanceMeters: 2000,
      coordinatesConfirmed: false,
    });

    const { body } = await office.api.get(path);

    expect(body.offSiteClockIn).toEqual({ type: 'coordinates_unconfirmed' });
  });

  it('gives the office neither the coordinates nor an uncapped distance', async () => {
    const { office, path } = await createOffSiteTimesheet({ inDistanceMeters: 12_345.6 });

    const { text } = await office.api.get(path).expect(200);

    expect(text).not.toMatch(/43\.71|79\.41|:1234/);
  });

  it('gives a coordinator the clock position', async () => {
    const { path } = await createOffSiteTimesheet({ inDistanceMeters: 12_345 });
    const coordinator = await server.createCoordinator();

    const { body } = await coordinator.api.get(path);

    expect(body).toMatchObject({ inLat: 43.71234, inLng: -79.41234, inDistanceMeters: 12_345 });
  });
});
