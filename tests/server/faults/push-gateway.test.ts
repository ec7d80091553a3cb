import { describe, expect, it, onTestFinished } from 'vitest';
import { listItems } from '@/tests/support/requests';
import { setUpTestServer } from '@/tests/support/test-server';
import { createDeployment, waitUntil } from './support/deployment';
import { startPushService } from './support/push-service';
import { postFutureShift } from './support/requests';

const server = setUpTestServer();

describe.each([
  ['returns 500', 'error', 'ERR_BAD_RESPONSE'],
  ['drops the connection', 'disconnect', 'ECONNRESET'],
  ['never responds', 'stall', 'GatewayTimeoutError'],
] as const)('when the gateway %s', (_description, mode, expectedCause) => {
  /** Posts a shift, and waits until its alert has reached the faulty gateway. */
  async function postDuringFault() {
    const pushService = await startPushService();
    onTestFinished(pushService.stop);
    pushService.mode = mode;
    const deployment = await createDeployment(server);
    const instance = await deployment.startInstanceWithGateway(pushService.url);
    const office = instance.createClient(await server.createOffice());
    const candidate = instance.createClient(await server.createCandidate());
    await postFutureShift(office).expect(200);
    await waitUntil(() => pushService.requestCount > 0);
    return { pushService, instance, office, candidate };
  }

  it('logs the cause', async () => {
    const { instance } = await postDuringFault();

    await instance.waitForLog('notification not delivered');

    expect(instance.logLines.join()).toContain(expectedCause);
  });

  it('keeps adding alerts to the inbox', async () => {
    const { office, candidate } = await postDuringFault();

    await postFutureShift(office).expect(200);

    await expect
      .poll(() => listItems(candidate, '/notifications'), { timeout: 30_000 })
      .toHaveLength(2);
  });

  it('sends only later alerts after the gateway recovers', async () => {
    const { pushService, instance, office } = await postDuringFault();
    await instance.waitForLog('notification not delivered');

    pushService.mode = 'accept';
    const { body } = await postFutureShift(office).expect(200);
    await waitUntil(() => pushService.acceptedPushes.length > 0);

    expect(pushService.acceptedPushes).toMatchObject([
      { link: `cuspday://shifts/${body.items[0].id}` },
    ]);
  });
});
