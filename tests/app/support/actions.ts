import { act, fireEvent, screen } from '@testing-library/react-native';

export async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => void fireEvent.press(button));
}

export async function pressText(text: string | RegExp) {
  const element = await screen.findByText(text);
  await act(async () => void fireEvent.press(element));
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** The routes that let `signIn` succeed as `user`. */
export function createSignInRoutes(user) {
  return {
    'POST /auth/code': { email: user.email },
    'POST /auth/verify': { token: 'new-session-token', user },
  };
}

/** Starts on the Welcome screen. */
export async function signIn() {
  await pressButton(/I’m a candidate/);
  await fillField('E-mail', 'user@example.com');
  await pressButton('Send code');
  await fillField('6-digit code', '042917');
}

/** Starts on the tabs. The default `tabLabel` is a candidate's. */
export async function signOut(tabLabel = 'Profile') {
  fireEvent.press(await screen.findByLabelText(tabLabel));
  await pressButton('Sign out');
  await screen.findByText('Sign out?');
  await pressButton('Sign out');
}
