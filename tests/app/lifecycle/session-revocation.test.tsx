import { act, screen, waitFor } from '@testing-library/react-native';
import { signOut } from '../support/actions';
import { candidateUser } from '../support/fixtures';
import {
  createErrorResponse,
  createFakeNetwork,
  createMemoryTokenStore,
  renderApp,
} from '../support/render-app';

const SIGN_OUT_ROUTE = 'POST /auth/signout';

function launchApp(tokenStore, { response = {}, isOnline = true } = {}) {
  const network = createFakeNetwork({ isOnline });
  return renderApp({
    user: candidateUser,
    routes: { [SIGN_OUT_ROUTE]: response },
    services: { tokenStore, network },
  });
}

async function signOutOffline(tokenStore) {
  const app = launchApp(tokenStore);
  await screen.findByLabelText('Profile');
  await app.services.network.setOnline(false);
  await signOut();
  await screen.findByText('I’m a candidate');
  return app;
}

function listRoutesWithToken(requests, token) {
  return requests
    .filter(({ authorization }) => authorization === `Bearer ${token}`)
    .map(({ route }) => route);
}

function expectSignedOutTokens(tokenStore, expectedTokens) {
  return waitFor(async () =>
    expect(await tokenStore.readSignedOutTokens()).toEqual(expectedTokens),
  );
}

it('revokes an offline sign-out at the next launch', async () => {
  const tokenStore = createMemoryTokenStore({ token: 'old-token' });
  await signOutOffline(tokenStore);
  screen.unmount();

  const { requests } = launchApp(tokenStore);

  await waitFor(() => expect(listRoutesWithToken(requests, 'old-token')).toEqual([SIGN_OUT_ROUTE]));
});

it('revokes on the reconnect that follows an offline launch', async () => {
  const tokenStore = createMemoryTokenStore({ signedOutTokens: ['old-token'] });
  const { services, requests } = launchApp(tokenStore, { isOnline: false });
  await screen.findByText('I’m a candidate');
  expect(requests).toEqual([]);

  await services.network.setOnline(true);

  await waitFor(() => expect(listRoutesWithToken(requests, 'old-token')).toEqual([SIGN_OUT_ROUTE]));
});

it('keeps a signed-out token out of unencrypted storage', async () => {
  const { services } = await signOutOffline(createMemoryTokenStore({ token: 'old-token' }));

  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(await services.storage.getItem('query-cache')).not.toContain('old-token');
});

it.each([
  ['success', {}],
  ['a 401', createErrorResponse(401, 'unauthenticated')],
])('deletes the signed-out tokens after %s', async (_description, response) => {
  const tokenStore = createMemoryTokenStore({ signedOutTokens: ['first', 'second'] });

  launchApp(tokenStore, { response });

  await expectSignedOutTokens(tokenStore, []);
});

it.each([
  [503, 'unavailable'],
  [429, 'rate_limited'],
])('keeps a signed-out token and retries after a %i', async (status, code) => {
  const tokenStore = createMemoryTokenStore({ signedOutTokens: ['old-token'] });
  const response = jest.fn(() => createErrorResponse(status, code));

  launchApp(tokenStore, { response });

  await waitFor(() => expect(response).toHaveBeenCalledTimes(2));
  await expectSignedOutTokens(tokenStore, ['old-token']);
});

it('keeps an unrevoked token when the next user signs out', async () => {
  const tokenStore = createMemoryTokenStore({ token: 'new-token', signedOutTokens: ['old-token'] });
  launchApp(tokenStore, { response: createErrorResponse(503, 'unavailable') });

  await signOut();

  await expectSignedOutTokens(tokenStore, ['old-token', 'new-token']);
});

it('sends a signed-out token with its revocation only', async () => {
  const tokenStore = createMemoryTokenStore({ token: 'new-token', signedOutTokens: ['old-token'] });

  const { requests } = launchApp(tokenStore);

  await screen.findByLabelText('Profile');
  expect(listRoutesWithToken(requests, 'old-token')).toEqual([SIGN_OUT_ROUTE]);
  expect(listRoutesWithToken(requests, 'new-token')).not.toContain(SIGN_OUT_ROUTE);
});

it('keeps the next user signed in when a revocation returns 401', async () => {
  const tokenStore = createMemoryTokenStore({ token: 'new-token', signedOutTokens: ['old-token'] });

  launchApp(tokenStore, { response: createErrorResponse(401, 'unauthenticated') });

  await expectSignedOutTokens(tokenStore, []);
  expect(await screen.findByLabelText('Profile')).toBeOnTheScreen();
  expect(await tokenStore.readToken()).toBe('new-token');
});

it('starts signed out after a termination during sign-out', async () => {
  launchApp(createMemoryTokenStore({ token: 'old-token', signedOutTokens: ['old-token'] }));

  expect(await screen.findByText('I’m a candidate')).toBeOnTheScreen();
});

it('revokes from memory when the secure store rejects the write', async () => {
  const tokenStore = createMemoryTokenStore({ token: 'old-token' });
  tokenStore.writeSignedOutTokens.mockRejectedValue(new Error('encryption failed'));
  const { requests } = launchApp(tokenStore);

  await signOut();

  await screen.findByText('I’m a candidate');
  expect(listRoutesWithToken(requests, 'old-token')).toContain(SIGN_OUT_ROUTE);
});

it('stays signed in when the signed-out tokens cannot be read', async () => {
  const tokenStore = createMemoryTokenStore({ token: 'new-token' });
  tokenStore.readSignedOutTokens.mockRejectedValue(new Error('decryption failed'));

  launchApp(tokenStore);

  expect(await screen.findByLabelText('Profile')).toBeOnTheScreen();
});
