import { supportTickets } from '@/drizzle/schema/support';
import { createBookingScenario, createTimestamp } from '@/tests/support/booking-scenario';
import { expect, test } from '@/tests/support/browser-test';
import { openMyShifts } from '@/tests/support/open-my-shifts';

test('moves a cancelled shift to Past', async ({ server, openApp }) => {
  const app = await openMyShifts(openApp, await createBookingScenario(server));

  await app.tapButton('Cancel');
  await app.tapButton('Cancel shift');

  await expect(app.getText('No upcoming shifts')).toBeVisible();
  await app.tapTab('Past');
  await expect(app.getText('You cancelled')).toBeVisible();
});

test('sends a request to the coordinator within 24 hours', async ({ server, openApp }) => {
  const scenario = await createBookingScenario(server);
  server.clock.set(createTimestamp('20:00', 14));
  const app = await openMyShifts(openApp, scenario);

  await app.tapButton('Cancel');
  await app.tapButton('I’m sick');
  await app.tapButton('Send request');

  await expect(app.getText('Cancellation requested.')).toBeVisible();
  expect(await server.db.select().from(supportTickets)).toMatchObject([
    { type: 'late_cancellation', message: 'I’m sick' },
  ]);
});

test('shows corrected hours on the timesheet and in Past', async ({ server, openApp }) => {
  const candidate = await server.createCandidate();
  await server.createWorkedShift(await server.createOffice(), candidate, { date: '2027-01-10' });
  const app = await openApp(candidate, '/bookings');
  await app.tapTab('Past');
  await app.tapButton(/Harbourfront Dental/);

  await app.tapButton(/Correct times/);
  await app.pickValue('Out', '17:30');
  await app.fillField('Reason', 'Stayed for the last patient');
  await app.tapButton('Submit times');

  await expect(app.getButton('Submit times')).toHaveCount(0);
  await expect(app.getText('$480.00')).toBeVisible();
  await app.tapButton('Back');
  await expect(app.getButton(/Harbourfront Dental.*\$480\.00/)).toBeVisible();
});
