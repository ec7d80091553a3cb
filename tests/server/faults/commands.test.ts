import { expect, it } from 'vitest';
import { users } from '@/drizzle/schema/users';
import { setUpTestServer } from '@/tests/support/test-server';
import { createDeployment } from './support/deployment';

const server = setUpTestServer();

it('exits and names each missing or invalid setting', async () => {
  const deployment = await createDeployment(server);

  const result = deployment.runBundle('main', [], { SESSION_SECRET: 'short', SMTP_URL: '' });

  await expect(result).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/SESSION_SECRET is invalid.*\nSMTP_URL is not set/),
  });
});

it('exits and names DATABASE_URL when the database does not exist', async () => {
  const deployment = await createDeployment(server);

  const result = deployment.runBundle('main', [], {
    DATABASE_URL: `${server.context.settings.DATABASE_URL}_missing`,
  });

  await expect(result).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('DATABASE_URL'),
  });
});

it('exits with PostgreSQL’s reason when a migration fails', async () => {
  const deployment = await createDeployment(server);
  const readOnlyUrl = new URL(server.context.settings.DATABASE_URL);
  readOnlyUrl.searchParams.set('options', '--default_transaction_read_only=on');

  const result = deployment.runBundle('cli', ['migrate'], { DATABASE_URL: readOnlyUrl.href });

  await expect(result).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('read-only transaction'),
  });
});

it('logs at start-up that it has no push gateway', async () => {
  const deployment = await createDeployment(server);

  const instance = await deployment.startInstance();

  expect(instance.logLines.join()).toContain('no push gateway');
});

it('creates a coordinator with a normalized address', async () => {
  const deployment = await createDeployment(server);

  await deployment.runBundle('cli', ['create-coordinator', ' Ana@Example.com']);

  expect(await server.db.select().from(users)).toMatchObject([
    { email: 'ana@example.com', role: 'coordinator' },
  ]);
});

it('refuses to make an existing candidate a coordinator', async () => {
  const deployment = await createDeployment(server);
  const { user } = await server.createCandidate();

  const result = deployment.runBundle('cli', ['create-coordinator', user.email]);

  await expect(result).rejects.toMatchObject({ stderr: expect.stringContaining('role candidate') });
});
