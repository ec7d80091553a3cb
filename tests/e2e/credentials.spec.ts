import { insertCredentialWithFile } from '@/dev/factories/credentials';
import { MAX_FILE_BYTES } from '@/shared/rules/documents';
import { expect, test } from '@/tests/support/browser-test';
import { chooseFile, fillCredentialFields } from '@/tests/support/credential-form';
import { createPdf, createPhoto } from '@/tests/support/sample-files';

test('acceptance: a license that expired yesterday is Expired and blocks Accept', async ({
  server,
  openApp,
}) => {
  const candidate = await server.createCandidate();
  await server.createCredential(candidate, { type: 'license', expiresOn: '2027-01-10' });
  await server.createCredential(candidate, { type: 'cpr' });
  await server.createShift(await server.createOffice());

  await server.runTasks();

  const app = await openApp(candidate, '/credentials');
  await expect(app.getButton(/Dental hygienist license/)).toContainText('Expired');
  await app.tapButton('Browse shifts');
  await app.tapButton(/^Accept/);
  await expect(app.page.getByRole('dialog', { name: 'Credentials needed' })).toContainText(
    'Not valid after Jan 10, 2027',
  );
});

test('shows an uploaded photo as Verified after a coordinator verifies it', async ({
  server,
  openApp,
}) => {
  const app = await openApp(await server.createCandidate(), '/credentials');
  await app.tapButton('Add credential');
  await chooseFile(app, 'Photos', 'license.png', await createPhoto(3200, 2000).png().toBuffer());
  await fillCredentialFields(app);
  await app.getButton('Remove file').waitFor();
  await app.tapButton('Send for review');
  await app.getText('Pending').waitFor();

  const coordinatorApp = await openApp(await server.createCoordinator());
  await coordinatorApp.tapButton(/Maya Tremblay/);
  await coordinatorApp.tapButton('Verify');
  await coordinatorApp.getText('No cards to review').waitFor();

  await app.restart();
  await expect(app.getButton(/Dental hygienist license/)).toContainText('Verified');
});

for (const [description, content, expectedMessage] of [
  ['corrupt', createPdf().subarray(0, 100), 'That file is damaged'],
  ['password-protected', createPdf({ isEncrypted: true }), 'That PDF needs a password'],
  ['mislabelled', Buffer.from('License 018452'), 'named like a photo or a PDF, but isn’t one'],
  ['oversized', Buffer.alloc(MAX_FILE_BYTES + 1), 'That file is over 15 MB'],
] as const) {
  test(`explains a file that is ${description} and keeps the input`, async ({
    server,
    openApp,
  }) => {
    const app = await openApp(await server.createCandidate(), '/credentials');
    await app.tapButton('Add credential');
    await chooseFile(app, 'PDF', 'license.pdf', content);
    await fillCredentialFields(app);

    await app.tapButton('Send for review');

    await expect(app.getText(expectedMessage)).toBeVisible();
    await expect(app.getField('Number')).toHaveValue('018452');
  });
}

test('replaces a rejected card with a new photo from the camera', async ({ server, openApp }) => {
  const candidate = await server.createCandidate();
  await server.createCredential(candidate, { status: 'rejected', rejectReason: 'Blurry.' });
  const app = await openApp(candidate, '/credentials');

  await app.tapButton('Upload again');
  await app.tapButton('Camera');
  await app.tapButton('Take photo');
  await app.tapButton('Send for review');

  await expect(app.getButton(/Dental hygienist license/)).toContainText('Pending');
});

test('opens the next card of the queue after a rejection', async ({ server, openApp }) => {
  for (const firstName of ['Maya', 'Priya']) {
    const candidate = await server.createCandidate({ firstName });
    await insertCredentialWithFile(server.context, candidate, { status: 'pending' });
  }
  const app = await openApp(await server.createCoordinator());
  await app.tapButton(/Maya Tremblay/);

  await app.tapButton('Reject');
  await app.tapButton('The photo is blurry or cut off.');
  await app.tapButton('Reject card');

  await expect(app.getText('Review · 1 of 1')).toBeVisible();
  await expect(app.getText('Priya Tremblay')).toBeVisible();
});

test('sends a suggested reason in the candidate’s language', async ({ server, openApp }) => {
  const candidate = await server.createCandidate({ language: 'fr' });
  await insertCredentialWithFile(server.context, candidate, { status: 'pending' });
  const app = await openApp(await server.createCoordinator());
  await app.tapButton(/Maya Tremblay/);

  await app.tapButton('Reject');
  await app.tapButton('The photo is blurry or cut off.');
  await app.tapButton('Reject card');

  await app.getText('No cards to review').waitFor();
  const { body } = await candidate.api.get('/credentials');
  expect(body.items).toMatchObject([{ rejectReason: 'La photo est floue ou coupée.' }]);
});

test('reopens a booked shift when its license is revoked', async ({ server, openApp }) => {
  const candidate = await server.createCandidate();
  const office = await server.createOffice();
  await insertCredentialWithFile(server.context, candidate);
  const { shift } = await server.createBookedShift(office, candidate);
  const app = await openApp(await server.createCoordinator());
  await app.tapTab('Verified');
  await app.tapButton(/Maya Tremblay/);

  await app.tapButton('Revoke');
  await app.fillField('Reason, in English', 'Suspended by the college.');
  await app.tapButton('Revoke card');

  await app.getText('Card revoked').waitFor();
  expect((await office.api.get(`/shifts/${shift.id}`)).body.status).toBe('open');
});

test('names the booking that prevents the removal of a card', async ({ server, openApp }) => {
  const candidate = await server.createVerifiedCandidate();
  await server.createBookedShift(await server.createOffice(), candidate);
  const app = await openApp(candidate, '/credentials');

  await app.tapButton(/CPR card/);
  await app.tapButton('Remove');
  await app.tapButton('Remove');

  await expect(app.getText('Your shift at Harbourfront Dental on Jan 15, 2027')).toBeVisible();
});

test('lists a booked office after it opens a file', async ({ server, openApp }) => {
  const candidate = await server.createCandidate();
  const office = await server.createOffice();
  await insertCredentialWithFile(server.context, candidate);
  const { shift } = await server.createBookedShift(office, candidate);
  const officeApp = await openApp(office, `/office/shifts/${shift.id}`);

  await officeApp.tapButton(/Dental hygienist license/);
  await officeApp.page.getByRole('img', { name: 'Uploaded document, page 1' }).waitFor();

  const app = await openApp(candidate, '/credentials');
  await app.tapButton(/Who opened my files/);
  await expect(app.getText('Harbourfront Dental')).toBeVisible();
});
