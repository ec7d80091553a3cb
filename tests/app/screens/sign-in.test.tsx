import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { fillField, pressButton } from '../support/actions';
import { candidateUser } from '../support/fixtures';
import { createErrorResponse, renderApp } from '../support/render-app';

const email = 'maya@example.com';

async function submitEmail(address) {
  await pressButton(/I’m a candidate/);
  await fillField('E-mail', address);
  await pressButton('Send code');
}

it('shows the error of a malformed address under its field', async () => {
  renderApp();

  await submitEmail('maya@');

  expect(await screen.findByText(/Enter an e-mail address like/)).toBeOnTheScreen();
});

it('signs in with a pasted code that contains a space', async () => {
  const { services } = renderApp({
    routes: {
      'POST /auth/code': { email },
      'POST /auth/verify': ({ body }) => ({ token: `token-${body.code}`, user: candidateUser }),
      'GET /me': candidateUser,
    },
  });
  await submitEmail(email);

  await fillField('6-digit code', '042 917');

  await waitFor(() => expect(services.tokenStore.writeToken).toHaveBeenCalledWith('token-042917'));
});

it('replaces an incorrect code with one that is pasted after it', async () => {
  renderApp({
    routes: {
      'POST /auth/code': { email },
      'POST /auth/verify': createErrorResponse(401, 'code_incorrect'),
    },
  });
  await submitEmail(email);
  await fillField('6-digit code', '111111');
  await screen.findByText(/That code isn’t right/);

  await fillField('6-digit code', '111111042917');

  expect(await screen.findByDisplayValue('042917')).toBeOnTheScreen();
});

it('announces a toast to screen readers', async () => {
  renderApp({ routes: { 'POST /auth/code': createErrorResponse(503, 'unavailable') } });

  await submitEmail(email);

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Cuspday is briefly unavailable.',
    ),
  );
});
