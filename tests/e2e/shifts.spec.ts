import { shifts } from '@/drizzle/schema/shifts';
import { createBookingScenario } from '@/tests/support/booking-scenario';
import { expect, test } from '@/tests/support/browser-test';
import { tapDate } from '@/tests/support/shift-form';

test('posts a shift and shows how many candidates were alerted', async ({ server, openApp }) => {
  await server.createCandidate();
  await server.createCandidate();
  const app = await openApp(await server.createOffice());

  await app.tapButton('Post shift');
  await app.fillField('Hourly rate', '52,50');
  await tapDate(app, 'Wednesday, Jan 13');
  await app.tapButton('Post shift');

  await expect(app.getText('2 candidates alerted.')).toBeVisible();
  await expect(app.getText('$393.75')).toBeVisible();
});

test('lists the open shifts after posting dates from the week strip and the calendar', async ({
  server,
  openApp,
}) => {
  const app = await openApp(await server.createOffice());
  await app.tapTab('Filled');
  await app.tapButton('Post shift');
  await app.fillField('Hourly rate', '60');

  await tapDate(app, 'Wednesday, Jan 13');
  await app.tapButton('Calendar');
  await app.tapButton('Next month');
  await tapDate(app, 'Monday, Feb 1');
  await app.tapButton('Done');
  await app.tapButton('Post 2 shifts');

  await expect(app.getText('Open · 2')).toBeVisible();
  await expect(app.getText('Monday, Feb 1')).toBeVisible();
});

test('posts a shift like the last one in 3 taps from the dashboard', async ({
  server,
  openApp,
}) => {
  const office = await server.createOffice();
  const terms = {
    profession: 'assistant',
    hourlyRateCents: 3200,
    breakMinutes: 45,
    notes: 'Room 2',
  } as const;
  await server.createShift(office, { ...terms, startTime: '07:30' });
  const app = await openApp(office);

  await app.tapButton('Post shift');
  await tapDate(app, 'Tuesday, Jan 12');
  await app.tapButton('Post shift');

  await expect(app.getText('Shift posted')).toBeVisible();
  const [postedShift] = await server.db.select().from(shifts).orderBy(shifts.startsAt);
  expect(postedShift).toMatchObject({ ...terms, startsAt: new Date('2027-01-12T07:30:00-05:00') });
});

test('books a candidate again in 3 taps from a past shift', async ({ server, openApp }) => {
  const office = await server.createOffice();
  const { shift } = await server.createWorkedShift(office, await server.createVerifiedCandidate(), {
    date: '2027-01-08',
  });
  const app = await openApp(office, `/office/shifts/${shift.id}`);

  await app.tapButton('Book again');
  await tapDate(app, 'Thursday, Jan 14');
  await app.tapButton('Send offer');

  await expect(app.getText('Offer sent to Maya T.')).toBeVisible();
});

test('names the earliest start and keeps the input when the start is too soon', async ({
  server,
  openApp,
}) => {
  const app = await openApp(await server.createOffice());
  await app.tapButton('Post shift');
  await app.fillField('Hourly rate', '60');
  await tapDate(app, 'Monday, Jan 11');
  await app.pickValue('Start', '08:30');

  await app.tapButton('Post shift');

  await expect(app.getText(/The earliest start is 9:00\sAM/)).toBeVisible();
  await expect(app.getField('Hourly rate')).toHaveValue('60');
});

test('clears the error on the start when the date is corrected', async ({ server, openApp }) => {
  server.clock.set('2027-01-11T12:00:00-05:00');
  const app = await openApp(await server.createOffice());
  await app.tapButton('Post shift');
  await app.fillField('Hourly rate', '60');
  await tapDate(app, 'Monday, Jan 11');
  await app.tapButton('Post shift');
  await app.getText('The earliest start').waitFor();

  await tapDate(app, 'Monday, Jan 11');

  await expect(app.getText('The earliest start')).toBeHidden();
});

