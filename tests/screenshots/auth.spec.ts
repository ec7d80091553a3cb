import { test } from '@/tests/support/browser-test';
import { captureContent, captureState } from '@/tests/support/capture';
import { requestCode } from '@/tests/support/sign-in';

test('welcome', async ({ openApp }) => {
  const app = await openApp();
  await app.getButton(/I’m a candidate/).waitFor();
  await captureContent(app, 'auth/welcome');
});

test('e-mail form', async ({ openApp }) => {
  const app = await openApp();
  await app.tapButton(/I’m a candidate/);
  await captureContent(app, 'auth/email');

  await app.fillField('E-mail', 'maya@');
  await app.tapButton('Send code');
  await captureState(app, 'auth/email-invalid');

  await app.fillField('E-mail', 'maya@example.com');
  await app.updateDevice({ isOnline: false });
  await app.tapButton('Send code');
  await captureState(app, 'auth/email-offline');
});

test('code form', async ({ server, openApp }) => {
  const app = await openApp();
  await requestCode(app, 'candidate', 'maya@example.com');
  await app.fillField('6-digit code', '042');
  await captureContent(app, 'auth/code');

  await app.setTime('2027-01-11T09:00:00-05:00');
  await app.fillField('6-digit code', server.readSignInCode('maya@example.com'));
  await app.getText('That code has expired').waitFor();
  await captureState(app, 'auth/code-expired');
});
