import { createBookingScenario } from '@/tests/support/booking-scenario';
import { expect, test } from '@/tests/support/browser-test';

test('carries a conversation between a candidate and the office', async ({ server, openApp }) => {
  const { office, candidate, booking } = await createBookingScenario(server);
  const candidateApp = await openApp(candidate, `/bookings/${booking.id}`);

  await candidateApp.tapButton('Message the office');
  await candidateApp.tapButton('Running 10 minutes late');
  await candidateApp.getText(/^You · Today/).waitFor();
  const officeApp = await openApp(office);
  await officeApp.tapButton(/1 new message from Maya Tremblay/);
  await officeApp.getText('Running 10 minutes late').waitFor();
  await officeApp.fillField('Message', 'Use the side door.');
  await officeApp.tapButton('Send');

  await expect(candidateApp.getText('Use the side door.')).toBeVisible();
});

test('keeps an unsent message when the discard is declined', async ({ server, openApp }) => {
  const { candidate, booking } = await createBookingScenario(server);
  const app = await openApp(candidate, `/messages/${booking.id}`);
  await app.fillField('Message', 'Is there parking?');

  await app.tapButton('Back');
  await app.tapButton('Keep editing');

  await expect(app.getField('Message')).toHaveValue('Is there parking?');
});

test('grows the composer with its text up to five lines', async ({ server, openApp }) => {
  const { candidate, booking } = await createBookingScenario(server);
  const app = await openApp(candidate, `/messages/${booking.id}`);

  const heights = [];
  for (const lineCount of [1, 2, 5, 8]) {
    await app.fillField('Message', Array(lineCount).fill('Hello').join('\n'));
    heights.push((await app.getField('Message').boundingBox()).height);
  }

  expect(heights).toEqual([48, 72, 144, 144]);
});

test('sends a line break that the Return key typed', async ({ server, openApp }) => {
  const { office, candidate, booking } = await createBookingScenario(server);
  const app = await openApp(candidate, `/messages/${booking.id}`);

  await app.getField('Message').pressSequentially('Hello\nThanks');
  await app.tapButton('Send');

  await app.getText(/^You · Today/).waitFor();
  const { body } = await office.api.get(`/conversations/${booking.id}/messages`);
  expect(body.items).toMatchObject([{ text: 'Hello\nThanks' }]);
});
