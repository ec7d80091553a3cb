import { describe, expect, it } from 'vitest';
import { ROLES } from '@/shared/enums';
import { dumpTables } from '@/tests/support/dump-tables';
import { setUpTestServer } from '@/tests/support/test-server';
import { sendRequest } from './support/send-request';
import { setUpFixture } from './support/set-up-fixture';
import { ROUTE_CASES } from './table';

const server = setUpTestServer();
const { fixture } = setUpFixture(server);
const AUTHENTICATED_CASES = ROUTE_CASES.filter(({ role }) => role !== 'anonymous');

describe.each(ROUTE_CASES)('$route as $role', ({ route, createInput, getOwner }) => {
  it('returns 200 to the owner', async () => {
    const input = await createInput(fixture);

    const { status, text } = await sendRequest(getOwner(fixture), route, input);

    expect(status, text).toBe(200);
  });
});

describe.each(AUTHENTICATED_CASES.filter(({ role, roles }) => role === roles[0]))(
  '$route',
  ({ route, roles, createInput }) => {
    it('returns 401 without a session, and 403 to each other role', async () => {
      const input = await createInput(fixture);

      await sendRequest(server, route, input).expect(401);
      for (const otherRole of ROLES.filter((role) => !roles.includes(role))) {
        await sendRequest(fixture[otherRole], route, input).expect(403);
      }
    });
  },
);

describe.each(AUTHENTICATED_CASES)('$route as another $role', (routeCase) => {
  const { route, role, isWrite, otherUserStatus, createInput, getOwnRecordId } = routeCase;

  it(`returns ${otherUserStatus}`, async () => {
    const input = await createInput(fixture);

    const { status, text } = await sendRequest(fixture.otherUsers[role], route, input);

    expect(status, text).toBe(otherUserStatus);
  });

  if (isWrite && otherUserStatus === 404) {
    it('changes no row except a rate limit', async () => {
      const input = await createInput(fixture);
      const expectedRows = {
        ...(await dumpTables(server)),
        'public.rate_limits': expect.any(Array),
      };

      await sendRequest(fixture.otherUsers[role], route, input);

      expect(await dumpTables(server)).toEqual(expectedRows);
    });
  }

  if (getOwnRecordId && role !== 'coordinator') {
    it('omits a record that the owner receives', async () => {
      const input = await createInput(fixture);
      const recordId = getOwnRecordId(fixture, role);

      const ownerResponse = await sendRequest(fixture[role], route, input);
      const otherResponse = await sendRequest(fixture.otherUsers[role], route, input);

      expect(ownerResponse.text).toContain(recordId);
      expect(otherResponse.text).not.toContain(recordId);
    });
  }
});

describe.each(AUTHENTICATED_CASES.filter(({ role }) => role !== 'coordinator'))(
  '$route as a new $role without a profile',
  ({ route, role, otherUserStatus, createInput }) => {
    it(`returns ${otherUserStatus} or requires onboarding`, async () => {
      const input = await createInput(fixture);

      const { status, body } = await sendRequest(await server.createUser(role), route, input);

      expect([otherUserStatus, 'onboarding_required']).toContain(
        status === 409 ? body.error.code : status,
      );
    });
  },
);
