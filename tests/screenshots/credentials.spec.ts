import { drawCredentialImage } from '@/dev/factories/credential-image';
import { insertCredentialWithFile } from '@/dev/factories/credentials';
import { test } from '@/tests/support/browser-test';
import { captureContent, captureRequestStates, captureState } from '@/tests/support/capture';
import { chooseFile, fillCredentialFields } from '@/tests/support/credential-form';
import { createPdf } from '@/tests/support/sample-files';

test('credential list', async ({ server, openApp }) => {
  const candidate = await server.createCandidate();
  const rejectReason = 'The expiry date is cut off in the photo.';
  for (const values of [
    {},
    { region: 'QC', number: '77310', status: 'rejected', rejectReason },
    { type: 'cpr', number: 'HS-40981', expiresOn: '2027-02-01' },
    { type: 'cpr', number: 'HS-52207', expiresOn: '2028-01-09', status: 'pending' },
  ]) {
    await server.createCredential(candidate, values);
  }
  const app = await openApp(candidate, '/credentials');
  await app.getButton('Upload again').waitFor();
  await captureContent(app, 'candidate/credentials');

  await app.tapButton('Upload again');
  await captureState(app, 'candidate/add-credential-rejected');
  await app.tapButton('Back');

  await app.tapButton(/018452/);
  await captureState(app, 'candidate/credentials-actions');
  await app.tapButton('Remove');
  await captureState(app, 'candidate/credentials-remove');
  await app.tapButton('Cancel');
  await captureRequestStates(app, 'candidate/credentials', '/credentials');
});

test('first upload', async ({ server, openApp }) => {
  const app = await openApp(await server.createCandidate(), '/credentials');
  await app.getButton('Browse shifts').waitFor();
  await captureContent(app, 'candidate/credentials-empty');

  await app.tapButton('Add credential');
  await captureContent(app, 'candidate/add-credential');

  const card = { type: 'license', profession: 'hygienist', region: 'ON', number: '018452' };
  const photo = await drawCredentialImage({ ...card, expiresOn: '2027-12-31' }, 'Maya Tremblay');
  await chooseFile(app, 'Photos', 'license.jpg', photo);
  await fillCredentialFields(app);
  let uploadRoute;
  await app.page.route('**/file', (route) => void (uploadRoute = route));
  await app.tapButton('Send for review');
  await captureState(app, 'candidate/add-credential-uploading');

  await uploadRoute.continue();
  await app.getText('Pending').waitFor();
  await captureState(app, 'candidate/credentials-incomplete');
});

test('upload errors and camera', async ({ server, openApp }) => {
  const app = await openApp(await server.createCandidate(), '/credentials');
  await app.tapButton('Add credential');
  await app.tapButton('Send for review');
  await captureState(app, 'candidate/add-credential-invalid');

  const fileName = 'College of Dental Hygienists of Ontario certificate 2027.pdf';
  await chooseFile(app, 'PDF', fileName, createPdf({ isEncrypted: true }));
  await fillCredentialFields(app);
  await app.tapButton('Send for review');
  await app.getText('That PDF needs a password').waitFor();
  await captureState(app, 'candidate/add-credential-refused');

  await app.tapButton('Camera');
  await captureContent(app, 'candidate/add-credential-camera');
  await app.tapButton('Take photo');
  await app.page.getByRole('img', { name: 'Selected photo' }).waitFor();
  await captureState(app, 'candidate/add-credential-portrait');
});

test('qualification form', async ({ server, openApp }) => {
  const candidate = await server.createCandidate({ profession: 'front_office' });
  const app = await openApp(candidate, '/credentials');
  await app.tapButton('Add credential');
  await captureState(app, 'candidate/add-credential-qualification');
});

test('credentials needed', async ({ server, openApp }) => {
  const candidate = await server.createCandidate();
  await server.createCredential(candidate, { status: 'expired', expiresOn: '2026-12-31' });
  await server.createCredential(candidate, { type: 'cpr', status: 'pending' });
  await server.createShift(await server.createOffice());
  const app = await openApp(candidate);
  await app.tapButton(/^Accept/);
  await app.getText('Credentials needed').waitFor();
  await captureContent(app, 'candidate/credentials-needed');

  await app.tapButton('Go to Credentials');
  await captureState(app, 'candidate/credentials-expired');
});

test('offices that opened the files', async ({ server, openApp }) => {
  const candidate = await server.createCandidate();
  const license = await insertCredentialWithFile(server.context, candidate);
  const app = await openApp(candidate, '/credentials');
  const openReaders = () => app.tapButton(/Who opened my files/);
  await openReaders();
  await app.getText('No office has opened your files').waitFor();
  await captureState(app, 'candidate/credential-readers-empty');

  for (const [name, date] of [
    ['Harbourfront Dental', '2027-01-14'],
    ['Annex Family Dentistry and Orthodontic Specialists', '2027-01-15'],
  ]) {
    const office = await server.createOffice({ name });
    await server.createBookedShift(office, candidate, { date });
    await office.api.get(`/credentials/${license.id}/file`);
  }
  await app.tapButton('Back');
  await openReaders();
  await app.getText('Harbourfront Dental').waitFor();
  await captureContent(app, 'candidate/credential-readers');

  await captureRequestStates(
    app,
    'candidate/credential-readers',
    '/me/credential-readers',
    async () => {
      await app.tapTab('Profile');
      await app.tapButton(/^Credentials/);
      await openReaders();
    },
  );
});
