import { readFile } from 'node:fs/promises';
import { addDays } from '@/shared/rules/calendar';
import type { AppDriver } from '@/tests/support/app-driver';
import { expect, test } from '@/tests/support/browser-test';
import { createTimesheet } from '@/tests/support/timesheets';

async function downloadCsv(app: AppDriver) {
  const download = app.page.waitForEvent('download');
  await app.tapButton('Export CSV');
  return readFile(await (await download).path(), 'utf8');
}

test('moves an approved timesheet to Approved', async ({ server, openApp }) => {
  const { office } = await createTimesheet(server);
  const app = await openApp(office, '/office/timesheets');

  await app.tapButton('Approve');
  await app.getText('Nothing to review').waitFor();
  await app.tapTab('Approved');

  await expect(app.getButton(/Maya Tremblay.*\$450\.00.*Approved/)).toBeVisible();
});

test('approves one timesheet on a double tap', async ({ server, openApp }) => {
  const entry = { flags: ['no_location' as const] };
  const { office, candidate } = await createTimesheet(server, { entry });
  await server.createWorkedShift(office, candidate, { date: '2027-01-09' }, entry);
  const app = await openApp(office, '/office/timesheets');

  await app.getButton('Approve').first().dblclick({ delay: 200 });
  await app.restart();

  await expect(app.getButton(/Maya Tremblay/)).toHaveText([/Jan 10/]);
});

test('explains a stale approval and shows the corrected times', async ({ server, openApp }) => {
  const { office, candidate, booking } = await createTimesheet(server);
  const app = await openApp(office, '/office/timesheets');
  await app.getText('$450.00').waitFor();
  await candidate.api
    .post(`/bookings/${booking.id}/correction`)
    .send({ startTime: '09:00', endTime: '18:00', breakMinutes: 30, reason: 'Stayed late' })
    .expect(200);

  await app.tapButton('Approve');

  await expect(app.getText('This timesheet just changed')).toBeVisible();
  await expect(app.getText('$510.00')).toBeVisible();
});

test('approves all unflagged timesheets and leaves the flagged one', async ({
  server,
  openApp,
}) => {
  const { office, candidate } = await createTimesheet(server, {
    entry: { flags: ['no_location'] },
  });
  await server.createWorkedShift(office, candidate, { date: '2027-01-08' });
  await server.createWorkedShift(office, candidate, { date: '2027-01-09' });
  const app = await openApp(office, '/office/timesheets');

  await app.tapButton('Approve all unflagged (2)');
  await app.tapButton('Approve all');

  await expect(app.getButton(/Maya Tremblay/)).toHaveText([/No location/]);
});

test('approves 45 timesheets from three pages at once', async ({ server, openApp }) => {
  const { office, candidate } = await createTimesheet(server);
  for (let dayCount = 1; dayCount < 45; dayCount++) {
    await server.createWorkedShift(office, candidate, { date: addDays('2027-01-10', -dayCount) });
  }
  const app = await openApp(office, '/office/timesheets');

  await app.tapButton('Approve all unflagged (45)');
  await app.tapButton('Approve all');

  await expect(app.getText('45 timesheets approved')).toBeVisible();
  expect((await office.api.get('/time-entries?status=submitted')).body.items).toEqual([]);
});

test('takes a dispute through the reply to the final times', async ({ server, openApp }) => {
  const { office, candidate, booking } = await createTimesheet(server);

  const officeApp = await openApp(office, '/office/timesheets');
  await officeApp.tapButton('Dispute');
  await officeApp.fillField('Reason', 'Left at 4 PM');
  await officeApp.tapButton('Send dispute');
  await officeApp.getText('Dispute sent').waitFor();

  const candidateApp = await openApp(candidate, `/bookings/${booking.id}`);
  await candidateApp.tapButton('Reply');
  await candidateApp.fillField('Your reply', 'I charted until 4:30');
  await candidateApp.tapButton('Send reply');
  await candidateApp.getText('Reply sent').waitFor();

  const coordinatorApp = await openApp(await server.createCoordinator(), '/coordinator/disputes');
  await coordinatorApp.tapButton(/Left at 4 PM/);
  await coordinatorApp.getText('I charted until 4:30').waitFor();
  await coordinatorApp.tapButton('Resolve');
  await coordinatorApp.pickValue('Out', '16:30');
  await coordinatorApp.fillField('Note to both sides', 'Charting is paid time');
  await coordinatorApp.tapButton('Resolve dispute');
  await coordinatorApp.getText('No disputes to resolve').waitFor();

  await candidateApp.restart();
  await expect(candidateApp.getText('Charting is paid time')).toBeVisible();
  await expect(candidateApp.getText('$420.00').first()).toBeVisible();
});

test('downloads the payroll CSV with one byte order mark and its accents', async ({
  server,
  openApp,
}) => {
  const { office } = await createTimesheet(server, { candidate: { firstName: 'Zoé' } });
  const app = await openApp(office, '/office/timesheets');
  await app.tapButton('Export payroll');

  const csv = await downloadCsv(app);

  expect(csv).toMatch(/^\ufeffDate,.*\r\n2027-01-10,Zoé Tremblay,/);
});

test('downloads the hours of a candidate for a chosen range', async ({ server, openApp }) => {
  const { candidate } = await createTimesheet(server, { shift: { date: '2026-12-15' } });
  const app = await openApp(candidate, '/profile');
  await app.tapButton(/Hours and earnings/);
  await app.tapButton('Export your hours');
  await app.tapButton('Last year');

  const csv = await downloadCsv(app);

  expect(csv).toMatch(/2026-12-15,.*Harbourfront Dental.*450\.00,CAD/);
});

test('shows the total and the entries of the selected bar', async ({ server, openApp }) => {
  const { office, candidate } = await createTimesheet(server);
  await server.createWorkedShift(office, candidate, { date: '2027-01-09' });
  await server.createWorkedShift(office, candidate, { date: '2027-01-02' });
  const app = await openApp(candidate, '/profile');
  await app.tapButton(/Hours and earnings/);

  await app.tapTab('Jan 4');

  await expect(app.getText(/^\$900\.00$/)).toBeVisible();
  await expect(app.getButton(/Harbourfront Dental/)).toHaveText([/Jan 10/, /Jan 9/]);
});

test('pages the chart back to earlier months', async ({ server, openApp }) => {
  const { candidate } = await createTimesheet(server, { shift: { date: '2026-07-15' } });
  const app = await openApp(candidate, '/profile');
  await app.tapButton(/Hours and earnings/);
  await app.tapTab('Month');

  await app.tapButton('Earlier');

  await expect(app.getButton(/Harbourfront Dental.*Jul 15/)).toBeVisible();
});
