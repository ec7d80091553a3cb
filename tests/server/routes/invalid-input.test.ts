import { describe, expect, it } from 'vitest';
import { rateLimits } from '@/drizzle/schema/rate-limits';
import { MAX_FILE_BYTES } from '@/shared/rules/documents';
import { setUpBuiltServer } from '@/tests/support/built-server/set-up-built-server';
import { uploadCredential } from '@/tests/support/requests';
import {
  INVALID_CURSORS,
  MALFORMED_BODIES,
  listBoundaryValues,
  listInvalidValues,
} from './support/input-values';
import { listMutations } from './support/mutate-input';
import { sendRequest } from './support/send-request';
import { setUpFixture } from './support/set-up-fixture';
import { ROUTE_CASES } from './table';

const server = setUpBuiltServer();
const { fixture, restoreFixture } = setUpFixture(server);

/** Sends each mutation of the route's valid input to the unchanged fixture. */
async function sendMutations({ route, isWrite, createInput, getOwner }, listValues) {
  const results: { description: string; status: number }[] = [];
  for (const { description, input } of listMutations(await createInput(fixture), listValues)) {
    // Uploads are counted before they are parsed, so a 429 would hide the result of the validation.
    if (input.file) await server.db.delete(rateLimits);
    const { status } = await sendRequest(getOwner(fixture), route, input);
    results.push({ description, status });
    if (isWrite && status === 200) {
      await restoreFixture();
      await createInput(fixture);
    }
  }
  return results;
}

describe.each(ROUTE_CASES.filter(({ hasInput }) => hasInput))('$route as $role', (routeCase) => {
  it('returns a 4xx for each invalid value of each field', async () => {
    const results = await sendMutations(routeCase, listInvalidValues);

    expect(results.filter(({ status }) => status < 400 || status >= 500)).toEqual([]);
  });

  it('returns no 5xx for an omitted field or a boundary value', async () => {
    const results = await sendMutations(routeCase, listBoundaryValues);

    expect(results.filter(({ status }) => status >= 500)).toEqual([]);
  });
});

describe.each(ROUTE_CASES.filter(({ isPaginated }) => isPaginated))(
  '$route as $role',
  ({ route, createInput, getOwner }) => {
    it('returns 400 for each invalid cursor', async () => {
      const input = await createInput(fixture);

      for (const cursor of INVALID_CURSORS) {
        await sendRequest(getOwner(fixture), route, input).query({ cursor }).expect(400);
      }
    });
  },
);

describe.each(ROUTE_CASES.filter(({ isWrite, role, roles }) => isWrite && role === roles[0]))(
  '$route',
  ({ route, createInput, getOwner, hasOptionalBody }) => {
    /** The valid request without its body. */
    function startRequest({ params, query }) {
      return sendRequest(getOwner(fixture), route, { params, query });
    }

    it('returns 400 for each malformed JSON body', async () => {
      const input = await createInput(fixture);

      for (const body of MALFORMED_BODIES) {
        await startRequest(input).type('json').send(body).expect(400);
      }
    });

    it('returns 413 for an oversized body', async () => {
      const input = await createInput(fixture);

      await startRequest(input)
        .send({ ...input.body, padding: 'x'.repeat(70_000) })
        .expect(413);
    });

    it('returns 400 for a missing body only if it requires one', async () => {
      const input = await createInput(fixture);
      const isBodyRequired = (input.body || input.form) && !hasOptionalBody;

      await startRequest(input).expect(isBodyRequired ? 400 : 200);
    });
  },
);

it('returns 413 for an oversized upload', async () => {
  const content = Buffer.alloc(MAX_FILE_BYTES + 1);

  const { status } = await uploadCredential(fixture.candidate, { content });

  expect(status).toBe(413);
});
