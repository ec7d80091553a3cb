import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { autoApproveTimeEntries } from '@/server/timesheets/approve-time-entries';
import { setUpTestServer } from '@/tests/support/test-server';
import { DISPUTED_ENTRY, createTimesheet } from '@/tests/support/timesheets';

const server = setUpTestServer();

function approveEntry(office, path) {
  return office.api.post(`${path}/approve`).send({ expectedVersion: 1 });
}

function approveEntries(office, ids) {
  const entries = ids.map((id) => ({ id, expectedVersion: 1 }));
  return office.api.post('/time-entries/approve').send({ entries });
}

describe('POST /time-entries/:id/approve', () => {
  it('approves the version that the office saw', async () => {
    const { office, path } = await createTimesheet(server);

    const { body } = await approveEntry(office, path);

    expect(body).toMatchObject({ status: 'approved', isAutoApproved: false, autoApprovesAt: null });
  });

  it('notifies the candidate once for concurrent requests', async () => {
    const { office, candidate, path } = await createTimesheet(server);

    await Promise.all([1, 2, 3].map(() => approveEntry(office, path).expect(200)));

    expect(await server.listNotifications(candidate)).toMatchObject([
      { text: { en: { body: expect.stringContaining('$450.00 CAD') } } },
    ]);
  });

  it.each([
    ['time_entry_changed', { version: 2 }],
    ['time_entry_not_submitted', { status: 'open', clockOutAt: null }],
    ['time_entry_already_disputed', DISPUTED_ENTRY],
    ['dispute_already_resolved', { status: 'resolved' }],
  ] as const)('returns 409 %s', async (expectedCode, entry) => {
    const { office, path } = await createTimesheet(server, { entry });

    const { body } = await approveEntry(office, path).expect(409);

    expect(body.error.code).toBe(expectedCode);
  });

  it('returns 404 to another office', async () => {
    const { path } = await createTimesheet(server);

    await approveEntry(await server.createOffice(), path).expect(404);
  });

  it('accepts only one of a concurrent approval and dispute', async () => {
    const { office, path } = await createTimesheet(server);

    const responses = await Promise.all([
      approveEntry(office, path),
      office.api.post(`${path}/dispute`).send({ reason: 'Left earlier' }),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});

describe('POST /time-entries/approve', () => {
  it('leaves an entry that the request does not list', async () => {
    const { office, candidate, entry } = await createTimesheet(server);
    const unlisted = await server.createWorkedShift(office, candidate, { date: '2027-01-09' });

    await approveEntries(office, [entry.id]);

    const { body } = await office.api.get('/time-entries?status=submitted');
    expect(body.items).toMatchObject([{ id: unlisted.entry.id }]);
  });

  it.each([
    ['changed', { version: 2 }],
    ['flagged', { flags: ['no_location' as const] }],
    ['disputed', DISPUTED_ENTRY],
  ])('skips a %s entry', async (_description, values) => {
    const { office, entry } = await createTimesheet(server, { entry: values });

    const { body } = await approveEntries(office, [entry.id]);

    expect(body).toEqual({ approvedIds: [], skippedIds: [entry.id] });
  });

  it('skips the entry of another office like an unknown id', async () => {
    const { entry } = await createTimesheet(server);
    const ids = [entry.id, randomUUID()];

    const { body } = await approveEntries(await server.createOffice(), ids);

    expect(body).toEqual({ approvedIds: [], skippedIds: ids });
  });

  it('gives a repeated request the same answer', async () => {
    const { office, entry } = await createTimesheet(server);
    await approveEntries(office, [entry.id]);

    const { body } = await approveEntries(office, [entry.id]);

    expect(body).toEqual({ approvedIds: [entry.id], skippedIds: [] });
  });
});

describe('auto-approval', () => {
  it.each([
    [
      '2027-03-15T17:59:59-04:00',
      { status: 'submitted', autoApprovesAt: '2027-03-15T18:00:00-04:00' },
    ],
    ['2027-03-15T18:00:00-04:00', { status: 'approved', isAutoApproved: true }],
  ])('at %s leaves an entry of Mar 12 17:00 as %o', async (time, expectedEntry) => {
    server.clock.set(time);
    const { office, path } = await createTimesheet(server, { shift: { date: '2027-03-12' } });

    await server.runTasks();

    expect((await office.api.get(path)).body).toMatchObject(expectedEntry);
  });

  it('leaves a disputed entry', async () => {
    const { office, path } = await createTimesheet(server, {
      shift: { date: '2027-01-04' },
      entry: DISPUTED_ENTRY,
    });

    await server.runTasks();

    expect((await office.api.get(path)).body.status).toBe('disputed');
  });

  it.each(['candidate', 'office'])('notifies the %s once for concurrent runs', async (role) => {
    const timesheet = await createTimesheet(server, { shift: { date: '2027-01-04' } });

    await Promise.all([1, 2].map(() => autoApproveTimeEntries(server.context)));

    expect(await server.listNotifications(timesheet[role])).toHaveLength(1);
  });
});
