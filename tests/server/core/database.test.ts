import { expect, it } from 'vitest';
import { setUpTestServer } from '@/tests/support/test-server';

const server = setUpTestServer();

it('releases a connection that is lost before BEGIN', async () => {
  const pool = server.db.$client;
  pool.once('acquire', (client) => void client.end());

  await expect(server.db.transaction(async () => {})).rejects.toThrow('begin');

  expect(pool.totalCount - pool.idleCount).toBe(0);
});

it.each(['idle_in_transaction_session_timeout', 'lock_timeout'])(
  'sets %s, so that a failed client holds no lock or connection',
  async (parameter) => {
    const { rows } = await server.db.execute(`SHOW ${parameter}`);

    expect(rows).toEqual([{ [parameter]: '30s' }]);
  },
);
