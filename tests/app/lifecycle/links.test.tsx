import { screen } from '@testing-library/react-native';
import { createSignInRoutes, fillField, pressButton, signIn, signOut } from '../support/actions';
import { openLink } from '../support/device-events';
import { candidateUser, officeUser } from '../support/fixtures';
import { renderApp } from '../support/render-app';

const routes = createSignInRoutes(candidateUser);

it('opens the link that launched the app', async () => {
  renderApp({ user: candidateUser, link: 'cuspday://inbox' });

  expect(await screen.findByRole('heading', { name: 'Inbox' })).toBeOnTheScreen();
});

it('goes back to the tabs from the link that launched the app', async () => {
  renderApp({ user: candidateUser, link: 'cuspday://inbox' });

  await pressButton('Back');

  expect(await screen.findByLabelText('Shifts')).toBeSelected();
});

it.each([
  ['another role', 'cuspday://shifts/shift-id'],
  ['no screen', 'cuspday://unknown'],
])('opens the first tab for a launch link of %s', async (_description, link) => {
  renderApp({ user: officeUser, link });

  expect(await screen.findByLabelText('Dashboard')).toBeSelected();
});

it('opens the launch link after sign-in', async () => {
  renderApp({ routes, link: 'cuspday://inbox' });

  await signIn();

  expect(await screen.findByRole('heading', { name: 'Inbox' })).toBeOnTheScreen();
});

it('opens a link that arrived while signed out after sign-in', async () => {
  renderApp({ routes });
  await screen.findByText('I’m a candidate');
  await openLink('cuspday://inbox');

  await signIn();

  expect(await screen.findByRole('heading', { name: 'Inbox' })).toBeOnTheScreen();
});

it('does not open the launch link again for the next session', async () => {
  renderApp({ user: candidateUser, routes, link: 'cuspday://profile' });
  await signOut();

  await signIn();

  expect(await screen.findByLabelText('Shifts')).toBeSelected();
});

it('does not move a draft to the conversation that a link opens', async () => {
  renderApp({ user: candidateUser, link: 'cuspday://messages/first-booking' });
  await fillField('Message', 'Running late');

  await openLink('cuspday://messages/second-booking');

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('');
});
