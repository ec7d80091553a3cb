import { randomUUID } from 'node:crypto';
import { insertSupportTicket } from '@/dev/factories/support';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/shared/rules/time';
import type { AppDriver } from '@/tests/support/app-driver';
import { test } from '@/tests/support/browser-test';
import { captureContent, captureRequestStates, captureState } from '@/tests/support/capture';
import type { TestHarness } from '@/tests/support/test-harness';

function createCoordinator(server: TestHarness) {
  return server.createCoordinator({ email: 'alex@cuspday.example' });
}

async function reportConversation(server: TestHarness, office, candidate) {
  const { booking } = await server.createBookedShift(office, candidate);
  for (const [sender, text] of [
    [office, 'Could you skip the clock on Friday? We’d pay cash.'],
    [candidate, 'I’d rather keep my hours in the app.'],
  ]) {
    await sender.api.post(`/conversations/${booking.id}/messages`).send({ id: randomUUID(), text });
    server.clock.advance(5 * MINUTE_MS);
  }
  await candidate.api.post('/support-tickets').send({
    id: randomUUID(),
    message: 'The office asked me not to clock in.',
    subject: { type: 'conversation', id: booking.id },
  });
}

/** Fills every queue and the audit log, and returns the coordinator. */
async function populateConsole(server: TestHarness) {
  const coordinator = await createCoordinator(server);
  const office = await server.createOffice({ email: 'desk@harbourfront.example' });
  const daniel = await server.createCandidate({
    firstName: 'Daniel',
    lastName: 'Osei',
    email: 'daniel@example.com',
  });
  await server.createWorkedShift(
    office,
    daniel,
    { date: '2027-01-08' },
    { status: 'disputed', disputeCause: 'office', disputedAt: server.clock.now() },
  );
  await daniel.api.post('/me/deletion-request');
  await coordinator.api
    .post(`/users/${daniel.userId}/suspend`)
    .send({ reason: 'Repeated no-shows' });

  server.clock.advance(3 * DAY_MS);
  const maya = await server.createVerifiedCandidate({
    email: 'maya@example.com',
    phone: '+14165550117',
  });
  const priya = await server.createCandidate({
    firstName: 'Priya',
    lastName: 'Sandhu',
    email: 'priya@example.com',
  });
  const clinic = await server.createOffice({
    name: 'Centre dentaire familial Saint-Jean-sur-Richelieu et associés',
    region: 'QC',
    email: 'administration@centredentairesaintjeansurrichelieu.example',
  });
  const license = await server.createCredential(priya, { status: 'pending' });
  await coordinator.api.post(`/credentials/${license.id}/verify`).send({});
  await clinic.api.post('/me/deletion-request');
  await reportConversation(server, office, priya);

  server.clock.advance(2 * HOUR_MS);
  await insertSupportTicket(server.context, clinic, {
    message: 'Nous vendons la clinique. Comment exporter nos feuilles de temps? '.repeat(4),
  });
  const { booking } = await server.createBookedShift(office, maya, { date: '2027-01-15' });
  await maya.api
    .post(`/bookings/${booking.id}/cancellation-request`)
    .send({ reason: 'I woke up with a fever and shouldn’t see patients.' });
  server.clock.advance(20 * MINUTE_MS);
  return coordinator;
}

async function openScreen(app: AppDriver, tabName: string, ...buttonNames: RegExp[]) {
  await app.tapTab(tabName);
  for (const name of buttonNames) await app.tapButton(name);
}

test('empty console', async ({ server, openApp }) => {
  const app = await openApp(await createCoordinator(server), '/coordinator/requests');
  await app.getText('No requests waiting').waitFor();
  await captureState(app, 'console/requests-empty');
  await app.tapTab('Deletions');
  await app.getText('No deletions waiting').waitFor();
  await captureState(app, 'console/deletions-empty');
  await app.tapTab('Account');
  await app.tapButton(/Audit log/);
  await app.getText('Nothing recorded yet').waitFor();
  await captureState(app, 'console/audit-empty');
});

