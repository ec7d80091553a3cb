import { insertSupportTicket } from '@/dev/factories/support';
import { DAY_MS } from '@/shared/rules/time';
import { test } from '@/tests/support/browser-test';
import { captureContent, captureRequestStates, captureState } from '@/tests/support/capture';

test('contact form', async ({ server, openApp }) => {
  const app = await openApp(await server.createCandidate(), '/profile');
  await app.tapButton(/Contact the coordinator/);
  await captureContent(app, 'support/contact');
  await app.tapButton('Send');
  await captureState(app, 'support/contact-invalid');
  await app.tapButton(/Your requests/);
  await app.getText('No requests yet').waitFor();
  await captureState(app, 'support/requests-empty');
});

test('report form', async ({ server, openApp }) => {
  const shift = await server.createShift(await server.createOffice());
  const app = await openApp(await server.createCandidate(), `/shifts/${shift.id}`);
  await app.tapButton('More options');
  await app.tapButton(/Report.*shift/);
  await captureContent(app, 'support/report');
});

async function createAnsweredTicket(server, candidate) {
  return insertSupportTicket(server.context, candidate, {
    status: 'answered',
    answer:
      'No need. Your Ontario license covers Ottawa. Just update your postal code once you’ve moved.',
    closedAt: server.clock.now(),
  });
}

test('own requests', async ({ server, openApp }) => {
  const candidate = await server.createCandidate();
  await createAnsweredTicket(server, candidate);
  server.clock.advance(DAY_MS);
  await insertSupportTicket(server.context, candidate, {
    type: 'report',
    subjectType: 'office',
    message: 'I haven’t been paid for my shift on December 4.',
  });
  const app = await openApp(candidate);
  async function openRequests() {
    await app.tapTab('Profile');
    await app.tapButton(/Contact the coordinator/);
    await app.tapButton(/Your requests/);
  }
  await openRequests();
  await captureContent(app, 'support/requests');
  await captureRequestStates(app, 'support/requests', '/support-tickets', openRequests);
});

test('own request', async ({ server, openApp }) => {
  const candidate = await server.createCandidate();
  const { id } = await createAnsweredTicket(server, candidate);
  const app = await openApp(candidate, `/requests/${id}`);
  await app.getText('Answered').waitFor();
  await captureContent(app, 'support/request');
  await captureRequestStates(app, 'support/request', `/support-tickets/${id}`);
});

test('delete my data', async ({ server, openApp }) => {
  const app = await openApp(
    await server.createCandidate({ email: 'maya@example.com' }),
    '/profile',
  );
  await app.tapButton(/Delete my data/);
  await captureContent(app, 'privacy/delete');
  await app.tapButton('Request deletion');
  await captureState(app, 'privacy/delete-confirm');
  await app.tapButton('Delete my account');
  await app.getButton('Withdraw the request').waitFor();
  await captureState(app, 'privacy/delete-pending');
});

test('delete my data as an office', async ({ server, openApp }) => {
  const office = await server.createOffice({ email: 'manager@harbourfront.example' });
  await office.api.post('/me/deletion-request');
  const app = await openApp(office, '/office/settings');
  await app.getButton(/Your account will be deleted/).waitFor();
  await captureState(app, 'privacy/deletion-banner');
  await app.tapButton(/Your account will be deleted/);
  await captureState(app, 'privacy/delete-office');
});
