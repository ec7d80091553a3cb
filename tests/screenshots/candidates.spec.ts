import { TORONTO } from '@/dev/factories/accounts';
import { insertAvailabilityBlock, insertFavorite } from '@/dev/factories/availability';
import { moveNorth } from '@/dev/factories/coordinates';
import { insertApplication, insertJob } from '@/dev/factories/jobs';
import { listDates } from '@/shared/rules/calendar';
import { test } from '@/tests/support/browser-test';
import { captureContent, captureRequestStates, captureState } from '@/tests/support/capture';

async function createOfficeWithCandidates(server) {
  const { context } = server;
  const office = await server.createOffice();
  const maya = await server.createVerifiedCandidate({
    yearsOfExperience: 7,
    software: ['Dentrix', 'ClearDent'],
    introduction:
      'Calm with anxious patients and on time with 50-minute recalls. I speak English and French.',
  });
  const daniel = await server.createVerifiedCandidate({
    firstName: 'Daniel',
    lastName: 'Osei',
    ...moveNorth(TORONTO, 8000),
  });
  const marie = await server.createCandidate({
    firstName: 'Marie-Alexandrine',
    lastName: 'Saint-Onge',
    ...moveNorth(TORONTO, 13_000),
  });
  await insertAvailabilityBlock(context, maya);
  await insertAvailabilityBlock(context, daniel, {
    startTime: '07:00',
    endTime: '18:00',
    note: 'Downtown preferred',
  });
  await insertAvailabilityBlock(context, marie, { endTime: '17:00' });
  await insertAvailabilityBlock(context, daniel, { date: '2027-01-14' });
  await insertAvailabilityBlock(context, maya, { date: '2027-01-15' });
  for (const date of listDates('2027-01-05', 4))
    await server.createWorkedShift(office, maya, { date });
  await insertFavorite(context, office, maya);
  return { office, maya, daniel, marie };
}

async function openFromCandidates(app, buttonName) {
  await app.tapTab('Candidates');
  await app.tapButton(buttonName);
}

test('candidates', async ({ server, openApp }) => {
  const { office } = await createOfficeWithCandidates(server);
  const app = await openApp(office, '/office/candidates');
  await app.getText('3 available').waitFor();
  await captureContent(app, 'office/candidates');

  await app.tapButton('Assistant');
  await app.getText('No availability on this day').waitFor();
  await captureState(app, 'office/candidates-empty');
  await app.tapButton('Hygienist');
  await captureRequestStates(app, 'office/candidates', '/availability/search');
});

test('offer sheet', async ({ server, openApp }) => {
  const { office, daniel } = await createOfficeWithCandidates(server);
  await server.createShift(office, { date: '2027-01-12' });
  await server.createShift(office, { date: '2027-01-14', offeredToId: daniel.userId });
  await server.createShift(office, { hourlyRateCents: 6200 });
  const app = await openApp(office, '/office/candidates');
  await app.getButton('Offer').nth(1).click();
  await app.getText('Fits their hours').waitFor();
  await captureContent(app, 'office/offer-sheet');
});

test('private offer', async ({ server, openApp }) => {
  const { office } = await createOfficeWithCandidates(server);
  const app = await openApp(office, '/office/candidates');
  await app.getButton('Offer').first().click();
  await app.getText('You have no open shift').waitFor();
  await captureState(app, 'office/offer-sheet-empty');

  await app.tapButton(/Create a new shift/);
  await app.tapButton('Send offer');
  await app.getButton('Withdraw offer').waitFor();
  await captureState(app, 'office/offer-private');
});

test('offer on an open shift', async ({ server, openApp }) => {
  const { office, maya } = await createOfficeWithCandidates(server);
  const shift = await server.createShift(office, {
    date: '2027-01-12',
    declinedById: maya.userId,
    alertedCount: 38,
  });
  const app = await openApp(office, `/office/shifts/${shift.id}`);
  await app.getButton('Offer').first().scrollIntoViewIfNeeded();
  await captureState(app, 'office/offer-declined');

  await app.getButton('Offer').first().click();
  await app.getButton('Withdraw offer').waitFor();
  await captureContent(app, 'office/offer-pending');
  await app.tapButton('Withdraw offer');
  await captureState(app, 'office/offer-withdraw');
});

test('candidate detail', async ({ server, openApp }) => {
  const { office } = await createOfficeWithCandidates(server);
  const app = await openApp(office, '/office/candidates');
  await app.tapButton(/Maya Tremblay/);
  await app.getButton('Book again').waitFor();
  await captureContent(app, 'office/candidate');

  await app.tapButton('Back');
  await app.tapButton(/Marie-Alexandrine/);
  await captureState(app, 'office/candidate-unverified');
  await app.tapButton('More options');
  await captureState(app, 'office/candidate-menu');
  await app.tapButton('Block Marie-Alexandrine S.');
  await captureState(app, 'office/candidate-block');
  await app.tapButton('Block');
  await app.tapTab('Office');
  await app.tapButton(/Blocked candidates/);
  await app.getButton('Unblock').waitFor();
  await captureState(app, 'office/blocks');
});

test('candidate detail without a cached list item', async ({ server, openApp }) => {
  const { office, maya } = await createOfficeWithCandidates(server);
  const job = await insertJob(server.context, office);
  await insertApplication(server.context, job, maya);
  const jobPath = `/office/jobs/${job.id}`;
  const app = await openApp(office, jobPath);
  await app.tapButton(/Maya Tremblay/);
  await app.getButton('Book again').waitFor();
  await captureRequestStates(app, 'office/candidate', `/candidates/${maya.userId}`, async () => {
    await app.launch(office.token, jobPath);
    await app.tapButton(/Maya Tremblay/);
  });
});

test('favorites', async ({ server, openApp }) => {
  const { office, marie } = await createOfficeWithCandidates(server);
  await insertFavorite(server.context, office, marie);
  const app = await openApp(office, '/office/candidates');
  await app.tapButton('Favorites');
  await app.getButton('Book again').waitFor();
  await captureContent(app, 'office/favorites');
  await captureRequestStates(app, 'office/favorites', '/favorites', () =>
    openFromCandidates(app, 'Favorites'),
  );
});

test('empty favorites', async ({ server, openApp }) => {
  const app = await openApp(await server.createOffice());
  await openFromCandidates(app, 'Favorites');
  await app.getText('No favorites yet').waitFor();
  await captureState(app, 'office/favorites-empty');
});
