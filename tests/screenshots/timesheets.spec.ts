import type { TimeEntryRow } from '@/drizzle/schema/time-entries';
import { addDays } from '@/shared/rules/calendar';
import { test } from '@/tests/support/browser-test';
import { captureContent, captureRequestStates, captureState } from '@/tests/support/capture';
import { DISPUTED_ENTRY, createTimesheet } from '@/tests/support/timesheets';

const DANIEL = { firstName: 'Daniel', lastName: 'Osei' };
const LONG_NAME = { firstName: 'Marie-Christine', lastName: 'Beauchemin-Villeneuve' };

const OFF_SITE_ENTRY: Partial<TimeEntryRow> = {
  flags: ['off_site'],
  inLat: 43.6606,
  inLng: -79.3871,
  inDistanceMeters: 2001,
  outLat: 43.6428,
  outLng: -79.3871,
  outDistanceMeters: 22,
  reason: 'Sent to the King Street location',
};

const EDITED_ENTRY: Partial<TimeEntryRow> = {
  ...OFF_SITE_ENTRY,
  flags: ['off_site', 'edited'],
  originalClockInAt: new Date('2027-01-10T09:20:00-05:00'),
  originalClockOutAt: new Date('2027-01-10T17:00:00-05:00'),
  originalBreakMinutes: 30,
  editReason: 'I clocked in after my first patient',
};

test('timesheets', async ({ server, openApp }) => {
  const { office, candidate } = await createTimesheet(server, { shift: { date: '2027-01-08' } });
  const daniel = await server.createCandidate(DANIEL);
  await server.createWorkedShift(office, daniel, { date: '2027-01-09' }, OFF_SITE_ENTRY);
  await server.createWorkedShift(office, candidate, { date: '2027-01-10' });
  await server.createWorkedShift(office, daniel, { date: '2027-01-07' }, DISPUTED_ENTRY);
  await server.createWorkedShift(office, candidate, { date: '2027-01-05' }, { status: 'approved' });
  await server.createWorkedShift(office, daniel, { date: '2027-01-04' }, { status: 'resolved' });
  const app = await openApp(office, '/office/timesheets');
  await app.getText('Daniel Osei').waitFor();
  await captureContent(app, 'office/timesheets');

  await app.tapButton(/Approve all/);
  await captureState(app, 'office/timesheets-approve-all');
  await app.tapButton('Cancel');

  await app.tapTab('Disputed');
  await app.getText('Thu, Jan 7').waitFor();
  await captureState(app, 'office/timesheets-disputed');
  await app.tapTab('Approved');
  await app.getText('Resolved').waitFor();
  await captureState(app, 'office/timesheets-approved');
  await captureRequestStates(app, 'office/timesheets', '/time-entries');
});

test('timesheets whose second page fails', async ({ server, openApp, context }) => {
  const { office, candidate } = await createTimesheet(server);
  for (let dayCount = 1; dayCount < 25; dayCount++) {
    await server.createWorkedShift(office, candidate, { date: addDays('2027-01-10', -dayCount) });
  }
  await context.route(/\/time-entries\?.*cursor=/, (route) => route.abort());
  const app = await openApp(office, '/office/timesheets');
  await app.getText('Couldn’t refresh.').waitFor();
  await captureContent(app, 'office/timesheets-partial');

  await app.tapButton('Approve the first 20 unflagged');
  await captureState(app, 'office/timesheets-approve-partial');
});

test('empty timesheets and export', async ({ server, openApp }) => {
  const app = await openApp(await server.createOffice(), '/office/timesheets');
  await app.getText('Nothing to review').waitFor();
  await captureState(app, 'office/timesheets-empty');

  await app.tapButton('Export payroll');
  await captureContent(app, 'office/timesheets-export');
  await app.pickValue('To', '2026-12-01');
  await app.tapButton('Export CSV');
  await captureState(app, 'office/timesheets-export-invalid');
});

test('timesheets with a long name and every flag', async ({ server, openApp }) => {
  const { office } = await createTimesheet(server, {
    candidate: LONG_NAME,
    entry: {
      ...EDITED_ENTRY,
      flags: ['off_site', 'no_location', 'auto', 'offline', 'edited', 'clock_skew'],
      inDistanceMeters: 18_000,
      breakMinutes: 10,
    },
  });
  const app = await openApp(office, '/office/timesheets');
  await app.getText('over 5 km').waitFor();
  await captureState(app, 'office/timesheets-long-text');
});

