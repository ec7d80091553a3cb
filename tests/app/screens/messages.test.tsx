import { screen, waitFor } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';
import { fillField, pressButton } from '../support/actions';
import { NOW, candidateUser, createPage } from '../support/fixtures';
import { createErrorResponse, renderApp } from '../support/render-app';

function renderConversation(postMessage = jest.fn()) {
  renderApp({
    user: candidateUser,
    link: 'cuspday://messages/booking-id',
    routes: {
      'GET /conversations/booking-id/messages': createPage(),
      'POST /conversations/booking-id/messages': postMessage,
    },
  });
}

async function sendFailingMessage() {
  const postMessage = jest.fn(() => createErrorResponse(503, 'unavailable'));
  renderConversation(postMessage);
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

it.each([1, 2])('limits the height of the composer at font scale %i', async (fontScale) => {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale);
  renderConversation();

  await fillField('Message', 'Hello');

  expect(screen.getByLabelText('Message')).toHaveStyle({ maxHeight: 144 });
});

it.each([
  [1, 48],
  [2, 72],
])(
  'shrinks the composer to one line after a send at font scale %i',
  async (fontScale, maxHeight) => {
    jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale);
    renderConversation(jest.fn(({ body }) => ({ ...body, isOwn: true, createdAt: NOW })));
    await fillField('Message', 'Hello\nThanks');

    await pressButton('Send');

    await waitFor(() => expect(screen.getByLabelText('Message')).toHaveStyle({ maxHeight }));
  },
);
