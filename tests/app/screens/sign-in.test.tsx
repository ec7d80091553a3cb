import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { candidateUser } from '../support/fixtures';
import { createErrorResponse, renderApp } from '../support/render-app';

const email = 'maya@example.com';

async function submitEmail(address) {
  fireEvent.press(await screen.findByText('I’m a candidate'));
  fireEvent.changeText(await screen.findByLabelText('E-mail'), address);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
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

  fireEvent.changeText(await screen.findByLabelText('6-digit code'), '042 917');

  await waitFor(() => expect(services.tokenStore.writeToken).toHaveBeenCalledWith('token-042917'));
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
