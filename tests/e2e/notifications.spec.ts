import { createLink } from '@/shared/links';
import { expect, test } from '@/tests/support/browser-test';
import { insertNotifications, tapPushNotification } from '@/tests/support/notifications';

test('opens the subject of an inbox row', async ({ server, openApp }) => {
  const candidate = await server.createVerifiedCandidate();
  const shift = await server.createShift(await server.createOffice());
  await insertNotifications(server, candidate, { link: createLink('ShiftDetail', shift.id) });
  const app = await openApp(candidate);
  await app.tapButton('Inbox, 1 waiting');

  await app.tapButton(/^Title/);

  await expect(app.getButton('Accept shift')).toBeVisible();
});

test('lowers the unread count when a row is opened', async ({ server, openApp }) => {
  const candidate = await server.createVerifiedCandidate();
  await insertNotifications(server, candidate, { count: 2, link: createLink('ShiftFeed') });
  const app = await openApp(candidate, '/inbox');

  await app
    .getButton(/^Title/)
    .first()
    .click();

  await expect(app.getButton('Inbox, 1 waiting')).toBeVisible();
});

test('says that the shift of a tapped notification has been filled', async ({
  server,
  openApp,
}) => {
  const { shift } = await server.createBookedShift(
    await server.createOffice(),
    await server.createCandidate(),
  );
  const app = await openApp(await server.createVerifiedCandidate());
  await app.getText('No shifts in your area yet').waitFor();

  await tapPushNotification(app, createLink('ShiftDetail', shift.id));

  await expect(app.getText('This shift has been filled.')).toBeVisible();
});

test('opens the inbox for a link that this build does not know', async ({ server, openApp }) => {
  const app = await openApp(await server.createVerifiedCandidate());
  await app.getText('No shifts in your area yet').waitFor();

  await tapPushNotification(app, 'cuspday://unknown/screen');

  await expect(app.getText('You’re all caught up')).toBeVisible();
});

test('registers the push token after the permission is granted', async ({ server, openApp }) => {
  const { token } = await server.createVerifiedCandidate();
  const app = await openApp();
  await app.getButton(/I’m a candidate/).waitFor();
  await app.updateDevice({ token, pushPermission: 'undetermined' });
  await app.restart();

  await app.tapButton(/Turn on notifications/);

  await expect.poll(() => server.push.registeredTokens).toEqual(['preview-push-token']);
});
