import { screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton } from '../support/actions';
import { candidateUser, createPage } from '../support/fixtures';
import { createErrorResponse, renderApp } from '../support/render-app';

async function sendFailingMessage() {
  const postMessage = jest.fn(() => createErrorResponse(503, 'unavailable'));
  renderApp({
    user: candidateUser,
    link: 'cuspday://messages/booking-id',
    routes: {
      'GET /conversations/booking-id/messages': createPage(),
      'POST /conversations/booking-id/messages': postMessage,
    },
  });
  await fillField('Message', 'Hello');
  await pressButton('Send');
  await screen.findByRole('button', { name: 'Retry' });
  return postMessage;
}

it('keeps the text of a message that failed', async () => {
  await sendFailingMessage();

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello');
});

it('retries a message with the same id', async () => {
  const postMessage = await sendFailingMessage();

  await pressButton('Retry');

  await waitFor(() => expect(postMessage).toHaveBeenCalledTimes(2));
  expect(postMessage.mock.calls[1]).toEqual(postMessage.mock.calls[0]);
});
