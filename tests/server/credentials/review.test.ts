import { beforeEach, describe, expect, it } from 'vitest';
import { auditEvents } from '@/drizzle/schema/audit';
import { MINUTE_MS } from '@/shared/rules/time';
import { uploadCredential } from '@/tests/support/requests';
import { setUpTestServer } from '@/tests/support/test-server';

const server = setUpTestServer();
const reason = 'The expiry date is cut off.';
let candidate, coordinator, credential;

beforeEach(async () => {
  candidate = await server.createCandidate();
  coordinator = await server.createCoordinator();
  credential = await server.createCredential(candidate, { status: 'pending' });
});

function postDecision(decision, body?) {
  return coordinator.api.post(`/credentials/${credential.id}/${decision}`).send(body);
}

describe('GET /credentials', () => {
  it('gives a candidate only their own credentials', async () => {
    await server.createVerifiedCandidate();

    const { body } = await candidate.api.get('/credentials');

    expect(body).toMatchObject({ items: [{ id: credential.id }], nextCursor: null });
  });

  it('gives a coordinator the pending credentials, oldest first', async () => {
    await server.createVerifiedCandidate();
    server.clock.advance(MINUTE_MS);
    const newer = await server.createCredential(candidate, { status: 'pending' });

    const { body } = await coordinator.api.get('/credentials');

    expect(body.items).toMatchObject([
      { id: credential.id, candidateName: 'Maya Tremblay' },
      { id: newer.id },
    ]);
  });

  it('paginates the credentials of the requested status', async () => {
    await Promise.all(Array.from({ length: 21 }, () => server.createCredential(candidate)));
    const cursor = (await coordinator.api.get('/credentials?status=verified')).body.nextCursor;

    const { body } = await coordinator.api.get('/credentials?status=verified').query({ cursor });

    expect(body).toMatchObject({ items: [{ status: 'verified' }], nextCursor: null });
  });
});

describe('GET /credentials/:id', () => {
  it('lists the candidate’s other credentials as history', async () => {
    const cpr = await server.createCredential(candidate, { type: 'cpr' });

    const { body } = await coordinator.api.get(`/credentials/${credential.id}`);

    expect(body.history).toMatchObject([{ id: cpr.id }]);
  });

  it('gives the reason for which the previous upload was rejected', async () => {
    await postDecision('reject', { reason });
    await uploadCredential(candidate, { id: credential.id });

    const { body } = await coordinator.api.get(`/credentials/${credential.id}`);

    expect(body.previousRejectReason).toBe(reason);
  });
});

describe('verify', () => {
  it('sets the status to verified', async () => {
    const { body } = await postDecision('verify').expect(200);

    expect(body.status).toBe('verified');
  });

  it('notifies once for concurrent repeats', async () => {
    await Promise.all([1, 2, 3].map(() => postDecision('verify').expect(200)));

    expect(await server.listNotifications(candidate)).toMatchObject([
      { text: { en: { title: 'Your license is verified' } } },
    ]);
  });

  it('records one audit event for concurrent repeats', async () => {
    await Promise.all([1, 2, 3].map(() => postDecision('verify').expect(200)));

    expect(await server.db.select().from(auditEvents)).toMatchObject([
      { action: 'credential_verified', actorUserId: coordinator.user.id },
    ]);
  });

  it('returns 409 when the candidate replaced the upload that the coordinator saw', async () => {
    await uploadCredential(candidate, { id: credential.id });

    const { body } = await postDecision('verify', { expectedFileKey: credential.fileKey });

    expect(body.error.code).toBe('credential_changed');
  });

  it('lets one of a concurrent verification and rejection succeed', async () => {
    const responses = await Promise.all([
      postDecision('verify'),
      postDecision('reject', { reason }),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});

describe('reject', () => {
  it('shows the reason to the candidate', async () => {
    await postDecision('reject', { reason }).expect(200);

    const { body } = await candidate.api.get('/credentials');
    expect(body.items).toMatchObject([{ status: 'rejected', rejectReason: reason }]);
  });

  it('requires a reason', async () => {
    await postDecision('reject', { reason: ' ' }).expect(400);
  });
});
