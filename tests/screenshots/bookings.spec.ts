import { moveNorth } from '@/dev/factories/coordinates';
import { createBookingScenario, createTimestamp } from '@/tests/support/booking-scenario';
import { test } from '@/tests/support/browser-test';
import { captureContent, captureRequestStates, captureState } from '@/tests/support/capture';
import { openMyShifts, setPosition } from '@/tests/support/open-my-shifts';
import type { TestHarness } from '@/tests/support/test-harness';

const LONG_NAME = 'Centre dentaire familial et orthodontique Saint-Jean-sur-Richelieu';

function createScenario(server: TestHarness, officeValues = {}) {
  return createBookingScenario(
    server,
    { startTime: '08:00', endTime: '16:00', notes: 'Eight recall patients. Use the side door.' },
    { lat: 43.67, software: 'Dentrix', parking: 'free', ...officeValues },
  );
}

test('empty lists', async ({ server, openApp }) => {
  const app = await openApp(await server.createCandidate(), '/bookings');
  await app.getText('No upcoming shifts').waitFor();
  await captureState(app, 'candidate/my-shifts-empty');
  await app.tapTab('In progress');
  await captureState(app, 'candidate/my-shifts-in-progress-empty');
  await app.tapTab('Past');
  await captureState(app, 'candidate/my-shifts-past-empty');
});

test('upcoming and past', async ({ server, openApp }) => {
  const scenario = await createScenario(server);
  const { candidate, office } = scenario;
  const annex = await server.createOffice({ name: 'Annex Family Dentistry' });
  const lakeshore = await server.createOffice({ name: 'Lakeshore Smiles' });
  await server.createBookedShift(annex, candidate, { date: '2027-01-18', hourlyRateCents: 5800 });
  await server.createBookedShift(lakeshore, candidate, { date: '2027-01-20', endTime: '14:00' });
  await server.createWorkedShift(lakeshore, candidate, {
    date: '2027-01-08',
    hourlyRateCents: 6200,
  });
  await server.createWorkedShift(office, candidate, { date: '2027-01-06' }, { status: 'approved' });
  const app = await openMyShifts(openApp, scenario);
  await captureContent(app, 'candidate/my-shifts');

  await app.getButton('Cancel').nth(1).click();
  await captureState(app, 'candidate/my-shifts-cancel');
  await app.tapButton('Cancel shift');
  await app.getText('Shift cancelled').waitFor();
  await app.restart();
  await app.tapTab('Past');
  await captureContent(app, 'candidate/my-shifts-past');
  await captureRequestStates(app, 'candidate/my-shifts', '/bookings');
});

test('late cancellation', async ({ server, openApp }) => {
  const scenario = await createScenario(server, { name: LONG_NAME });
  await server.createBookedShift(scenario.office, scenario.candidate, { date: '2027-01-18' });
  server.clock.set(createTimestamp('06:10'));
  const app = await openMyShifts(openApp, scenario);
  await captureState(app, 'candidate/my-shifts-long-name');
  await app.getButton('Cancel').first().click();
  await app.tapButton('I’m sick');
  await captureContent(app, 'candidate/my-shifts-request');
  await app.tapButton('Send request');
  await app.getText('Cancellation requested.').waitFor();
  await captureState(app, 'candidate/my-shifts-requested');
});

