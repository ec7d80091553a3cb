import { randomUUID } from 'node:crypto';
import { TORONTO } from '@/dev/factories/accounts';
import { moveNorth } from '@/dev/factories/coordinates';
import { createLink } from '@/shared/links';
import { test } from '@/tests/support/browser-test';
import { captureContent, captureRequestStates, captureState } from '@/tests/support/capture';
import { insertNotifications } from '@/tests/support/notifications';
import type { TestHarness } from '@/tests/support/test-harness';

async function createSampleFeed(server: TestHarness) {
  const candidate = await server.createVerifiedCandidate();
  const harbourfront = await server.createOffice(moveNorth(TORONTO, 3100));
  const annex = await server.createOffice({
    name: 'Annex Family Dentistry',
    ...moveNorth(TORONTO, 4200),
  });
  const lakeshore = await server.createOffice({
    name: 'Lakeshore Smiles',
    address: '2400 Lake Shore Blvd W',
    city: 'Etobicoke',
    software: 'Dentrix',
    parking: 'free',
    paymentTiming: 'same_day',
    ...moveNorth(TORONTO, 11_000),
  });
  await server.createBookedShift(harbourfront, candidate, {
    date: '2027-01-12',
    startTime: '08:00',
  });
  await server.createBookedShift(harbourfront, candidate, { date: '2027-01-21' });
  for (const date of ['2026-12-16', '2027-01-05', '2027-01-06']) {
    await server.createWorkedShift(annex, candidate, { date }, { status: 'approved' });
  }
  await server.createShift(annex, {
    date: '2027-01-13',
    hourlyRateCents: 5800,
    offeredToId: candidate.userId,
  });

  const posting = {
    postingId: randomUUID(),
    fanOutId: randomUUID(),
    alertedAt: null,
    startTime: '08:00',
    endTime: '14:00',
    hourlyRateCents: 6200,
    notes: 'Six recall patients, 50 minutes each. Please arrive 15 minutes early.',
  };
  const [shift] = await Promise.all(
    ['2027-01-14', '2027-01-21', '2027-01-28'].map((date) =>
      server.createShift(lakeshore, { ...posting, date }),
    ),
  );
  return { candidate, shift };
}

test('feed', async ({ server, openApp }) => {
  const { candidate } = await createSampleFeed(server);
  const app = await openApp(candidate);
  await app.getButton('Decline').waitFor();
  await captureContent(app, 'candidate/feed');
  await captureRequestStates(app, 'candidate/feed', '/shifts/feed');
});

test('swipe and accept', async ({ server, openApp }) => {
  const { candidate } = await createSampleFeed(server);
  const app = await openApp(candidate);
  const { y } = await app.getButton(/Lakeshore Smiles.*Jan 14/).boundingBox();
  await app.page.mouse.move(340, y + 30);
  await app.page.mouse.down();
  await app.page.mouse.move(190, y + 30, { steps: 10 });
  await captureState(app, 'candidate/feed-swipe');
  await app.page.mouse.up();
  await app.getButton('Undo').waitFor();
  await captureState(app, 'candidate/feed-skipped');

  await app.getButton('Accept').first().click();
  await app.getText('You’re booked').waitFor();
  await captureState(app, 'candidate/feed-booked');
});

test('new account', async ({ server, openApp }) => {
  const app = await openApp(await server.createCandidate());
  await app.updateDevice({ pushPermission: 'undetermined' });
  await app.restart();
  await app.getText('No shifts in your area yet').waitFor();
  await captureState(app, 'candidate/feed-empty');
});

test('filters', async ({ server, openApp }) => {
  const { candidate } = await createSampleFeed(server);
  const app = await openApp(candidate);
  await app.tapButton('Filters');
  await app.tapButton('Wed');
  await app.tapButton('Thu');
  await app.fillField('Minimum hourly rate', '5x');
  await app.tapButton('Show shifts');
  await captureState(app, 'candidate/feed-filters-invalid');
  await app.fillField('Minimum hourly rate', '55');
  await captureContent(app, 'candidate/feed-filters');
  await app.tapButton('Show shifts');
  await app.getButton('Decline').waitFor();
  await captureState(app, 'candidate/feed-filtered');
});

