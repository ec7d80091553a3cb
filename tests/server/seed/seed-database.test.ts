import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { seedDatabase } from '@/dev/seed/seed-database';
import { TEST_LOGINS, type TestLogin } from '@/dev/test-logins';
import { users } from '@/drizzle/schema/users';
import { createSession } from '@/server/auth/sessions';
import { setUpTestServer } from '@/tests/support/test-server';

const server = setUpTestServer();

const LIST_PATHS = {
  torontoCandidate: [
    '/shifts/feed',
    '/shifts/skipped',
    '/conversations/unread',
    '/jobs/feed',
    '/applications',
    '/blocks',
  ],
  austinOffice: ['/time-entries?status=submitted', '/favorites', '/blocks', '/jobs?status=closed'],
  coordinator: ['/credentials', '/time-entries?status=disputed', '/deletion-requests'],
};

async function listItemsAsLogin({ email }: TestLogin, path: string) {
  const [user] = await server.db.select().from(users).where(eq(users.email, email));
  const token = await createSession(server.context, server.db, user);
  return (await server.api.get(path).auth(token, { type: 'bearer' }).expect(200)).body.items;
}

it.each([
  ['a weekday morning', '2027-01-11T08:10:00-05:00', '2027-01-11T08:30:00-05:00'],
  ['the last minute of a year', '2027-12-31T23:59:00-05:00', '2028-01-01T00:00:00-05:00'],
  ['the start of daylight saving time', '2027-03-14T01:45:00-05:00', '2027-03-14T03:00:00-04:00'],
  ['the end of daylight saving time', '2027-11-07T01:15:00-05:00', '2027-11-07T01:30:00-05:00'],
])('books the test login from the next half hour at %s', async (_title, now, expectedStartsAt) => {
  server.clock.set(now);

  await seedDatabase(server.context);

  const [shift] = await listItemsAsLogin(TEST_LOGINS.torontoCandidate, '/shifts?status=filled');
  expect(shift.startsAt).toBe(expectedStartsAt);
});

it('leaves no list of the test logins empty', async () => {
  await seedDatabase(server.context);

  for (const [loginName, paths] of Object.entries(LIST_PATHS)) {
    for (const path of paths) {
      expect(
        await listItemsAsLogin(TEST_LOGINS[loginName], path),
        `${loginName} ${path}`,
      ).not.toEqual([]);
    }
  }
});
