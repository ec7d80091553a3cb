import { isNull } from 'drizzle-orm';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { notifications } from '@/drizzle/schema/notifications';
import { deliverNotifications } from '@/server/notifications/deliver-notifications';
import { readUnsubscribeToken } from '@/server/notifications/unsubscribe-token';
import { MINUTE_MS } from '@/shared/rules/time';
import { insertNotifications } from '@/tests/support/notifications';
import { setUpTestServer } from '@/tests/support/test-server';

const server = setUpTestServer();

function countUnattempted() {
  return server.db.$count(notifications, isNull(notifications.attemptedAt));
}

function listWarnings() {
  return server.logLines.filter((line) => line.startsWith('{"level":40'));
}

describe('with a push gateway', () => {
  it('sends the text in the language of the recipient, with the link', async () => {
    const candidate = await server.createCandidate({ language: 'fr' });
    await insertNotifications(server, candidate);

    await deliverNotifications(server.context);

    expect(server.push.sent).toEqual([
      { userId: candidate.userId, title: 'Titre', body: 'Corps', link: 'cuspday://shifts' },
    ]);
  });

  it('sends each of 5,000 notifications once when three runs are concurrent', async () => {
    await insertNotifications(server, await server.createCandidate(), { count: 5000 });

    await Promise.all([1, 2, 3].map(() => deliverNotifications(server.context)));

    expect(server.push.sent).toHaveLength(5000);
  });

  it('does not repeat a failed send', async () => {
    await insertNotifications(server, await server.createCandidate());
    server.push.shouldFail = true;
    await deliverNotifications(server.context);
    server.push.shouldFail = false;

    await deliverNotifications(server.context);

    expect(server.push.sent).toEqual([]);
    expect(listWarnings()).toHaveLength(1);
  });

  it('logs a warning and returns when the gateway never responds', async () => {
    await insertNotifications(server, await server.createCandidate());
    server.context.pushGateway = { ...server.push, send: () => new Promise(() => {}) };

    await deliverNotifications(server.context);

    expect(listWarnings()).toHaveLength(1);
  });

  it('marks only the batch in flight as attempted', async () => {
    await insertNotifications(server, await server.createCandidate(), { count: 300 });
    let resolveSends;
    const pendingSend = new Promise<void>((resolve) => (resolveSends = resolve));
    const send = vi.fn(() => pendingSend);
    server.context.pushGateway = { ...server.push, send };

    const delivery = deliverNotifications(server.context);
    await vi.waitUntil(() => send.mock.calls.length > 0, { timeout: 10_000 });

    expect(await countUnattempted()).toBe(50);
    resolveSends();
    await delivery;
  });

  it('sends another notification in the first batch, ahead of older match alerts', async () => {
    const office = await server.createOffice();
    await insertNotifications(server, await server.createCandidate(), { count: 600 });
    server.clock.advance(MINUTE_MS);
    await insertNotifications(server, office, { type: 'shift_filled' });

    await deliverNotifications(server.context);

    const sendIndex = server.push.sent.findIndex(({ userId }) => userId === office.user.id);
    expect(sendIndex).toBeGreaterThanOrEqual(0);
    expect(sendIndex).toBeLessThan(250);
  });
});

describe('without a push gateway', () => {
  beforeEach(() => {
    server.context.pushGateway = null;
  });

  it('e-mails the notification with a link that opens the app', async () => {
    const candidate = await server.createCandidate({ language: 'fr' });
    await insertNotifications(server, candidate);

    await deliverNotifications(server.context);

    expect(server.emails).toMatchObject([{ to: candidate.user.email, subject: 'Titre' }]);
    expect(server.emails[0].text).toContain('/open?link=cuspday%3A%2F%2Fshifts&language=fr');
  });

  it('gives a match alert an unsubscribe link and header for its recipient', async () => {
    const candidate = await server.createCandidate();
    await insertNotifications(server, candidate);

    await deliverNotifications(server.context);

    const [{ text, headerLines }] = server.emails;
    const [, token] = text.match(/unsubscribe\?token=([^&]+)/);
    expect(await readUnsubscribeToken(server.context, token)).toBe(candidate.userId);
    expect(headerLines.find((line) => line.startsWith('List-Unsubscribe:'))).toContain(token);
  });

  it('gives another notification no unsubscribe link', async () => {
    await insertNotifications(server, await server.createOffice(), { type: 'shift_filled' });

    await deliverNotifications(server.context);

    expect(JSON.stringify(server.emails[0])).not.toMatch(/unsubscribe/i);
  });

  it('sends more e-mails than one batch holds', async () => {
    await insertNotifications(server, await server.createCandidate(), { count: 20 });

    await deliverNotifications(server.context);

    expect(server.emails).toHaveLength(20);
  });
});

it('refuses a session token as an unsubscribe token', async () => {
  const candidate = await server.createCandidate();

  expect(await readUnsubscribeToken(server.context, candidate.token)).toBeUndefined();
});
