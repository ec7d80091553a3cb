import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@/shared/rules/time';
import { createBookingScenario } from '@/tests/support/booking-scenario';
import { test } from '@/tests/support/browser-test';
import { captureContent, captureRequestStates, captureState } from '@/tests/support/capture';

test('conversation', async ({ server, openApp }) => {
  const { office, candidate, booking } = await createBookingScenario(server, {
    date: '2027-01-11',
  });
  const path = `/conversations/${booking.id}/messages`;
  const app = await openApp(candidate, `/messages/${booking.id}`);
  await app.getText('No messages yet').waitFor();
  await captureState(app, 'account/conversation-empty');

  for (const [sender, text] of [
    [
      office,
      'Hi Maya! Your first patient is at 9:10. Park behind the building and use the side door.',
    ],
    [candidate, 'Running 10 minutes late'],
    [office, 'No problem'],
  ]) {
    server.clock.advance(MINUTE_MS);
    await sender.api.post(path).send({ id: randomUUID(), text });
  }
  await app.getText('No problem').waitFor();
  await captureContent(app, 'account/conversation');
  await captureRequestStates(app, 'account/conversation', path);
});

test('long message draft', async ({ server, openApp }) => {
  const { candidate, booking } = await createBookingScenario(server);
  const app = await openApp(candidate, `/messages/${booking.id}`);
  await app.fillField(
    'Message',
    'Hello! The streetcar is on a detour, so I will drive on Friday.\nIs there parking behind the building, and which door should I use?',
  );
  await captureContent(app, 'account/conversation-draft');
});

test('closed conversation', async ({ server, openApp }) => {
  const { office, candidate, booking } = await createBookingScenario(server);
  await candidate.api
    .post(`/conversations/${booking.id}/messages`)
    .send({ id: randomUUID(), text: 'Where should I park?' });
  server.clock.set('2027-01-25T08:00:00-05:00');
  const app = await openApp(office, `/messages/${booking.id}`);
  await app.getText('This conversation is closed.').waitFor();
  await captureState(app, 'account/conversation-closed');
});
