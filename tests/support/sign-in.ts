import type { AppDriver } from './app-driver';

/** Goes from Welcome to the code screen. */
export async function requestCode(app: AppDriver, role: 'candidate' | 'office', email: string) {
  await app.tapButton(role === 'candidate' ? /I’m a candidate/ : /I’m an office/);
  await app.fillField('E-mail', email);
  await app.tapButton('Send code');
  await app.getField('6-digit code').waitFor();
}

export async function signIn(app: AppDriver, role: 'candidate' | 'office', email: string) {
  await requestCode(app, role, email);
  await app.fillField('6-digit code', app.server.readSignInCode(email));
}
