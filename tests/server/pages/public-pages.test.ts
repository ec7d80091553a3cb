import { describe, expect, it } from 'vitest';
import { createUnsubscribeToken } from '@/server/notifications/unsubscribe-token';
import { LINK_PATHS, createLink } from '@/shared/links';
import { setUpTestServer } from '@/tests/support/test-server';

const server = setUpTestServer();

function postForm(path, fields) {
  return server.api.post(path).type('form').send(fields);
}

async function getUser({ api }) {
  return (await api.get('/me')).body;
}

describe.each(['/privacy', '/terms', '/delete-account'])('GET %s', (path) => {
  it.each([
    ['', '*', 'en'],
    ['', 'fr-CA,en;q=0.8', 'fr'],
    ['?language=en', 'fr-CA', 'en'],
    ['?language=de', 'de', 'en'],
  ])('answers query %j and Accept-Language %j in %s', async (query, header, expectedLanguage) => {
    const { text } = await server.api
      .get(path + query)
      .set('Accept-Language', header)
      .expect(200);

    expect(text).toContain(`<html lang="${expectedLanguage}">`);
  });

  it('allows no script', async () => {
    const { headers } = await server.api.get(path);

    expect(headers['content-security-policy']).toMatch(/^default-src 'none'/);
    expect(headers['content-security-policy']).not.toContain('script-src');
  });

  it('does not upgrade requests to https', async () => {
    const { headers } = await server.api.get(path);

    expect(headers['content-security-policy']).not.toContain('upgrade-insecure-requests');
  });
});

describe('/delete-account', () => {
  const email = 'maya@example.com';

  async function confirmDeletion() {
    await postForm('/delete-account', { email }).expect(200);
    return postForm('/delete-account/confirm', { email, code: server.readSignInCode(email) });
  }

  it('shows the same code form with and without an account', async () => {
    const { text: expectedText } = await postForm('/delete-account', { email });
    await server.createCandidate({ email });

    await postForm('/delete-account', { email }).expect(200, expectedText);
  });

  it('requests no deletion without a valid code', async () => {
    const candidate = await server.createCandidate({ email });

    await postForm('/delete-account/confirm', { email, code: '123456' }).expect(401);

    expect((await getUser(candidate)).deletionRequestedAt).toBeNull();
  });

  it('requests the deletion of a suspended account', async () => {
    const { userId } = await server.createCandidate({ email });
    const coordinator = await server.createCoordinator();
    await coordinator.api.post(`/users/${userId}/suspend`).send({ reason: 'No-shows' });

    await confirmDeletion();

    const { body } = await coordinator.api.get('/deletion-requests');
    expect(body.items).toMatchObject([{ id: userId }]);
  });

  it('requests no deletion of a coordinator', async () => {
    const coordinator = await server.createCoordinator({ email });

    const { text } = await confirmDeletion();

    expect(text).toContain('Nothing to delete');
    expect((await getUser(coordinator)).deletionRequestedAt).toBeNull();
  });

  it('keeps an invalid address in the form, escaped', async () => {
    const { text } = await postForm('/delete-account', { email: '"><b>maya' }).expect(400);

    expect(text).toContain('value="&quot;&gt;&lt;b&gt;maya"');
  });

  it('returns an HTML 400 without a body', async () => {
    await server.api.post('/delete-account').expect(400).expect('Content-Type', /html/);
  });
});

describe('/unsubscribe', () => {
  async function createSubscriber() {
    const candidate = await server.createCandidate();
    const token = await createUnsubscribeToken(server.context, candidate.userId);
    return { candidate, path: `/unsubscribe?token=${token}` };
  }

  it('changes nothing on GET', async () => {
    const { candidate, path } = await createSubscriber();

    await server.api.get(path).expect(200);

    expect((await getUser(candidate)).candidateProfile.alertsOn).toBe(true);
  });

  it('turns alerts off on a one-click POST', async () => {
    const { candidate, path } = await createSubscriber();

    await postForm(path, { 'List-Unsubscribe': 'One-Click' }).expect(200);

    expect((await getUser(candidate)).candidateProfile.alertsOn).toBe(false);
  });

  it('returns 400 for a session token', async () => {
    const { token } = await server.createCandidate();

    await server.api.post('/unsubscribe').query({ token }).expect(400);
  });
});

describe('GET /open', () => {
  it.each(Object.keys(LINK_PATHS))('links to the screen %s', async (screenName) => {
    const link = createLink(
      screenName as keyof typeof LINK_PATHS,
      '00000000-0000-4000-8000-000000000001',
    );

    const { text } = await server.api.get('/open').query({ link }).expect(200);

    expect(text).toContain(`href="${link}"`);
  });

  it.each([
    'https://example.com',
    'javascript:void(0)',
    'cuspday://unknown',
    'cuspday://inbox"',
    '',
  ])('returns 400 for the link %j', async (link) => {
    await server.api.get('/open').query({ link }).expect(400);
  });
});