test('timesheet', async ({ server, openApp }) => {
  const { office, entry, path } = await createTimesheet(server, {
    office: { coordinatesConfirmed: false },
    entry: { ...EDITED_ENTRY, coordinatesConfirmed: false },
  });
  const app = await openApp(office, `/office/timesheets/${entry.id}`);
  await app.getButton('Approve').waitFor();
  await captureContent(app, 'office/timesheet');

  await app.tapButton('Dispute');
  await app.tapButton('Send dispute');
  await captureState(app, 'office/timesheet-dispute-invalid');
  await app.tapButton('Cancel');
  await captureRequestStates(app, 'office/timesheet', path);
});

test('dispute queue', async ({ server, openApp }) => {
  const app = await openApp(await server.createCoordinator(), '/coordinator/disputes');
  await app.getText('No disputes to resolve').waitFor();
  await captureState(app, 'coordinator/disputes-empty');

  await createTimesheet(server, {
    entry: { ...DISPUTED_ENTRY, disputeReply: 'I stayed until 5.' },
  });
  await createTimesheet(server, {
    office: { name: 'Centre dentaire familial du Vieux-Longueuil' },
    candidate: LONG_NAME,
    shift: { date: '2027-01-06' },
    entry: {
      status: 'disputed',
      disputeCause: 'changed_after_approval',
      disputedAt: new Date('2027-01-08T07:00:00-05:00'),
    },
  });
  await app.restart();
  await app.getText('Maya Tremblay').waitFor();
  await captureContent(app, 'coordinator/disputes');
  await captureRequestStates(app, 'coordinator/disputes', '/time-entries');
});

test('dispute', async ({ server, openApp }) => {
  const disputeReply = 'I stayed until 5 to sterilize instruments and finish my charts.';
  const { path } = await createTimesheet(server, {
    entry: { ...EDITED_ENTRY, ...DISPUTED_ENTRY, disputeReply },
  });
  const app = await openApp(await server.createCoordinator(), '/coordinator/disputes');
  await app.tapButton(/Maya Tremblay/);
  await captureContent(app, 'coordinator/dispute');

  await app.getButton(/Harbourfront Dental Office/).scrollIntoViewIfNeeded();
  await captureState(app, 'coordinator/dispute-positions');

  await app.tapButton('Resolve');
  await captureContent(app, 'coordinator/dispute-resolve');
  await app.fillField('Unpaid break', '');
  await app.tapButton('Resolve dispute');
  await captureState(app, 'coordinator/dispute-resolve-invalid');
  await app.tapButton('Cancel');
  await app.tapButton('Discard');
  await app.getText('Statements').scrollIntoViewIfNeeded();
  await captureRequestStates(app, 'coordinator/dispute', path);
});

test('reply to a dispute', async ({ server, openApp }) => {
  const { candidate, booking } = await createTimesheet(server, {
    entry: { ...OFF_SITE_ENTRY, ...DISPUTED_ENTRY },
  });
  const app = await openApp(candidate, `/bookings/${booking.id}`);
  await app.getButton('Reply').scrollIntoViewIfNeeded();
  await captureContent(app, 'candidate/dispute');

  await app.tapButton('Reply');
  await captureState(app, 'candidate/dispute-reply');
});

test('resolved dispute', async ({ server, openApp }) => {
  const { office, candidate, booking, entry, path } = await createTimesheet(server, {
    entry: { ...DISPUTED_ENTRY, disputeReply: 'I finished my charts at 4:30.' },
  });
  const coordinator = await server.createCoordinator();
  await coordinator.api
    .post(`${path}/resolve`)
    .send({ startTime: '09:00', endTime: '16:30', note: 'Charting is paid time.' })
    .expect(200);

  const candidateApp = await openApp(candidate, `/bookings/${booking.id}`);
  await candidateApp.getText('Charting is paid time.').waitFor();
  await captureState(candidateApp, 'candidate/dispute-resolved');
  const officeApp = await openApp(office, `/office/timesheets/${entry.id}`);
  await officeApp.getText('Charting is paid time.').waitFor();
  await captureState(officeApp, 'office/timesheet-resolved');
});
