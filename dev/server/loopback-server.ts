import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import cors from 'cors';
import express, { type RequestHandler } from 'express';

export interface LoopbackServer {
  url: string;
  stop(): void;
}

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1'];

/** Serves `handlers` on loopback, with the CORS headers that a browser needs and a phone does not. */
export async function startLoopbackServer(
  port: number,
  ...handlers: RequestHandler[]
): Promise<LoopbackServer> {
  const app = express();
  // Refuses a foreign host name that resolves to loopback (DNS rebinding).
  app.use((request, response, next) => {
    if (LOOPBACK_HOSTNAMES.includes(request.hostname)) next();
    else response.sendStatus(403);
  });
  app.use(cors({ origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/, maxAge: 600 }));
  app.use(handlers);

  const listener = app.listen(port, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `http://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    stop: () => listener.close().closeAllConnections(),
  };
}
