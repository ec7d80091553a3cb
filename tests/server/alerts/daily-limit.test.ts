import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { dailyAlertCounts } from '@/drizzle/schema/alerts';
import { createMatchAlerts } from '@/server/alerts/create-match-alerts';
import { postShift } from '@/tests/support/requests';
import { setUpTestServer } from '@/tests/support/test-server';

const server = setUpTestServer();

function runConcurrently(count, operation) {
  return Promise.all(Array.from({ length: count }, () => operation()));
}

async function postAndCreateAlerts() {
  await postShift(await server.createOffice()).expect(200);
  await createMatchAlerts(server.context);
}

it('sends each candidate exactly 10 alerts for 30 concurrent postings', async () => {
  const candidates = await runConcurrently(8, server.createCandidate);

  await runConcurrently(30, postAndCreateAlerts);
  await server.runTasks();

  const pushCounts = candidates.map(
    ({ userId }) => server.push.sent.filter((push) => push.userId === userId).length,
  );
  expect(pushCounts).toEqual(Array(8).fill(10));
});

it('keeps the shifts beyond the limit in the feed', async () => {
  const candidate = await server.createCandidate();
  await runConcurrently(11, postAndCreateAlerts);

  const { body } = await candidate.api.get('/shifts/feed');

  expect(body.items).toHaveLength(11);
});

it.each([
  ['2027-01-11T23:59:59-06:00', 10],
  ['2027-01-12T00:00:00-06:00', 11],
])(
  'counts by the day of the home zone: an 11th posting at %s makes %i alerts',
  async (now, expectedCount) => {
    const candidate = await server.createCandidate({ timezone: 'America/Chicago' });
    await runConcurrently(10, postAndCreateAlerts);
    server.clock.set(now);

    await postAndCreateAlerts();

    expect(await server.listNotifications(candidate)).toHaveLength(expectedCount);
  },
);

it('still sends a notice about a booking at the limit', async () => {
  const office = await server.createOffice();
  const candidate = await server.createCandidate();
  const { shift } = await server.createBookedShift(office, candidate);
  await runConcurrently(10, postAndCreateAlerts);

  await office.api.post(`/shifts/${shift.id}/cancel`);
  await server.runTasks();

  expect(server.push.sent).toHaveLength(11);
});

it('counts a posting once when several instances process it together', async () => {
  await server.createCandidate();
  await server.createShift(await server.createOffice(), { alertedAt: null });

  await runConcurrently(4, () => createMatchAlerts(server.context));

  expect(await server.db.select().from(dailyAlertCounts)).toMatchObject([{ alertCount: 1 }]);
});

it('counts a posting once when its first fan-out fails at the last statement', async () => {
  await server.createCandidate();
  await server.createShift(await server.createOffice(), { alertedAt: null });
  await server.db.execute(
    sql`ALTER TABLE shifts ADD CONSTRAINT injected_fault CHECK (alerted_at IS NULL)`,
  );
  await expect(createMatchAlerts(server.context)).rejects.toThrow();
  await server.db.execute(sql`ALTER TABLE shifts DROP CONSTRAINT injected_fault`);

  await createMatchAlerts(server.context);

  expect(await server.db.select().from(dailyAlertCounts)).toMatchObject([{ alertCount: 1 }]);
});