test('estimates 390 min for a night shift across the start of daylight saving time', async ({
  server,
  openApp,
}) => {
  server.clock.set('2027-03-10T08:00:00-05:00');
  const app = await openApp(await server.createOffice());
  await app.tapButton('Post shift');
  await app.fillField('Hourly rate', '60');
  await app.pickValue('Start', '22:00');
  await app.pickValue('End', '06:00');

  await tapDate(app, 'Saturday, Mar 13');

  await expect(app.getText('$390.00')).toBeVisible();
});

test('shows an edited rate on the dashboard', async ({ server, openApp }) => {
  const office = await server.createOffice();
  await server.createShift(office);
  const app = await openApp(office);
  await app.tapButton(/Dental hygienist/);

  await app.tapButton('Edit shift');
  await app.fillField('Hourly rate', '65');
  await app.tapButton('Save');
  await app.getButton('Edit shift').waitFor();
  await app.tapButton('Back');

  await expect(app.getButton(/Dental hygienist.*\$65\.00/)).toBeVisible();
});

test('leads from the edit form to a shift that was accepted meanwhile', async ({
  server,
  openApp,
}) => {
  const office = await server.createOffice();
  const shift = await server.createShift(office);
  const candidate = await server.createVerifiedCandidate();
  const app = await openApp(office, `/office/shifts/${shift.id}`);
  await app.tapButton('Edit shift');
  await app.fillField('Hourly rate', '50');
  await candidate.api.post(`/shifts/${shift.id}/accept`).send({ expectedVersion: 1 });

  await app.tapButton('Save');
  await app.tapButton('View shift');

  await expect(app.getText('Who is coming')).toBeVisible();
});

test('moves a cancelled shift to Cancelled shifts', async ({ server, openApp }) => {
  const office = await server.createOffice();
  await server.createShift(office);
  const app = await openApp(office);
  await app.tapButton(/Dental hygienist/);

  await app.tapButton('Cancel shift');
  await app.tapButton('Yes, cancel it');
  await app.getButton('Repost').waitFor();
  await app.tapButton('Back');
  await app.tapTab('Completed');
  await app.tapButton(/Cancelled shifts/);

  await expect(app.getButton(/Dental hygienist.*Cancelled/)).toBeVisible();
});

test('shows who is coming to a filled shift, with verified credentials', async ({
  server,
  openApp,
}) => {
  const office = await server.createOffice();
  await server.createBookedShift(office, await server.createVerifiedCandidate());
  const app = await openApp(office);

  await app.tapTab('Filled');
  await app.tapButton(/Maya Tremblay/);

  await expect(app.getText('Who is coming')).toBeVisible();
  await expect(app.getButton(/Dental hygienist license/)).toBeVisible();
  await expect(app.getButton(/CPR card/)).toBeVisible();
});

test('reposts the remaining hours after a no-show', async ({ server, openApp }) => {
  const office = await server.createOffice();
  await server.createBookedShift(office, await server.createVerifiedCandidate(), {
    date: '2027-01-11',
  });
  server.clock.set('2027-01-11T09:20:00-05:00');
  const app = await openApp(office);

  await app.tapButton('View');
  await app.tapButton('Report no-show');
  await app.tapButton('Yes, report it');
  await app.tapButton('Repost');
  await app.tapButton('Post shift');

  await expect(app.getButton('Edit shift')).toBeVisible();
  await expect(app.getText(/10:30\sAM – 5\sPM/)).toBeVisible();
});

test('shows the stored dashboard after an offline restart', async ({ server, openApp }) => {
  const { office } = await createBookingScenario(server, { date: '2027-01-11' });
  await server.createShift(office, { alertedCount: 38 });
  const app = await openApp(office);
  await app.getText('38 alerted').waitFor();
  await app.getText('Maya Tremblay').waitFor();
  await app.updateDevice({ isOnline: false });

  await app.restart();

  await expect(app.getText('38 alerted')).toBeVisible();
  await expect(app.getText('Maya Tremblay')).toBeVisible();
  await expect(app.getText('You’re offline.')).toBeVisible();
});

test('does not report a candidate as late before the start', async ({ server, openApp }) => {
  const { office } = await createBookingScenario(server, { date: '2027-01-11' });

  const app = await openApp(office);

  await expect(app.getButton(/Maya Tremblay/)).toContainText('Filled');
});
