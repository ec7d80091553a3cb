import { insertAvailabilityBlock } from '@/dev/factories/availability';
import { insertJob } from '@/dev/factories/jobs';
import { test } from '@/tests/support/browser-test';
import { captureContent, captureRequestStates, captureState } from '@/tests/support/capture';
import { tapDate } from '@/tests/support/shift-form';
import type { TestHarness } from '@/tests/support/test-harness';

const NOTES = 'Six recall patients, 50 minutes each. Please arrive 15 minutes early.';

async function createOfficeWeek(server: TestHarness) {
  const office = await server.createOffice();
  const maya = await server.createVerifiedCandidate({
    email: 'maya.tremblay@example.com',
    phone: '+14165550177',
    yearsOfExperience: 6,
    software: ['Dentrix'],
  });
  const daniel = await server.createVerifiedCandidate({
    firstName: 'Daniel',
    lastName: 'Osei',
    profession: 'assistant',
    email: 'daniel.osei@example.com',
  });
  const worked = await server.createWorkedShift(office, maya, { date: '2027-01-08' });
  await server.createWorkedShift(office, daniel, { date: '2027-01-09', hourlyRateCents: 3000 });
  const running = await server.createWorkedShift(
    office,
    daniel,
    {
      date: '2027-01-11',
      startTime: '08:00',
      endTime: '16:00',
      status: 'in_progress',
      hourlyRateCents: 3000,
    },
    {
      status: 'open',
      clockInAt: new Date('2027-01-11T07:56:00-05:00'),
      clockOutAt: null,
      payCents: null,
    },
  );
  const filled = await server.createBookedShift(office, maya, { date: '2027-01-12' });
  await server.createShift(office, {
    date: '2027-01-14',
    profession: 'assistant',
    hourlyRateCents: 3000,
    offeredToId: daniel.userId,
  });
  server.clock.advance(1000);
  const openShift = await server.createShift(office, {
    date: '2027-01-13',
    startTime: '08:00',
    endTime: '16:00',
    alertedCount: 38,
    notes: NOTES,
  });
  await insertAvailabilityBlock(server.context, maya, { date: '2027-01-13' });
  await insertJob(server.context, office);
  return { office, openShift, filled, running, worked };
}

test('dashboard', async ({ server, openApp }) => {
  const { office } = await createOfficeWeek(server);
  const app = await openApp(office);
  await app.getText('38 alerted').waitFor();
  await captureContent(app, 'office/dashboard');
  await captureRequestStates(app, 'office/dashboard', '/shifts');
});

test('dashboard after an offline restart', async ({ server, openApp }) => {
  const { office } = await createOfficeWeek(server);
  const app = await openApp(office);
  await app.getText('38 alerted').waitFor();
  await app.getText('Daniel Osei').first().waitFor();
  await app.updateDevice({ isOnline: false });
  await app.restart();
  await app.getText('38 alerted').waitFor();
  await captureContent(app, 'office/dashboard-stored');
});

test('dashboard segments and day sheet', async ({ server, openApp }) => {
  const { office } = await createOfficeWeek(server);
  const app = await openApp(office);
  await app.tapTab('Filled');
  await captureState(app, 'office/dashboard-filled');
  await app.tapTab('Completed');
  await captureState(app, 'office/dashboard-completed');
  await tapDate(app, 'Wednesday, Jan 13, has open shifts');
  await captureState(app, 'office/dashboard-day');
});

test('a new office', async ({ server, openApp }) => {
  const app = await openApp(await server.createOffice({ coordinatesConfirmed: false }));
  await app.getText('No open shifts').waitFor();
  await captureState(app, 'office/dashboard-empty');

  await app.tapTab('Completed');
  await app.tapButton(/Cancelled shifts/);
  await captureState(app, 'office/cancelled-shifts-empty');
  await app.tapButton('Back');

  await app.tapButton('Post shift');
  await app.tapButton('Other');
  await app.tapButton('Post shift');
  await captureState(app, 'office/post-shift-errors');

  await app.fillField('Hourly rate', '58');
  await tapDate(app, 'Monday, Jan 11');
  await app.pickValue('Start', '08:30');
  await app.tapButton('Post shift');
  await app.getText('The earliest start').waitFor();
  await captureState(app, 'office/post-shift-too-soon');

  await app.pickValue('Start', '10:30');
  await app.tapButton('Post shift');
  await app.getText('No alerts went out').waitFor();
  await captureState(app, 'office/shift-no-alerts');

  await app.tapButton('Back');
  await app.tapTab('Open');
  await app.getText('A shift is still open').waitFor();
  await captureState(app, 'office/dashboard-unfilled');
});

