import { insertAvailabilityBlock, insertFavorite } from '@/dev/factories/availability';
import { expect, test } from '@/tests/support/browser-test';

async function createOfficeAndCandidate(server) {
  const office = await server.createOffice();
  const candidate = await server.createVerifiedCandidate();
  await insertAvailabilityBlock(server.context, candidate);
  return { office, candidate };
}

test('shows the office that its offer of an open shift was declined', async ({
  server,
  openApp,
}) => {
  const { office, candidate } = await createOfficeAndCandidate(server);
  const shift = await server.createShift(office);
  const officeApp = await openApp(office, '/office/candidates');
  await officeApp.tapButton('Offer');
  await officeApp.tapButton('Send');
  await officeApp.getText('Offer sent to Maya T.').waitFor();
  const candidateApp = await openApp(candidate);

  await candidateApp.tapButton('Decline');

  await expect(candidateApp.getText('No shifts in your area yet')).toBeVisible();
  const shiftApp = await openApp(office, `/office/shifts/${shift.id}`);
  await expect(shiftApp.getText('Maya T. declined your offer.')).toBeVisible();
});

test('books a shift that the office created from a block', async ({ server, openApp }) => {
  const { office, candidate } = await createOfficeAndCandidate(server);
  const officeApp = await openApp(office, '/office/candidates');
  await officeApp.tapButton('Offer');
  await officeApp.tapButton(/Create a new shift/);
  await officeApp.fillField('Hourly rate', '58');
  await officeApp.tapButton('Send offer');
  await officeApp.getText('Waiting for an answer').waitFor();
  const candidateApp = await openApp(candidate);

  await candidateApp.tapButton('Accept');

  await expect
    .poll(async () => (await office.api.get('/shifts?status=filled')).body.items)
    .toMatchObject([
      {
        candidateId: candidate.userId,
        startsAt: '2027-01-12T08:00:00-05:00',
        endsAt: '2027-01-12T16:00:00-05:00',
      },
    ]);
});

test('moves the start of an offer for a block that has begun', async ({ server, openApp }) => {
  const { office, candidate } = await createOfficeAndCandidate(server);
  await insertAvailabilityBlock(server.context, candidate, { date: '2027-01-11' });
  const app = await openApp(office, '/office/candidates');
  await app.page.getByRole('checkbox', { name: /Monday, Jan 11/ }).click();
  await app.tapButton('Offer');

  await app.tapButton(/Create a new shift/);

  await expect(app.getButton(/^Start, 9:15\sAM/)).toBeVisible();
});

test('shows a pending offer in the offer sheet', async ({ server, openApp }) => {
  const { office, candidate } = await createOfficeAndCandidate(server);
  await server.createShift(office, { offeredToId: candidate.userId });
  const app = await openApp(office, '/office/candidates');

  await app.tapButton('Offer');

  await expect(app.getText('Waiting for an answer')).toBeVisible();
});

test('lists the available candidates again after a withdrawal', async ({ server, openApp }) => {
  const { office } = await createOfficeAndCandidate(server);
  const shift = await server.createShift(office, { date: '2027-01-12', endTime: '15:00' });
  const app = await openApp(office, `/office/shifts/${shift.id}`);
  await app.tapButton('Offer');

  await app.tapButton('Withdraw offer');
  await app.tapButton('Withdraw');

  await expect(app.getText('Available for this shift')).toBeVisible();
});

test('books a favorite again in 3 taps, with the terms of the last shift together', async ({
  server,
  openApp,
}) => {
  const { office, candidate } = await createOfficeAndCandidate(server);
  await server.createWorkedShift(office, candidate, {
    date: '2027-01-06',
    startTime: '07:30',
    hourlyRateCents: 6250,
  });
  await insertFavorite(server.context, office, candidate);
  const app = await openApp(office, '/office/candidates');
  await app.tapButton('Favorites');

  await app.tapButton('Book again');
  await app.page.getByRole('checkbox', { name: /Thursday, Jan 14/ }).click();
  await app.tapButton('Send offer');

  await expect(app.getText('Waiting for an answer')).toBeVisible();
  expect((await candidate.api.get('/shifts/feed')).body.items).toMatchObject([
    { offeredToId: candidate.userId, startsAt: '2027-01-14T07:30:00-05:00', hourlyRate: '62.50' },
  ]);
});

test('adds a favorite from the candidate’s profile', async ({ server, openApp }) => {
  const { office } = await createOfficeAndCandidate(server);
  const app = await openApp(office, '/office/candidates');
  await app.tapButton(/Maya T\./);

  await app.tapButton('Add to favorites');
  await app.getButton('Remove from favorites').waitFor();
  await app.tapButton('Back');

  await expect(app.getText(/^Favorite$/)).toBeVisible();
});

test('hides a blocked candidate until the block is undone', async ({ server, openApp }) => {
  const { office } = await createOfficeAndCandidate(server);
  const app = await openApp(office, '/office/candidates');
  await app.tapButton(/Maya T\./);
  await app.tapButton('More options');
  await app.tapButton('Block Maya T.');
  await app.tapButton('Block');
  await expect(app.getText('No availability on this day')).toBeVisible();

  await app.tapTab('Office');
  await app.tapButton(/Blocked candidates/);
  await app.tapButton('Unblock');
  await app.getText('No blocked candidates').waitFor();
  await app.tapButton('Back');
  await app.tapTab('Candidates');

  await expect(app.getButton(/Maya T\./)).toBeVisible();
});
