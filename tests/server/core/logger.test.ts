import { expect, it } from 'vitest';
import { setUpTestServer } from '@/tests/support/test-server';

const server = setUpTestServer();

it('logs the code of a database error without its query parameters', async () => {
  const email = 'maya@example.com';
  await server.createCandidate({ email });
  const error = await server.createCandidate({ email }).catch((cause) => cause);

  server.context.logger.error({ err: error }, 'request failed');

  expect(server.logLines.join()).toContain('"code":"23505"');
  expect(server.logLines.join()).not.toContain(email);
});
