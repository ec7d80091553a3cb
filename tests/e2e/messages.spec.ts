import { expect, test } from '@/tests/support/browser-test';

test('carries a conversation between a candidate and the office', async ({ server, openApp }) => {
  const office = await server.createOffice();
  const candidate = await server.createVerifiedCandidate();
  const { booking } = await server.createBookedShift(office, candidate);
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
