import { json } from 'express';
import { startLoopbackServer } from '@/dev/server/loopback-server';

/** The loopback service behind the gateway of gateway-main.ts. `mode` applies to new requests. */
export async function startPushService() {
  const { url, stop } = await startLoopbackServer(0, json(), (request, response) => {
    service.requestCount += 1;
    if (service.mode === 'accept') {
      service.acceptedPushes.push(request.body);
      response.end();
    } else if (service.mode === 'error') {
      response.sendStatus(500);
    } else if (service.mode === 'disconnect') {
      request.socket.destroy();
    }
  });

  const service = {
    url,
    mode: 'accept' as 'accept' | 'error' | 'disconnect' | 'stall',
    requestCount: 0,
    acceptedPushes: [] as object[],
    stop,
  };
  return service;
}
