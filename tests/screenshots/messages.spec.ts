import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@/shared/rules/time';
import { test } from '@/tests/support/browser-test';
import { captureContent, captureRequestStates, captureState } from '@/tests/support/capture';

test('conversation', async ({ server, openApp }) => {
  const office = await server.createOffice();
  const candidate = await server.createVerifiedCandidate();
  const { booking } = await server.createBookedShift(office, candidate, { date: '2027-01-11' });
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

  await app.setTime('2027-01-20T08:00:00-05:00');
  await app.restart();
  await app.getText('This conversation is closed.').waitFor();
  await captureState(app, 'account/conversation-closed');
  await captureRequestStates(app, 'account/conversation', path);
});
