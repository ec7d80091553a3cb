import { screen, waitFor } from '@testing-library/react-native';
import { pressButton, pressText } from '../support/actions';
import { candidateUser, coordinatorUser, createPage, NOW } from '../support/fixtures';
import { createErrorResponse, renderApp } from '../support/render-app';

const license = {
  id: '00000000-0000-4000-8000-000000000010',
  candidateId: candidateUser.id,
  type: 'license',
  profession: 'hygienist',
  region: 'ON',
  number: '018452',
  expiresOn: '2027-02-01',
  pageCount: 2,
  fileKey: 'file-key',
  status: 'verified',
  rejectReason: null,
  createdAt: NOW,
  reviewedAt: null,
};
const queuedLicense = { ...license, candidateName: 'Maya Tremblay', candidateLanguage: 'en' };
const rejectedLicense = { ...license, status: 'rejected', rejectReason: 'Blurry.' };
const pdf = {
  uri: 'file:///1.pdf',
  name: 'License.pdf',
  mimeType: 'application/pdf',
  sizeBytes: 9,
};

function renderCredentials(credentials, { routes = {}, documents = {} } = {}) {
  return renderApp({
    user: candidateUser,
    link: 'cuspday://credentials',
    routes: { 'GET /credentials': createPage(credentials), ...routes },
    services: { documents },
  });
}

async function submitReplacement(routes = {}) {
  renderCredentials([rejectedLicense], {
    routes,
    documents: { pickPdf: async () => pdf, createUploadBody: () => new FormData() },
  });
  await pressButton('Upload again');
  await pressButton('PDF');
  await screen.findByText(pdf.name);
  await pressButton('Send for review');
}

async function openReview() {
  const queue = createPage([{ ...queuedLicense, status: 'pending' }]);
  renderApp({ user: coordinatorUser, routes: { 'GET /credentials?status=pending': queue } });
  await pressText('Maya Tremblay');
}

it('warns about a card that expires within 30 days', async () => {
  renderCredentials([license]);

  expect(await screen.findByText('Your license expires in 21 days.')).toBeOnTheScreen();
});

it('names the expiring card in the Profile tab', async () => {
  const routes = { 'GET /credentials': createPage([license]) };

  renderApp({ user: candidateUser, link: 'cuspday://profile', routes });

  expect(await screen.findByText('Your license expires in 21 days.')).toBeOnTheScreen();
});

it('asks for a renewal when a card has expired and none is missing', async () => {
  renderCredentials([
    { ...license, status: 'expired', expiresOn: '2026-12-31' },
    { ...license, id: 'cpr-id', type: 'cpr' },
  ]);

  expect(await screen.findByText('Renew your expired card to accept shifts')).toBeOnTheScreen();
});

it('shows the reason for the rejection in the form of a replacement', async () => {
  renderCredentials([rejectedLicense]);

  await pressButton('Upload again');

  expect(await screen.findByText('Your last upload was rejected: Blurry.')).toBeOnTheScreen();
});

it('lists the offices that opened the files', async () => {
  const reader = { id: 'office-id', name: 'Lakeshore Smiles', city: 'Toronto', lastReadAt: NOW };
  renderCredentials([license], { routes: { 'GET /me/credential-readers': createPage([reader]) } });

  await pressText('Who opened my files');

  expect(await screen.findByText('Lakeshore Smiles')).toBeOnTheScreen();
});

it('offers the system settings when camera access is denied', async () => {
  const documents = { requestCameraPermission: async () => false };
  const { services } = renderCredentials([], { documents });
  await pressButton('Add credential');

  await pressButton('Camera');
  await pressButton('Open Settings');

  await waitFor(() => expect(services.openSystemSettings).toHaveBeenCalled());
});

it('shows the progress of a running upload', async () => {
  await submitReplacement();

  expect(await screen.findByText('Uploading 0%')).toBeOnTheScreen();
});

it('keeps the file and offers Retry after a failed upload', async () => {
  const response = createErrorResponse(503, 'file_store_unavailable');

  await submitReplacement({ [`POST /credentials/${license.id}/file`]: response });

  expect(await screen.findByText('Retry')).toBeOnTheScreen();
  expect(screen.getByText(pdf.name)).toBeOnTheScreen();
});

it('disables Verify until the document has loaded', async () => {
  await openReview();

  expect(await screen.findByRole('button', { name: 'Verify' })).toBeDisabled();
});

it('shows a verified card from its list before its detail loads', async () => {
  const routes = { 'GET /credentials?status=verified': createPage([queuedLicense]) };
  renderApp({ user: coordinatorUser, routes });
  await pressText('Verified');

  await pressButton(/Maya Tremblay/);

  expect(await screen.findByText(license.number)).toBeOnTheScreen();
});

it('requests a page with the session token and without a cache', async () => {
  await openReview();

  await pressButton('View full screen');
  await pressButton('Next page');

  expect((await screen.findByLabelText('Uploaded document, page 2')).props).toMatchObject({
    cachePolicy: 'none',
    source: [
      {
        uri: `https://api.example.com/credentials/${license.id}/pages/2`,
        headers: { Authorization: 'Bearer session-token' },
      },
    ],
  });
});
