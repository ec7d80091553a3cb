import { expect, it } from 'vitest';
import { dumpTables } from '@/tests/support/dump-tables';
import { setUpTestServer } from '@/tests/support/test-server';
import { PERSONAL_VALUES, populateAccounts } from './populate-accounts';

const server = setUpTestServer();

it('has rows of every table except those that hold only hashes', async () => {
  const { candidate, office } = await populateAccounts(server);
  const tableNames = Object.keys(await dumpTables(server)).filter((name) =>
    name.startsWith('public.'),
  );

  const responses = [await candidate.api.get('/me/export'), await office.api.get('/me/export')];

  const exportedNames = responses
    .flatMap(({ body }) => Object.keys(body).filter((key) => body[key].length > 0))
    .map((key) => `public.${key.replace(/[A-Z]/g, '_$&').toLowerCase()}`);
  expect(tableNames.filter((name) => !exportedNames.includes(name)).sort()).toEqual([
    'public.credential_files',
    'public.rate_limits',
    'public.sign_in_codes',
  ]);
});

it('contains each of a candidate’s personal values', async () => {
  const { candidate } = await populateAccounts(server);

  const { text } = await candidate.api.get('/me/export');

  expect(PERSONAL_VALUES.candidate.filter((value) => !text.includes(value))).toEqual([]);
});

it('gives an office no home or clock position of a candidate', async () => {
  const { office } = await populateAccounts(server);

  const { text } = await office.api.get('/me/export').expect(200);

  expect(text).not.toMatch(/M4K 1N2|43\.67671|43\.71717|DistanceMeters/);
});

it('omits a block by the other side', async () => {
  const { candidate } = await populateAccounts(server);

  const { body } = await candidate.api.get('/me/export');

  expect(body.userBlocks).toEqual([]);
});

it('exports an account without a profile', async () => {
  const { api, user } = await server.createUser('office');

  const { body } = await api.get('/me/export');

  expect(body.users).toMatchObject([{ email: user.email }]);
});
