import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { listItems } from '@/tests/support/requests';
import { setUpTestServer } from '@/tests/support/test-server';
import { createDeployment } from './support/deployment';
import { postFutureShift } from './support/requests';

// tests/server/routes sends repeated and invalid requests to every route, in process.

const server = setUpTestServer();

it('creates one shift for a posting that is sent to two instances', async () => {
  const deployment = await createDeployment(server);
  const instances = await Promise.all([deployment.startInstance(), deployment.startInstance()]);
  const office = await server.createOffice();
  const postingId = randomUUID();

  await Promise.all(
    instances.map(({ createClient }) =>
      postFutureShift(createClient(office), { postingId }).expect(200),
    ),
  );

  expect(await listItems(office, '/shifts')).toHaveLength(1);
});

it('returns a 4xx for each kind of invalid input', async () => {
  const instance = await (await createDeployment(server)).startInstance();
  const office = instance.createClient(await server.createOffice());

  await office.api.post('/shifts').type('json').send('{"dates":').expect(400);
  await office.api.get('/shifts/1').expect(400);
  await office.api.get('/shifts?cursor=x').expect(400);
  await postFutureShift(office, { notes: 'a\0b' }).expect(400);
  await postFutureShift(office, { dates: ['2027-02-30'] }).expect(400);
  await postFutureShift(office, { notes: 'x'.repeat(70_000) }).expect(413);
});
