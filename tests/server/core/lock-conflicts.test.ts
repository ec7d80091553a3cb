import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { loadAccount } from '@/server/accounts/load-accounts';
import { eraseAccount } from '@/server/privacy/erase-account';
import { lockShift } from '@/server/shifts/lock-shift';
import { setUpTestServer } from '@/tests/support/test-server';

const server = setUpTestServer();
const LOW_ID = '00000000-0000-4000-8000-000000000000';
const HIGH_ID = 'ffffffff-ffff-4fff-8fff-ffffffffffff';
const REASON = { reason: 'Reported by the college' };

async function countBlockedConnections() {
  const { rowCount } = await server.db.$client.query(
    `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
  );
  return rowCount;
}

/** Holds the locks of `acquireLocks` until each request, sent in order, is blocked. */
async function sendWhileLocked(acquireLocks, requests) {
  const statuses: Promise<number>[] = [];
  await server.db.transaction(async (tx) => {
    await acquireLocks(tx);
    for (const request of requests) {
      statuses.push(request.then(({ status }) => status));
      await expect.poll(countBlockedConnections, { timeout: 20_000 }).toBe(statuses.length);
    }
  });
  return Promise.all(statuses);
}

it('locks shifts in the same order for a revocation and an office’s suspension', async () => {
  const { office, candidate, coordinator } = await server.createAccounts();
  await server.createBookedShift(office, candidate, { id: HIGH_ID, date: '2027-01-15' });
  await server.createBookedShift(office, candidate, { id: LOW_ID, date: '2027-01-16' });

  const statuses = await sendWhileLocked(
    (tx) => lockShift(tx, HIGH_ID),
    [
      coordinator.api.post(`/credentials/${candidate.license.id}/revoke`).send(REASON),
      coordinator.api.post(`/users/${office.user.id}/suspend`).send(REASON),
    ],
  );

  expect(statuses).toEqual([200, 200]);
  expect(server.logLines.join('')).not.toContain('40P01');
});

it('retries the transaction that a deadlock of two suspensions aborts', async () => {
  const { office, candidate, coordinator } = await server.createAccounts();
  await server.createBookedShift(office, candidate, { id: HIGH_ID });
  await server.createShift(office, { id: LOW_ID, offeredToId: candidate.userId });

  const statuses = await sendWhileLocked(
    (tx) => lockShift(tx, HIGH_ID),
    [
      coordinator.api.post(`/users/${candidate.user.id}/suspend`).send(REASON),
      coordinator.api.post(`/users/${office.user.id}/suspend`).send(REASON),
    ],
  );

  expect(statuses).toEqual([200, 200]);
});

it('returns 404 for a message whose recipient is deleted concurrently', async () => {
  const { office, candidate } = await server.createAccounts();
  const { booking } = await server.createWorkedShift(office, candidate, { date: '2027-01-10' });
  const message = { id: randomUUID(), text: 'Thank you for yesterday' };

  const statuses = await sendWhileLocked(
    async (tx) => eraseAccount(tx, await loadAccount(tx, candidate.userId)),
    [office.api.post(`/conversations/${booking.id}/messages`).send(message)],
  );

  expect(statuses).toEqual([404]);
});