test('refused accept, and filters without results', async ({ server, openApp }) => {
  const shift = await server.createShift(await server.createOffice());
  const otherCandidate = await server.createVerifiedCandidate();
  const app = await openApp(await server.createVerifiedCandidate());
  await app.getButton('Accept').waitFor();
  await otherCandidate.api.post(`/shifts/${shift.id}/accept`).send({ expectedVersion: 1 });
  await app.tapButton('Accept');
  await app.getText('No shifts in your area yet').waitFor();
  await captureState(app, 'candidate/feed-just-filled');

  await app.restart();
  await app.tapButton('Filters');
  await app.tapButton('Sat');
  await app.tapButton('Show shifts');
  await app.getText('No shifts match your filters').waitFor();
  await captureState(app, 'candidate/feed-filtered-empty');
});

test('skipped shifts', async ({ server, openApp }) => {
  const { candidate, shift } = await createSampleFeed(server);
  await candidate.api.put(`/shifts/${shift.id}/skip`);
  const app = await openApp(candidate);
  async function openSkippedShifts() {
    await app.tapButton('Filters');
    await app.tapButton(/Skipped shifts/);
  }
  await openSkippedShifts();
  await app.getButton('Restore').waitFor();
  await captureContent(app, 'candidate/skipped-shifts');
  await app.tapButton('Restore');
  await app.getText('No skipped shifts').waitFor();
  await captureState(app, 'candidate/skipped-shifts-empty');
  await captureRequestStates(app, 'candidate/skipped-shifts', '/shifts/skipped', openSkippedShifts);
});

test('shift detail', async ({ server, openApp }) => {
  const { candidate, shift } = await createSampleFeed(server);
  const app = await openApp(candidate, `/shifts/${shift.id}`);
  await app.getButton('Accept shift').waitFor();
  await captureContent(app, 'candidate/shift-detail');
  await app.getButton('Accept all 3 dates').scrollIntoViewIfNeeded();
  await captureState(app, 'candidate/shift-detail-dates');
  await app.tapButton('More options');
  await captureState(app, 'candidate/shift-detail-menu');
  await app.page.mouse.click(195, 100);

  await app.tapButton('Accept all 3 dates');
  await app.getButton('Done').waitFor();
  await captureState(app, 'candidate/shift-detail-results');
  await app.tapButton('Done');
  await app.getText('Dental hygienist').scrollIntoViewIfNeeded();
  await captureState(app, 'candidate/shift-detail-booked');
  await captureRequestStates(app, 'candidate/shift-detail', `/shifts/${shift.id}`);
});

test('long texts', async ({ server, openApp }) => {
  const office = await server.createOffice({
    name: 'Centre dentaire et d’implantologie Sainte-Marguerite-du-Lac-Masson',
    city: 'Sainte-Marguerite-du-Lac-Masson',
    ...moveNorth(TORONTO, 18_000),
  });
  const shift = await server.createShift(office, {
    startTime: '22:30',
    endTime: '10:45',
    hourlyRateCents: 14_550,
    notes: 'Overnight emergency coverage with one assistant. '.repeat(8),
  });
  const app = await openApp(await server.createVerifiedCandidate());
  await app.getButton('Accept').waitFor();
  await captureState(app, 'candidate/feed-long-text');

  await office.api.post(`/shifts/${shift.id}/cancel`).expect(200);
  await app.tapButton(/Centre dentaire/);
  await app.getButton('See open shifts').waitFor();
  await captureState(app, 'candidate/shift-detail-cancelled');
});

test('inbox', async ({ server, openApp }) => {
  const { candidate } = await createSampleFeed(server);
  const yesterday = new Date('2027-01-10T15:42:00-05:00');
  await insertNotifications(server, candidate, {
    text: {
      en: { title: 'Your license is verified', body: 'You can now accept shifts in Ontario.' },
      fr: { title: 'Votre permis est vérifié', body: 'Vous pouvez accepter des quarts.' },
    },
    link: createLink('Credentials'),
    createdAt: yesterday,
    readAt: yesterday,
  });
  await server.runTasks();
  const app = await openApp(candidate, '/inbox');
  await app.getText('Your license is verified').waitFor();
  await captureContent(app, 'account/inbox');
  await captureRequestStates(app, 'account/inbox', '/notifications');

  // The server writes the rows in the account's language, so the French capture needs that too.
  await candidate.api.put('/me/language').send({ language: 'fr' });
  await app.page.unrouteAll();
  await app.restart();
  await app.getText('Votre permis est vérifié').waitFor();
  await captureState(app, 'account/inbox.french');
});

test('empty inbox', async ({ server, openApp }) => {
  const app = await openApp(await server.createOffice(), '/inbox');
  await app.getText('You’re all caught up').waitFor();
  await captureState(app, 'account/inbox-empty');
});