test('clock', async ({ server, openApp }) => {
  const scenario = await createScenario(server);
  server.clock.set(createTimestamp('07:56'));
  const app = await openMyShifts(openApp, scenario);
  await captureState(app, 'candidate/clock-ready');

  await setPosition(app, moveNorth(scenario.office, 2000));
  await app.tapButton('Clock in');
  await app.getField('Reason').waitFor();
  await app.tapButton('Clock in');
  await captureState(app, 'candidate/clock-off-site-invalid');
  await app.tapButton('Second location');
  await captureContent(app, 'candidate/clock-off-site');
  await app.tapButton('Cancel');

  await scenario.sendLiveEvent('clock_in', createTimestamp('07:56'));
  await app.setTime(createTimestamp('13:08'));
  await app.restart();
  await app.getButton('Clock out').waitFor();
  await captureContent(app, 'candidate/clock-running');
  await app.tapButton('Clock out');
  await captureContent(app, 'candidate/clock-out-early');
  await app.page.mouse.click(100, 100);
  await captureState(app, 'candidate/clock-discard');
  await app.tapButton('Keep it');
  await app.tapButton('Cancel');

  await setPosition(app, scenario.office);
  await app.setTime(createTimestamp('16:00'));
  await app.updateDevice({ isOnline: false });
  await app.tapButton('Clock out');
  await captureState(app, 'candidate/clock-waiting');
  await app.updateDevice({ isOnline: true });
  await app.getText('Submitted').waitFor();
  await captureContent(app, 'candidate/clock-summary');
});

test('refused event', async ({ server, openApp }) => {
  const scenario = await createScenario(server);
  await scenario.sendLiveEvent('clock_in', createTimestamp('08:00'), { lat: null });
  server.clock.set(createTimestamp('20:30'));
  const app = await openMyShifts(openApp, scenario);
  await app.updateDevice({ isOnline: false });
  await app.tapButton('Clock out');
  await server.runTasks();
  await app.updateDevice({ isOnline: true });
  await app.getButton('Correct times').waitFor();
  await app.restart();
  await app.getButton('Correct times').waitFor();
  await captureContent(app, 'candidate/clock-refused');
});

test('clock-in after a no-show report', async ({ server, openApp }) => {
  const scenario = await createScenario(server);
  server.clock.set(createTimestamp('08:20'));
  await scenario.office.api.post(`/shifts/${scenario.shift.id}/no-show`).expect(200);
  await scenario.sendEvent('clock_in', createTimestamp('08:00'), { lat: null });
  const app = await openMyShifts(openApp, scenario);
  await captureState(app, 'candidate/clock-running-ended');
});

test('shift that ended without a clock-in', async ({ server, openApp }) => {
  const scenario = await createScenario(server);
  await server.createBookedShift(scenario.office, scenario.candidate, { date: '2027-01-18' });
  server.clock.set(createTimestamp('16:30'));
  const app = await openMyShifts(openApp, scenario);
  await captureState(app, 'candidate/my-shifts-missed');
});

test('booking detail', async ({ server, openApp }) => {
  const { candidate, booking } = await createScenario(server);
  const app = await openApp(candidate, `/bookings/${booking.id}`);
  await app.getButton('Cancel').waitFor();
  await captureContent(app, 'candidate/booking');
  await app.getButton('Cancel').scrollIntoViewIfNeeded();
  await captureState(app, 'candidate/booking-scrolled');
  await app.tapButton('More options');
  await captureState(app, 'candidate/booking-menu');
  await app.restart();
  await app.getButton('Cancel').waitFor();
  await app.page.route('**/bookings?*', (route) => route.abort());
  await captureRequestStates(app, 'candidate/booking', `/bookings/${booking.id}`);
});

test('missed hours', async ({ server, openApp }) => {
  const { candidate, booking, runTasksAt } = await createScenario(server);
  await runTasksAt(createTimestamp('08:00', 16));
  const app = await openApp(candidate, `/bookings/${booking.id}`);
  await app.getButton(/Enter missed hours/).waitFor();
  await captureState(app, 'candidate/booking-no-clock-in');

  await app.tapButton(/Enter missed hours/);
  await captureContent(app, 'candidate/correct-times');
  await app.tapButton('Submit times');
  await captureState(app, 'candidate/correct-times-invalid');
  await app.fillField('Reason', 'My phone was out of battery.');
  await app.tapButton('Submit times');
  await app.getText('Times submitted').waitFor();
  await app.restart();
  await app.getButton(/Correct times/).waitFor();
  await captureContent(app, 'candidate/booking-worked');
});
