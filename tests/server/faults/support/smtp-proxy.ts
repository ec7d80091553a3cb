import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

/** A loopback proxy in front of the mail sink. `mode` applies to new connections. */
export async function startSmtpProxy(sinkUrl: string) {
  const stalledSockets = new Set<Socket>();
  const listener = createServer((socket) => {
    socket.on('error', () => {});
    if (proxy.mode === 'refuse') {
      socket.destroy();
    } else if (proxy.mode === 'stall') {
      stalledSockets.add(socket.resume());
      socket.on('close', () => stalledSockets.delete(socket));
    } else {
      pipeline(socket, connect(Number(new URL(sinkUrl).port), '127.0.0.1'), socket, () => {});
    }
  }).listen(0, '127.0.0.1');
  await once(listener, 'listening');

  const proxy = {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    mode: 'forward' as 'forward' | 'refuse' | 'stall',
    stalledSockets,
    stop: () => void listener.close(),
  };
  return proxy;
}
