import { describe, expect, it } from 'vitest';
import { HOUR_MS } from '@/shared/rules/time';
import { setUpBuiltServer } from '@/tests/support/built-server/set-up-built-server';
import { dumpTables } from '@/tests/support/dump-tables';
import { sendRequest } from './support/send-request';
import { setUpFixture } from './support/set-up-fixture';
import { ROUTE_CASES } from './table';

const server = setUpBuiltServer();
const { fixture, restoreFixture } = setUpFixture(server);
const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/**
 * The application's rows an hour later, when the tasks have deleted rate limits, sign-in codes and
 * unattached files. Ids are masked, because the server generates some of them.
 */
async function loadLastingRows() {
  server.clock.advance(HOUR_MS);
  await server.runTasks();
  return Object.entries(await dumpTables(server))
    .filter(([tableName]) => tableName.startsWith('public.'))
    .flatMap(([tableName, rows]) => rows.map((row) => tableName + row.replace(UUID_PATTERN, 'ID')))
    .sort();
}

describe.each(ROUTE_CASES.filter(({ isWrite }) => isWrite))('$route as $role', (routeCase) => {
  const { route, isSingleUse, createInput, getOwner } = routeCase;

  /** Passes `schedule` a function that sends the write, starting from the restored fixture. */
  async function runSchedule(schedule: (sendWrite: () => Promise<number>) => Promise<number[]>) {
    await restoreFixture();
    const input = await createInput(fixture);
    const statuses = await schedule(
      async () => (await sendRequest(getOwner(fixture), route, input)).status,
    );
    return { statuses: statuses.sort(), rows: await loadLastingRows() };
  }

  it('has the effect of one request when sent twice, in sequence or concurrently', async () => {
    const { rows } = await runSchedule(async (sendWrite) => [await sendWrite()]);
    const expected = { rows, statuses: [200, isSingleUse ? expect.toBeOneOf([200, 401]) : 200] };

    const sequential = await runSchedule(async (sendWrite) => [
      await sendWrite(),
      await sendWrite(),
    ]);
    const concurrent = await runSchedule((sendWrite) => Promise.all([sendWrite(), sendWrite()]));

    expect(sequential).toEqual(expected);
    expect(concurrent).toEqual(expected);
  });

  it('changes at least one row', async () => {
    const input = await createInput(fixture);
    const previousRows = await dumpTables(server);

    await sendRequest(getOwner(fixture), route, input);

    expect(await dumpTables(server)).not.toEqual(previousRows);
  });
});
