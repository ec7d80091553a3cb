import { isNotNull } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { sessions } from '@/drizzle/schema/users';
import { setUpTestServer } from '@/tests/support/test-server';

const server = setUpTestServer();

it('stores the token on the session and registers it with the gateway', async () => {
  const candidate = await server.createCandidate();

  await candidate.api.put('/me/push-token').send({ token: 'device-1' }).expect(200);

  expect(await server.db.select().from(sessions)).toMatchObject([{ pushToken: 'device-1' }]);
  expect(server.push.registeredTokens).toEqual(['device-1']);
});

it('succeeds when the gateway fails', async () => {
  const candidate = await server.createCandidate();
  server.push.shouldFail = true;

  await candidate.api.put('/me/push-token').send({ token: 'device-1' }).expect(200);
});

it('returns 400 for an empty token', async () => {
  const candidate = await server.createCandidate();

  await candidate.api.put('/me/push-token').send({ token: '' }).expect(400);
});

it('moves a push token to the session that registered it last', async () => {
  const previousUser = await server.createCandidate();
  const nextUser = await server.createCandidate();
  await previousUser.api.put('/me/push-token').send({ token: 'device-token' });

  await nextUser.api.put('/me/push-token').send({ token: 'device-token' });

  const holders = await server.db.select().from(sessions).where(isNotNull(sessions.pushToken));
  expect(holders).toMatchObject([{ userId: nextUser.userId }]);
});
