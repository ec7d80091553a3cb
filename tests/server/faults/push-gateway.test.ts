import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { startServer } from '@/server/start-server';
import { listItems, postShift } from '@/tests/support/requests';
import { createTestEnvironment } from '@/tests/support/test-environment';
import { createTestHarness } from '@/tests/support/test-harness';
import { waitUntil } from './support/deployment';

/** The built server has no gateway, so this runs startServer, with its task runners, in process. */
async function startServerWithGateway() {
  const environment = await createTestEnvironment();
  const { context, port, stop } = await startServer(environment.dependencies);
  onTestFinished(async () => {
    await stop();
    await environment.destroy();
  });
  return createTestHarness(environment, context, `http://127.0.0.1:${port}`);
}

describe.each([
  ['fails', () => Promise.reject(new Error('ECONNRESET'))],
  ['never responds', () => new Promise<void>(() => {})],
])('when the gateway %s', (_description, sendPush) => {
  /** Posts a shift, and waits until its alert has reached the faulty gateway. */
  async function postDuringFault() {
    const server = await startServerWithGateway();
    const office = await server.createOffice();
    const candidate = await server.createCandidate();
    const send = vi.spyOn(server.push, 'send').mockImplementation(sendPush);
    await postShift(office).expect(200);
    await waitUntil(() => send.mock.calls.length > 0);
    return { server, office, candidate, send };
  }

  it('keeps adding alerts to the inbox', async () => {
    const { office, candidate } = await postDuringFault();

    await postShift(office).expect(200);

    await expect
      .poll(() => listItems(candidate, '/notifications'), { timeout: 30_000 })
      .toHaveLength(2);
  });

  it('sends only later alerts after the gateway recovers', async () => {
    const { server, office, send } = await postDuringFault();
    await waitUntil(() => server.logLines.join('').includes('notification not delivered'));

    send.mockRestore();
    const { body } = await postShift(office).expect(200);
    await waitUntil(() => server.push.sent.length > 0);

    expect(server.push.sent).toMatchObject([{ link: `cuspday://shifts/${body.items[0].id}` }]);
  });
});
