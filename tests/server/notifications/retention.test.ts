import { expect, it } from 'vitest';
import { DAY_MS } from '@/shared/rules/time';
import { insertNotifications } from '@/tests/support/notifications';
import { setUpTestServer } from '@/tests/support/test-server';

const server = setUpTestServer();

it.each([
  ['match_alert', 90, 1],
  ['match_alert', 91, 0],
  ['booking_cancelled', 91, 1],
])('leaves of one %s after %i days: %i', async (type, ageDays, expectedCount) => {
  const candidate = await server.createCandidate();
  await insertNotifications(server, candidate, { type });
  server.clock.advance(ageDays * DAY_MS);

  await server.runTasks();

  expect(await server.listNotifications(candidate)).toHaveLength(expectedCount);
});
