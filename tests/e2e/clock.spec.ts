import { moveNorth } from '@/dev/factories/coordinates';
import { timeEntries } from '@/drizzle/schema/time-entries';
import { sessions } from '@/drizzle/schema/users';
import { createBookingScenario, createTimestamp } from '@/tests/support/booking-scenario';
import { expect, test } from '@/tests/support/browser-test';
import { openMyShifts, setPosition } from '@/tests/support/open-my-shifts';
import { signIn } from '@/tests/support/sign-in';

const START = createTimestamp('09:00');
const END = createTimestamp('17:00');

test('acceptance: 9:00 to 17:00 is 450 worked minutes, submitted to the office', async ({
  server,
  openApp,
}) => {
  const scenario = await createBookingScenario(server);
  const app = await openMyShifts(openApp, scenario);

  await app.setTime(START);
  await app.tapButton('Clock in');
  await expect.poll(() => server.db.$count(timeEntries)).toBe(1);
  await app.setTime(END);
  await app.tapButton('Clock out');

  await expect(app.getText('Submitted')).toBeVisible();
  expect((await scenario.getBooking()).timeEntry).toMatchObject({ workedMinutes: 450, flags: [] });
  const officeApp = await openApp(scenario.office, '/office/timesheets');
  await expect(officeApp.getText('7 h 30 min')).toBeVisible();
  await expect(officeApp.getButton('Approve')).toBeVisible();
});

test('acceptance: a clock-in 2 km away asks for a reason and is flagged', async ({
  server,
  openApp,
}) => {
  const scenario = await createBookingScenario(server);
  const app = await openMyShifts(openApp, scenario);
  await app.setTime(START);
  await setPosition(app, moveNorth(scenario.office, 2000));

  await app.tapButton('Clock in');
  await expect(app.getText('You’re 2.0 km from the office')).toBeVisible();
  await app.setTime(createTimestamp('09:02'));
  await app.fillField('Reason', 'Sent to the King Street location');
  await app.tapButton('Clock in');

  await expect.poll(scenario.getBooking).toMatchObject({
    timeEntry: {
      clockInAt: expect.stringContaining('T09:00'),
      flags: ['off_site'],
      reason: 'Sent to the King Street location',
    },
  });
});

test('sends offline taps after restarts as one entry with the tap times', async ({
  server,
  openApp,
}) => {
  const scenario = await createBookingScenario(server);
  const app = await openApp(scenario.candidate);
  await app.getText('Harbourfront Dental').waitFor();
  await app.updateDevice({ isOnline: false });
  await app.tapTab('My shifts');

  await app.setTime(START);
  await app.tapButton('Clock in');
  await app.getText('Your 9:00 AM clock-in is waiting to send.').waitFor();
  await app.restart();
  await app.setTime(END);
  await app.tapButton('Clock out');
  await app.getText('7 h 30 min').waitFor();
  await app.restart();
  await app.setTime(createTimestamp('18:00'));
  await app.updateDevice({ isOnline: true });

  await expect.poll(scenario.getBooking).toMatchObject({
    timeEntry: {
      clockInAt: expect.stringContaining('T09:00'),
      clockOutAt: expect.stringContaining('T17:00'),
      flags: ['no_location', 'offline'],
    },
  });
  expect(await server.db.$count(timeEntries)).toBe(1);
  await expect(app.getText('waiting to send')).toHaveCount(0);
});

test('offers Clock in offline for a shift that was accepted on its detail screen', async ({
  server,
  openApp,
}) => {
  const shift = await server.createShift(await server.createOffice(), { date: '2027-01-15' });
  const app = await openApp(await server.createVerifiedCandidate(), `/shifts/${shift.id}`);
  const bookingsResponse = app.page.waitForResponse(
    async (response) =>
      response.url().includes('/bookings?') && (await response.text()).includes(shift.id),
  );
  await app.tapButton(/^Accept/);
  await bookingsResponse;

  await app.updateDevice({ isOnline: false });
  await app.setTime(START);
  await app.restart();
  await app.tapButton('Back');
  await app.tapTab('My shifts');

  await expect(app.getButton('Clock in')).toBeEnabled();
});

test('records an early clock-out at the time of the tap, not of the confirmation', async ({
  server,
  openApp,
}) => {
  const scenario = await createBookingScenario(server);
  await scenario.sendLiveEvent('clock_in', START);
  const app = await openMyShifts(openApp, scenario);
  await app.setTime(createTimestamp('13:00'));
  await app.tapButton('Clock out');

  await app.setTime(createTimestamp('13:03'));
  await app.tapButton(/^Clock out at 1:00/);

  await expect
    .poll(scenario.getBooking)
    .toMatchObject({ timeEntry: { workedMinutes: 210, flags: [] } });
});

test('sends a draft without its reason after a restart', async ({ server, openApp }) => {
  const scenario = await createBookingScenario(server);
  const app = await openMyShifts(openApp, scenario);
  await app.setTime(START);
  await setPosition(app, moveNorth(scenario.office, 2000));
  await app.tapButton('Clock in');
  await app.getField('Reason').waitFor();

  await app.restart();

  await expect
    .poll(scenario.getBooking)
    .toMatchObject({ timeEntry: { flags: ['off_site'], reason: null } });
});

test('sends a queued tap after the next sign-in when the session has expired', async ({
  server,
  openApp,
}) => {
  const scenario = await createBookingScenario(server);
  const app = await openMyShifts(openApp, scenario);
  await app.setTime(START);
  await app.updateDevice({ isOnline: false });
  await app.tapButton('Clock in');
  await server.db.delete(sessions);
  await app.updateDevice({ isOnline: true });

  await signIn(app, 'candidate', scenario.candidate.user.email);

  await expect.poll(() => server.db.$count(timeEntries)).toBe(1);
});

test('keeps a refused tap visible until its hours are entered', async ({ server, openApp }) => {
  const scenario = await createBookingScenario(server);
  await scenario.sendLiveEvent('clock_in', START);
  const app = await openMyShifts(openApp, scenario);
  await app.setTime(createTimestamp('21:30'));
  await app.tapButton('Clock out');
  await expect(app.getText('Clock-out closed at 9:00 PM')).toBeVisible();

  await app.tapButton('Correct times');
  await app.fillField('Reason', 'I forgot to clock out');
  await app.tapButton('Submit times');

  await expect(app.getText('You’re off the clock')).toBeVisible();
  await expect(app.getText('wasn’t accepted')).toHaveCount(0);
});
