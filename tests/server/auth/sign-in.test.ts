import { describe, expect, it, vi } from 'vitest';
import { signInCodes } from '@/drizzle/schema/users';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/shared/rules/time';
import { setUpTestServer } from '@/tests/support/test-server';

const server = setUpTestServer();
const email = 'maya@example.com';

function postCodeRequest(body = {}) {
  return server.api.post('/auth/code').send({ email, ...body });
}

async function requestCode() {
  await postCodeRequest().expect(200);
  return server.readSignInCode(email);
}

function verifyCode(code, body = {}) {
  return server.api.post('/auth/verify').send({ email, code, role: 'candidate', ...body });
}

function getIncorrectCode(code) {
  return code === '000000' ? '000001' : '000000';
}

describe('POST /auth/code', () => {
  it('stores only a bcrypt hash of the code', async () => {
    await requestCode();

    const [row] = await server.db.select().from(signInCodes);

    expect(row.codeHash).toMatch(/^\$2b\$.{56}$/);
  });

  it('answers the same whether or not the account exists', async () => {
    const responseWithoutAccount = await postCodeRequest();
    await server.createCandidate({ email });

    const responseWithAccount = await postCodeRequest();

    expect(responseWithAccount.text).toBe(responseWithoutAccount.text);
  });

  it('writes the e-mail in the requested language', async () => {
    await postCodeRequest({ language: 'fr' });

    expect(server.emails[0].subject).toMatch(/^\d{6} est votre code Cuspday$/);
  });

  it('returns 400 with the field for a malformed address', async () => {
    const response = await postCodeRequest({ email: 'maya@' }).expect(400);

    expect(response.body.error.fields.email.code).toBe('invalid_email');
  });

  it('returns 429 for the sixth code in an hour', async () => {
    await Promise.all(Array.from({ length: 5 }, requestCode));

    const response = await postCodeRequest().expect(429);

    expect(response.body.error).toMatchObject({ code: 'rate_limited', params: { minutes: 60 } });
  });

  it('sends codes again after an hour', async () => {
    await Promise.all(Array.from({ length: 5 }, requestCode));
    server.clock.advance(HOUR_MS);

    expect((await postCodeRequest()).status).toBe(200);
  });

  it('does not count a failed send against the hourly limit', async () => {
    await Promise.all(Array.from({ length: 4 }, requestCode));
    vi.spyOn(server.context.mailer, 'send').mockRejectedValueOnce(new Error('ECONNREFUSED'));
    await postCodeRequest().expect(503);

    expect((await postCodeRequest()).status).toBe(200);
  });
});

describe('POST /auth/verify', () => {
  it('creates an account with the chosen role on first sign-in', async () => {
    const { body } = await verifyCode(await requestCode(), { role: 'office' });

    const response = await server.api.get('/me').auth(body.token, { type: 'bearer' });

    expect(response.body).toMatchObject({ email, role: 'office', office: null });
  });

  it('keeps the role of an existing account', async () => {
    await server.createOffice({ email });

    const response = await verifyCode(await requestCode(), { role: 'candidate' });

    expect(response.body.user.role).toBe('office');
  });

  it('returns 403 when a new account asks for the coordinator role', async () => {
    const response = await verifyCode(await requestCode(), { role: 'coordinator' });

    expect(response.status).toBe(403);
  });

  it('ignores case and surrounding spaces in the address', async () => {
    const response = await verifyCode(await requestCode(), { email: ' Maya@Example.COM ' });

    expect(response.body.user.email).toBe(email);
  });

  it('ignores spaces in a pasted code', async () => {
    const code = await requestCode();

    expect((await verifyCode(` ${code.slice(0, 3)} ${code.slice(3)} `)).status).toBe(200);
  });

  it('returns 401 for an incorrect code', async () => {
    const response = await verifyCode(getIncorrectCode(await requestCode())).expect(401);

    expect(response.body.error.code).toBe('code_incorrect');
  });

  it.each([
    [10 * MINUTE_MS, 200],
    [10 * MINUTE_MS + 1, 401],
  ])('answers a code that is %i ms old with %i', async (ageMs, expectedStatus) => {
    const code = await requestCode();
    server.clock.advance(ageMs);

    expect((await verifyCode(code)).status).toBe(expectedStatus);
  });

  it('accepts a code once among concurrent requests', async () => {
    const code = await requestCode();

    const responses = await Promise.all([verifyCode(code), verifyCode(code)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 401]);
  });

  it('refuses a code that a newer one replaced', async () => {
    const replacedCode = await requestCode();
    await requestCode();

    expect((await verifyCode(replacedCode)).status).toBe(401);
  });

  it('compares 5 of 50 parallel guesses', async () => {
    const incorrectCode = getIncorrectCode(await requestCode());
    const runInWorker = vi.spyOn(server.context.workerPool, 'run');

    await Promise.all(Array.from({ length: 50 }, () => verifyCode(incorrectCode)));

    expect(runInWorker.mock.calls.filter(([name]) => name === 'compareCode')).toHaveLength(5);
  });

  it('logs neither the address, the code nor the token', async () => {
    const code = await requestCode();
    const { body } = await verifyCode(code);
    await server.api.get('/me').auth(body.token, { type: 'bearer' });

    const log = server.logLines.join('');

    expect(log).toContain('/auth/verify');
    expect([email, `"${code}"`, body.token].filter((secret) => log.includes(secret))).toEqual([]);
  });
});

describe('sessions', () => {
  it('revokes the token at sign-out', async () => {
    const candidate = await server.createCandidate();

    await candidate.api.post('/auth/signout').expect(200);

    expect((await candidate.api.get('/me')).status).toBe(401);
  });

  it('expires the token after 90 days', async () => {
    const candidate = await server.createCandidate();

    server.clock.advance(90 * DAY_MS);

    expect((await candidate.api.get('/me')).status).toBe(401);
  });
});
