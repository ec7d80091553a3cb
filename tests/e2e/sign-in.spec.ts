import { expect, test } from '@/tests/support/browser-test';
import { requestCode, signIn } from '@/tests/support/sign-in';

const email = 'maya@example.com';

test('opens the tabs of the existing role, whichever role was picked', async ({
  server,
  openApp,
}) => {
  await server.createOffice({ email });
  const app = await openApp();

  await signIn(app, 'candidate', email);

  await expect(app.page.getByRole('tab', { name: 'Dashboard' })).toBeVisible();
});

test('explains an incorrect code and keeps it in the field', async ({ server, openApp }) => {
  const app = await openApp();
  await requestCode(app, 'candidate', email);
  const incorrectCode = server.readSignInCode(email) === '000000' ? '000001' : '000000';

  await app.fillField('6-digit code', incorrectCode);

  await expect(app.getText('That code isn’t right')).toBeVisible();
  await expect(app.getField('6-digit code')).toHaveValue(incorrectCode);
});

test('sends a new code after the countdown', async ({ server, openApp }) => {
  const app = await openApp();
  await requestCode(app, 'candidate', email);
  await app.setTime('2027-01-11T08:05:00-05:00');

  await app.tapButton('Send a new code');

  await expect.poll(() => server.emails.length).toBe(2);
});

test('retries the code request from the toast', async ({ openApp }) => {
  const app = await openApp();
  await app.tapButton(/I’m a candidate/);
  await app.fillField('E-mail', email);
  await app.updateDevice({ isOnline: false });
  await app.tapButton('Send code');
  await app.getButton('Retry').waitFor();
  await app.updateDevice({ isOnline: true });

  await app.tapButton('Retry');

  await expect(app.getText('Check your e-mail')).toBeVisible();
});

test('returns to Welcome when the session is revoked', async ({ server, openApp }) => {
  const candidate = await server.createCandidate();
  await candidate.api.post('/auth/signout');

  const app = await openApp(candidate);

  await expect(app.getButton(/I’m a candidate/)).toBeVisible();
});
