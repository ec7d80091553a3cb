// The production server with a push gateway: an HTTP client of PUSH_GATEWAY_URL.
import axios from 'axios';
import { createProductionDependencies } from '@/server/production-dependencies';
import { startServer } from '@/server/start-server';

const gatewayClient = axios.create({ baseURL: process.env.PUSH_GATEWAY_URL, proxy: false });

await startServer({
  ...(await createProductionDependencies()),
  pushGateway: {
    register: (token, userId) => gatewayClient.post('/tokens', { token, userId }),
    send: (userId, title, body, link) =>
      gatewayClient.post('/pushes', { userId, title, body, link }),
  },
});
