import { screen, waitFor } from '@testing-library/react-native';
import { createSignInRoutes, pressButton, signIn, signOut } from '../support/actions';
import { changeAppState } from '../support/device-events';
import { candidateUser, createPage, feedShift, shift } from '../support/fixtures';
import { createErrorResponse, createMemoryTokenStore, renderApp } from '../support/render-app';

const EXPIRY_MESSAGE = 'Your session has ended. Sign in again.';

async function readStoredCache({ storage }) {
  return (await storage.getItem('query-cache')) ?? '';
}

async function renderStoredFeed(routes = {}) {
  const { services } = renderApp({
    user: candidateUser,
    routes: { 'GET /shifts/feed': createPage([feedShift]), ...routes },
  });
  await waitFor(async () => expect(await readStoredCache(services)).toContain(shift.id));
  return services;
}

it('keeps the splash screen until the token is read', async () => {
  const tokenStore = createMemoryTokenStore({});
  tokenStore.readToken.mockReturnValue(new Promise(() => {}));
  const { services } = renderApp({ services: { tokenStore } });

  await waitFor(() => expect(tokenStore.readToken).toHaveBeenCalled());

  expect(screen.queryByText('I’m a candidate')).toBeNull();
  expect(services.hideSplashScreen).not.toHaveBeenCalled();
});

it('hides the splash screen when the first screen is ready', async () => {
  const { services } = renderApp();

  await screen.findByText('I’m a candidate');

  expect(services.hideSplashScreen).toHaveBeenCalled();
});

it('refetches the feed on a return to the foreground', async () => {
  const getFeed = jest.fn(() => createPage([feedShift]));
  await renderStoredFeed({ 'GET /shifts/feed': getFeed });
  await changeAppState('background');
  getFeed.mockClear();

  await changeAppState('active');

  expect(getFeed).toHaveBeenCalledTimes(1);
});

it('deletes the token and the stored responses at sign-out', async () => {
  const services = await renderStoredFeed();

  await signOut();

  await waitFor(async () => expect(await readStoredCache(services)).toContain('"queries":[]'));
  expect(services.tokenStore.deleteToken).toHaveBeenCalled();
});

it('shows the next user nothing of the previous feed', async () => {
  const getFeed = jest.fn().mockReturnValue(createPage([feedShift]));
  const nextUser = { ...candidateUser, id: 'next-user' };
  await renderStoredFeed({ 'GET /shifts/feed': getFeed, ...createSignInRoutes(nextUser) });
  await signOut();
  getFeed.mockReturnValue(new Promise(() => {}));

  await signIn();

  await screen.findByLabelText('Shifts');
  expect(screen.queryByText(shift.office.name)).toBeNull();
});

it('explains a session that the server ended', async () => {
  renderApp({
    user: candidateUser,
    routes: { 'GET /shifts/feed': createErrorResponse(401, 'unauthenticated') },
  });

  expect(await screen.findByText(EXPIRY_MESSAGE)).toBeOnTheScreen();
  expect(await screen.findByText('I’m a candidate')).toBeOnTheScreen();
});

it('ignores a 401 that arrives after sign-out', async () => {
  const revokeSession = jest.fn(() => createErrorResponse(401, 'unauthenticated'));
  await renderStoredFeed({ 'POST /auth/signout': revokeSession });

  await signOut();

  await screen.findByText('I’m a candidate');
  expect(revokeSession).toHaveBeenCalled();
  expect(screen.queryByText(EXPIRY_MESSAGE)).toBeNull();
});

it('recovers from a response that crashed a screen', async () => {
  // React logs each error that a boundary catches.
  jest.mocked(console.error).mockImplementation(() => {});
  const getFeed = jest.fn().mockReturnValue(createPage([{ ...feedShift, office: null }]));
  renderApp({ user: candidateUser, routes: { 'GET /shifts/feed': getFeed } });
  await screen.findByText('Something went wrong');
  getFeed.mockReturnValue(createPage([feedShift]));

  await pressButton('Reload');

  expect(await screen.findByText(shift.office.name)).toBeOnTheScreen();
});
