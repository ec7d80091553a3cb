import { createUnsubscribeToken } from '@/server/notifications/unsubscribe-token';
import type { Fixture } from '../support/create-fixture';
import { ANONYMOUS, type RouteRow } from '../support/route-row';

async function requestCode({ server, candidate }: Fixture) {
  const { email } = candidate.user;
  await server.api.post('/auth/code').send({ email }).expect(200);
  return { email, code: server.readSignInCode(email) };
}

async function createUnsubscribeInput({ server, candidate }: Fixture) {
  return { query: { token: await createUnsubscribeToken(server.context, candidate.userId) } };
}

const ROWS: Omit<RouteRow, 'roles'>[] = [
  { route: 'GET /health' },
  {
    route: 'POST /auth/code',
    createInput: () => ({ body: { email: 'new@example.com', language: 'fr' } }),
  },
  {
    route: 'POST /auth/verify',
    createInput: async (fixture) => ({
      body: { ...(await requestCode(fixture)), role: 'candidate', language: 'fr' },
    }),
    isSingleUse: true,
  },
  { route: 'GET /geo/postal', createInput: () => ({ query: { country: 'CA', code: 'm5v2t6' } }) },
  {
    route: 'GET /geo/cities',
    createInput: () => ({ query: { country: 'CA', region: 'ON', query: 'tor' } }),
  },
  {
    route: 'GET /geo/location',
    createInput: () => ({
      query: { country: 'CA', region: 'ON', postalCode: 'M5V 2T6', city: 'Toronto' },
    }),
  },
  { route: 'GET /privacy' },
  { route: 'GET /terms' },
  { route: 'GET /delete-account' },
  { route: 'POST /delete-account', createInput: () => ({ form: { email: 'new@example.com' } }) },
  {
    route: 'POST /delete-account/confirm',
    createInput: async (fixture) => ({ form: await requestCode(fixture) }),
    isSingleUse: true,
  },
  { route: 'GET /unsubscribe', createInput: createUnsubscribeInput },
  { route: 'POST /unsubscribe', createInput: createUnsubscribeInput },
  { route: 'GET /open', createInput: () => ({ query: { link: 'cuspday://inbox' } }) },
];

export const PUBLIC_ROWS: RouteRow[] = ROWS.map((row) => ({ ...row, roles: ANONYMOUS }));
