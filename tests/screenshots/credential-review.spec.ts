import { insertCredentialWithFile } from '@/dev/factories/credentials';
import { HOUR_MS, addMilliseconds } from '@/shared/rules/time';
import { test } from '@/tests/support/browser-test';
import { captureContent, captureRequestStates, captureState } from '@/tests/support/capture';
import { uploadCredential } from '@/tests/support/requests';
import { createPdf } from '@/tests/support/sample-files';

const QUEUED_CANDIDATES = [
  { firstName: 'Priya', lastName: 'Sandhu' },
  { firstName: 'Marie-Christine', lastName: 'Beauchemin-Villeneuve', profession: 'front_office' },
  { firstName: 'Daniel', lastName: 'Okafor', profession: 'associate_dentist' },
];

/** Gives each candidate a pending license and a verified CPR card. */
async function createQueue(server) {
  for (const [index, values] of QUEUED_CANDIDATES.entries()) {
    const candidate = await server.createCandidate(values);
    const reviewedAt = new Date('2027-01-06T15:00:00Z');
    const createdAt = addMilliseconds(server.clock.now(), (index - 3) * HOUR_MS);
    const cpr = { type: 'cpr', number: `HS-4098${index}`, createdAt: reviewedAt, reviewedAt };
    const license = { status: 'pending', number: `02197${index}`, createdAt };
    await insertCredentialWithFile(server.context, candidate, cpr);
    await insertCredentialWithFile(server.context, candidate, license);
  }
}

test('credential queue', async ({ server, openApp }) => {
  const app = await openApp(await server.createCoordinator());
  await app.getText('No cards to review').waitFor();
  await captureState(app, 'coordinator/credential-queue-empty');

  await createQueue(server);
  await app.restart();
  await app.getText('Priya Sandhu').waitFor();
  await captureContent(app, 'coordinator/credential-queue');
  await captureRequestStates(app, 'coordinator/credential-queue', '/credentials');
});

test('credential review', async ({ server, openApp }) => {
  await createQueue(server);
  const app = await openApp(await server.createCoordinator());
  await app.tapButton(/Priya Sandhu/);
  await app.getButton(/History/).waitFor();
  await captureContent(app, 'coordinator/credential-review');

  await app.tapButton('Reject');
  await captureState(app, 'coordinator/credential-review-reject');
  await app.tapButton('Cancel');
  await app.tapButton(/History/);
  await captureState(app, 'coordinator/credential-review-history');
});

test('verified credential', async ({ server, openApp }) => {
  const { id } = await insertCredentialWithFile(server.context, await server.createCandidate());
  const app = await openApp(await server.createCoordinator());
  await app.tapTab('Verified');
  await app.tapButton(/Maya Tremblay/);
  await app.tapButton('Revoke');
  await captureState(app, 'coordinator/credential-review-revoke');

  await app.tapButton('Cancel');
  await captureRequestStates(
    app,
    'coordinator/credential-review',
    `/credentials/${id}`,
    // Unlike the queue, a user's detail caches no review, so the request states show.
    async () => {
      await app.tapTab('Account');
      await app.tapButton(/Find a user/);
      await app.tapButton(/Maya Tremblay/);
      await app.tapButton(/Dental hygienist license/);
    },
  );
});

test('document viewer', async ({ server, openApp }) => {
  await uploadCredential(await server.createCandidate(), { content: createPdf({ pageCount: 3 }) });
  const app = await openApp(await server.createCoordinator());
  await app.tapButton(/Maya Tremblay/);
  await app.page.getByRole('img', { name: 'Uploaded document, page 1' }).waitFor();
  await captureState(app, 'coordinator/credential-review-pdf');

  await app.tapButton('View full screen');
  await app.tapButton('Next page');
  await captureContent(app, 'account/document');
  await app.tapButton('Zoom in');
  await app.page.mouse.move(100, 400);
  await app.page.mouse.down();
  await app.page.mouse.move(350, 400, { steps: 5 });
  await app.page.mouse.up();
  await captureState(app, 'account/document-zoomed');

  await app.page.route('**/pages/3', (route) => route.abort());
  await app.tapButton('Next page');
  await app.getButton('Retry').waitFor();
  await captureState(app, 'account/document-error');
});