test('requests', async ({ server, openApp }) => {
  const app = await openApp(await populateConsole(server), '/coordinator/requests');
  await app.getButton('Release').waitFor();
  await captureContent(app, 'console/requests');
  for (const action of ['Release', 'Decline', 'Answer']) {
    await app.getButton(action).last().click();
    await captureState(app, `console/requests-${action.toLowerCase()}`);
    await app.tapButton('Cancel');
  }
  await captureState(app, 'console/requests-long');
  await app.restart();
  await app.getButton('Release').waitFor();
  await captureRequestStates(app, 'console/requests', '/support-tickets');
});

test('request', async ({ server, openApp }) => {
  const coordinator = await populateConsole(server);
  const { body } = await coordinator.api.get('/support-tickets');
  const app = await openApp(coordinator, '/coordinator/requests');
  await app.tapButton(/Maya Tremblay/);
  await captureState(app, 'console/request-cancellation');
  await app.tapButton('Back');
  await app.tapButton(/Priya Sandhu/);
  await app.getText('Latest messages').waitFor();
  await captureContent(app, 'console/request');
  await captureRequestStates(app, 'console/request', `/support-tickets/${body.items[1].id}`, () =>
    openScreen(app, 'Requests', /Priya Sandhu/),
  );
});

test('deletions', async ({ server, openApp }) => {
  const app = await openApp(await populateConsole(server), '/coordinator/deletions');
  await app.getButton('Complete').waitFor();
  await captureContent(app, 'console/deletions');
  await app.tapButton('Complete');
  await captureState(app, 'console/deletions-confirm');
  await app.tapButton('Cancel');
  await captureRequestStates(app, 'console/deletions', '/deletion-requests');
});

test('account', async ({ server, openApp }) => {
  const app = await openApp(await populateConsole(server), '/coordinator/account');
  await app.getText('All clear').waitFor();
  await captureContent(app, 'console/account');
  await captureRequestStates(app, 'console/account', '/coordinator/queues');
});

test('user search', async ({ server, openApp }) => {
  const app = await openApp(await populateConsole(server), '/coordinator/account');
  await app.tapButton(/Find a user/);
  await captureContent(app, 'console/search');
  await app.fillField('Search', 'Zoe');
  await app.getText('No one found').waitFor();
  await captureState(app, 'console/search-empty');
  await captureRequestStates(app, 'console/search', '/users', () =>
    openScreen(app, 'Account', /Find a user/),
  );
});

test('user', async ({ server, openApp }) => {
  const coordinator = await populateConsole(server);
  const { body } = await coordinator.api.get('/users?query=daniel');
  const app = await openApp(coordinator, '/coordinator/account');
  await app.tapButton(/Find a user/);
  await app.tapButton(/Centre dentaire/);
  await app.getText('Joined').waitFor();
  await captureState(app, 'console/user-office');
  await app.tapButton('Back');
  await app.tapButton(/Maya Tremblay/);
  await captureContent(app, 'console/user');
  await app.tapButton(/Suspend account/);
  await app.tapButton('Suspend');
  await captureState(app, 'console/user-suspend');
  await app.tapButton('Cancel');
  await app.tapButton('Back');
  await app.tapButton(/Daniel Osei/);
  await captureState(app, 'console/user-suspended');
  await app.tapButton(/Restore account/);
  await captureState(app, 'console/user-restore');
  await app.tapButton('Cancel');
  await captureRequestStates(app, 'console/user', `/users/${body.items[0].id}`, () =>
    openScreen(app, 'Deletions', /Daniel Osei/),
  );
});

test('audit log', async ({ server, openApp }) => {
  const app = await openApp(await populateConsole(server), '/coordinator/account');
  await app.tapButton(/Audit log/);
  await captureContent(app, 'console/audit');
  await captureRequestStates(app, 'console/audit', '/audit-events', () =>
    openScreen(app, 'Account', /Audit log/),
  );
});
