import { readFile } from 'node:fs/promises';
import { expect, test } from '@/tests/support/browser-test';
import { signIn } from '@/tests/support/sign-in';

const email = 'maya@example.com';

test('delivers the coordinator’s answer to the inbox', async ({ server, openApp }) => {
  const candidateApp = await openApp(await server.createCandidate(), '/profile');
  await candidateApp.tapButton(/Contact the coordinator/);
  await candidateApp.fillField('Message', 'Can I work in Quebec?');
  await candidateApp.tapButton('Send');
  await expect(candidateApp.getText('A coordinator will read this soon')).toBeVisible();
  const coordinatorApp = await openApp(await server.createCoordinator(), '/coordinator/requests');

  await coordinatorApp.tapButton('Answer');
  await coordinatorApp.fillField('Your answer', 'Yes, with a Quebec license.');
  await coordinatorApp.tapButton('Send answer');

  await expect(coordinatorApp.getText('No requests waiting')).toBeVisible();
  await candidateApp.tapButton('Back');
  await candidateApp.tapTab('Shifts');
  await candidateApp.tapButton(/^Inbox/);
  await candidateApp.tapButton(/The coordinator answered you/);
  await expect(candidateApp.getText('Can I work in Quebec?')).toBeVisible();
  await expect(candidateApp.getText('Yes, with a Quebec license.')).toBeVisible();
});

test('shows a reported shift in Requests', async ({ server, openApp }) => {
  const shift = await server.createShift(await server.createOffice());
  const candidateApp = await openApp(await server.createCandidate(), `/shifts/${shift.id}`);
  await candidateApp.tapButton('More options');
  await candidateApp.tapButton(/Report.*shift/);

  await candidateApp.fillField('What happened?', 'They asked me to work unpaid.');
  await candidateApp.tapButton('Send report');

  await expect(candidateApp.getText('Sent to the coordinator')).toBeVisible();
  const coordinatorApp = await openApp(await server.createCoordinator(), '/coordinator/requests');
  await expect(coordinatorApp.getText('About Harbourfront Dental')).toBeVisible();
});

test('reopens the shift when a late cancellation is released', async ({ server, openApp }) => {
  const candidate = await server.createVerifiedCandidate();
  const office = await server.createOffice();
  const { shift, booking } = await server.createBookedShift(office, candidate, {
    date: '2027-01-11',
  });
  await candidate.api
    .post(`/bookings/${booking.id}/cancellation-request`)
    .send({ reason: 'Fever' });
  const app = await openApp(await server.createCoordinator(), '/coordinator/requests');

  await app.tapButton('Release');
  await app.tapButton('Release booking');

  await expect(app.getText('No requests waiting')).toBeVisible();
  expect((await office.api.get(`/shifts/${shift.id}`)).body.status).toBe('open');
});

test('withdraws a deletion request from its banner', async ({ server, openApp }) => {
  const candidate = await server.createCandidate();
  const app = await openApp(candidate, '/profile');
  await app.tapButton(/Delete my data/);
  await app.tapButton('Request deletion');
  await app.tapButton('Delete my account');
  await app.tapButton('Back');

  await app.tapButton(/Your account will be deleted by Feb 8, 2027/);
  await app.tapButton('Withdraw the request');

  await expect(app.getButton('Request deletion')).toBeVisible();
  expect((await candidate.api.get('/me')).body.deletionRequestedAt).toBeNull();
});

test('signs an office out when its deletion is completed', async ({ server, openApp }) => {
  const officeApp = await openApp(await server.createOffice(), '/office/settings');
  await officeApp.tapButton(/Delete my data/);
  await officeApp.tapButton('Request deletion');
  await officeApp.tapButton('Delete my account');
  await officeApp.getButton('Withdraw the request').waitFor();
  const coordinatorApp = await openApp(await server.createCoordinator(), '/coordinator/deletions');

  await coordinatorApp.tapButton('Complete');
  await coordinatorApp.tapButton('Delete for good');

  await expect(coordinatorApp.getText('No deletions waiting')).toBeVisible();
  await officeApp.restart();
  await expect(officeApp.getButton(/I’m an office/)).toBeVisible();
});

test('lets a suspended user sign in after Restore', async ({ server, openApp }) => {
  await server.createCandidate({ email });
  const app = await openApp(await server.createCoordinator(), '/coordinator/account');
  await app.tapButton(/Find a user/);
  await app.fillField('Search', 'tremblay');
  await app.getText('Results').waitFor();
  await app.tapButton(/Maya Tremblay/);
  await app.tapButton(/Suspend account/);
  await app.tapButton('Repeated no-shows');
  await app.tapButton('Suspend');
  await expect(app.getText('Suspended on Jan 11, 2027.')).toBeVisible();

  await app.tapButton(/Restore account/);
  await app.fillField('Reason', 'Appeal accepted');
  await app.tapButton('Restore');

  await expect(app.getText('Account restored')).toBeVisible();
  const candidateApp = await openApp();
  await signIn(candidateApp, 'candidate', email);
  await expect(candidateApp.page.getByRole('tab', { name: 'My shifts' })).toBeVisible();
});

test('downloads the account as one JSON file', async ({ server, openApp }) => {
  const app = await openApp(await server.createCandidate({ email }), '/profile');

  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.tapButton(/Download my data/),
  ]);

  expect(JSON.parse(await readFile(await download.path(), 'utf8')).users).toMatchObject([
    { email },
  ]);
});

test('requests a deletion on the public page', async ({ server, page }) => {
  const candidate = await server.createCandidate({ email });
  await page.goto(`${server.url}/delete-account`);
  await page.getByLabel('E-mail').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('6-digit code').waitFor();

  await page.getByLabel('6-digit code').fill(server.readSignInCode(email));
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await expect(page.getByRole('heading', { name: 'Deletion requested' })).toBeVisible();
  expect((await candidate.api.get('/me')).body.deletionRequestedAt).not.toBeNull();
});
