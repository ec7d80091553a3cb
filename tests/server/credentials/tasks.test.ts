import { beforeEach, describe, expect, it } from 'vitest';
import { AUSTIN } from '@/dev/factories/accounts';
import { storeFile } from '@/server/credentials/store-file';
import { HOUR_MS } from '@/shared/rules/time';
import { uploadCredential } from '@/tests/support/requests';
import { setUpTestServer } from '@/tests/support/test-server';

const server = setUpTestServer();
let candidate;

beforeEach(async () => {
  candidate = await server.createCandidate(AUSTIN);
});

function runTasksAt(timestamp) {
  server.clock.set(timestamp);
  return server.runTasks();
}

async function listNotificationTypes() {
  return (await server.listNotifications(candidate)).map(({ type }) => type);
}

describe('expireCredentials', () => {
  it.each([
    ['verified', '2027-01-11T23:59:59-06:00', 'verified'],
    ['verified', '2027-01-12T00:00:00-06:00', 'expired'],
    ['pending', '2027-01-12T00:00:00-06:00', 'expired'],
    ['rejected', '2027-01-12T00:00:00-06:00', 'rejected'],
  ])('leaves a %s credential of January 11 at %s as %s', async (status, timestamp, expected) => {
    await server.createCredential(candidate, { status, expiresOn: '2027-01-11' });

    await runTasksAt(timestamp);

    const { body } = await candidate.api.get('/credentials');
    expect(body.items[0].status).toBe(expected);
  });

  it('sends only the expiry notice after a long downtime', async () => {
    await server.createCredential(candidate, { expiresOn: '2027-06-30' });

    await runTasksAt('2027-08-01T00:00:00-05:00');

    expect(await listNotificationTypes()).toEqual(['credential_expired']);
  });

  it('sends no notice for the license of a previous profession', async () => {
    await server.createCredential(candidate, { profession: 'assistant', expiresOn: '2027-06-30' });

    await runTasksAt('2027-07-01T00:00:00-05:00');

    expect(await listNotificationTypes()).toEqual([]);
  });
});

describe('sendExpiryReminders', () => {
  beforeEach(() => server.createCredential(candidate, { expiresOn: '2027-06-30' }));

  it.each([
    ['2027-05-30T23:59:59-05:00', []],
    ['2027-05-31T00:00:00-05:00', ['credential_expiring']],
  ])('at %s sends %j for an expiry on June 30', async (timestamp, expectedTypes) => {
    await runTasksAt(timestamp);

    expect(await listNotificationTypes()).toEqual(expectedTypes);
  });

  it('sends one reminder across concurrent and later runs', async () => {
    await Promise.all([1, 2].map(() => runTasksAt('2027-06-01T00:00:00-05:00')));
    await runTasksAt('2027-06-02T00:00:00-05:00');

    expect(await listNotificationTypes()).toEqual(['credential_expiring']);
  });

  it('sends no reminder once a renewal is verified', async () => {
    await server.createCredential(candidate, { expiresOn: '2028-06-30' });

    await runTasksAt('2027-06-01T00:00:00-05:00');

    expect(await listNotificationTypes()).toEqual([]);
  });
});

describe('deleteOrphanFiles', () => {
  const listFileKeys = () => server.context.fileStore.listKeys();

  it('deletes the file of a removed credential', async () => {
    const { id } = (await uploadCredential(candidate)).body;
    await candidate.api.delete(`/credentials/${id}`);

    await server.runTasks();

    expect(await listFileKeys()).toEqual([]);
  });

  it('keeps only the latest file of a credential that was uploaded again', async () => {
    const { id } = (await uploadCredential(candidate)).body;
    const { fileKey } = (await uploadCredential(candidate, { id, number: '77310' })).body;

    await server.runTasks();

    expect(await listFileKeys()).toEqual([fileKey]);
  });

  it('keeps the file of an upload that may still commit', async () => {
    const key = await storeFile(server.context, Buffer.from('content'), 'hash');

    await server.runTasks();

    expect(await listFileKeys()).toEqual([key]);
  });

  it('deletes the file of an interrupted upload after an hour', async () => {
    await storeFile(server.context, Buffer.from('content'), 'hash');
    server.clock.advance(HOUR_MS);

    await server.runTasks();

    expect(await listFileKeys()).toEqual([]);
  });

  it('keeps a file that the database has no record of', async () => {
    await server.context.fileStore.write('unrecorded', Buffer.from('content'));
    server.clock.advance(HOUR_MS);

    await server.runTasks();

    expect(await listFileKeys()).toEqual(['unrecorded']);
  });
});