test('post shift', async ({ server, openApp }) => {
  const { office } = await createOfficeWeek(server);
  for (const hourlyRateCents of [5200, 5500, 5800, 6300, 6300, 6800]) {
    await server.createShift(await server.createOffice(), {
      date: '2027-01-04',
      status: 'completed',
      hourlyRateCents,
    });
  }
  const app = await openApp(office);
  await app.tapButton('Post shift');
  await app.getText('Nearby shifts filled').waitFor();
  await tapDate(app, 'Wednesday, Jan 13');
  await tapDate(app, 'Friday, Jan 15');
  await captureContent(app, 'office/post-shift');

  await app.tapButton('Calendar');
  await tapDate(app, 'Friday, Jan 22');
  await captureContent(app, 'office/post-shift-calendar');
  await app.tapButton('Done');
  await captureState(app, 'office/post-shift-later-dates');
});

test('open shift', async ({ server, openApp }) => {
  const { office, openShift } = await createOfficeWeek(server);
  const app = await openApp(office, `/office/shifts/${openShift.id}`);
  await app.getText('Maya Tremblay').waitFor();
  await captureContent(app, 'office/shift-open');

  await app.tapButton('Edit shift');
  await captureContent(app, 'office/edit-shift');
  await app.tapButton('Back');
  await captureRequestStates(app, 'office/shift', `/shifts/${openShift.id}`);
});

test('edit of a shift that is no longer open', async ({ server, openApp }) => {
  const office = await server.createOffice();
  const shift = await server.createShift(office);
  const app = await openApp(office, `/office/shifts/${shift.id}`);
  await app.tapButton('Edit shift');
  await app.fillField('Hourly rate', '65');
  await office.api.post(`/shifts/${shift.id}/cancel`);
  await app.tapButton('Save');
  await app.getButton('View shift').waitFor();
  await captureState(app, 'office/edit-shift-closed');
});

test('filled shift', async ({ server, openApp }) => {
  const { office, filled } = await createOfficeWeek(server);
  const app = await openApp(office, `/office/shifts/${filled.shift.id}`);
  await app.getText('Who is coming').waitFor();
  await captureContent(app, 'office/shift-filled');
  await app.getButton(/CPR card/).scrollIntoViewIfNeeded();
  await captureState(app, 'office/shift-filled-credentials');

  await app.tapButton('Cancel shift');
  await captureState(app, 'office/shift-cancel-dialog');
  await app.tapButton('Keep shift');
  await app.tapButton('More options');
  await captureState(app, 'office/shift-menu');
});

test('shift in progress', async ({ server, openApp }) => {
  const { office, running } = await createOfficeWeek(server);
  const app = await openApp(office, `/office/shifts/${running.shift.id}`);
  await app.getButton('Book again').waitFor();
  await captureState(app, 'office/shift-in-progress');
});

test('completed shift', async ({ server, openApp }) => {
  const { office, worked } = await createOfficeWeek(server);
  const app = await openApp(office, `/office/shifts/${worked.shift.id}`);
  await app.getButton('Book again').waitFor();
  await captureState(app, 'office/shift-completed');

  await app.tapButton('Book again');
  await app.getButton('Send offer').waitFor();
  await captureState(app, 'office/post-shift-offer');
});

test('no-show, with long names', async ({ server, openApp }) => {
  const office = await server.createOffice({
    name: 'Centre dentaire familial Saint-Jean-sur-Richelieu et associés',
  });
  const candidate = await server.createVerifiedCandidate({
    firstName: 'Marie-Alexandrine',
    lastName: 'Beauchemin-Vaillancourt',
    email: 'marie-alexandrine.beauchemin-vaillancourt@example.com',
  });
  await server.createBookedShift(office, candidate, { date: '2027-01-11', startTime: '07:30' });
  const app = await openApp(office);
  await app.tapTab('Filled');
  await app.getButton('View').waitFor();
  await captureContent(app, 'office/dashboard-late');

  await app.tapButton('View');
  await app.getButton('Report no-show').waitFor();
  await captureContent(app, 'office/shift-late');
  await app.tapButton('Report no-show');
  await captureState(app, 'office/shift-no-show-dialog');
  await app.tapButton('Yes, report it');
  await app.getButton('Repost').waitFor();
  await captureState(app, 'office/shift-no-show');
});

test('cancelled shifts', async ({ server, openApp }) => {
  const office = await server.createOffice();
  await server.createShift(office, { status: 'cancelled', cancelReason: 'office' });
  await server.createShift(office, {
    date: '2027-01-06',
    status: 'cancelled',
    cancelReason: 'unfilled',
  });
  const app = await openApp(office);
  async function openCancelledShifts() {
    await app.page.goto(process.env.PREVIEW_URL!);
    await app.tapTab('Completed');
    await app.tapButton(/Cancelled shifts/);
  }

  await openCancelledShifts();
  await app.getText('Not filled').waitFor();
  await captureContent(app, 'office/cancelled-shifts');
  await captureRequestStates(app, 'office/cancelled-shifts', '/shifts', openCancelledShifts);
});
