import { randomUUID } from 'node:crypto';
import { TORONTO } from '@/dev/factories/accounts';
import { moveNorth } from '@/dev/factories/coordinates';
import { expect, test } from '@/tests/support/browser-test';
import { tapDate } from '@/tests/support/shift-form';

const SHIFT_CARD = /Harbourfront Dental.*Est\./;

test('acceptance: a shift posted 10 km away sends a push and appears in the feed', async ({
  server,
  openApp,
}) => {
  const candidate = await server.createVerifiedCandidate({ radius: 25 });
  const officeApp = await openApp(await server.createOffice(moveNorth(TORONTO, 10_000)));

  await officeApp.tapButton('Post shift');
  await officeApp.fillField('Hourly rate', '58');
  await tapDate(officeApp, 'Wednesday, Jan 13');
  await officeApp.tapButton('Post shift');

  await expect.poll(() => server.push.sent).toMatchObject([{ userId: candidate.userId }]);
  const candidateApp = await openApp(candidate);
  await expect(candidateApp.getButton(SHIFT_CARD)).toContainText('Est. $435.00');
});

test('acceptance: a shift 40 km away is not in the feed', async ({ server, openApp }) => {
  await server.createShift(await server.createOffice(moveNorth(TORONTO, 10_000)));
  await server.createShift(
    await server.createOffice({ name: 'Aurora Dental', ...moveNorth(TORONTO, 40_000) }),
  );

  const app = await openApp(await server.createVerifiedCandidate({ radius: 25 }));

  await expect(app.getButton(SHIFT_CARD)).toBeVisible();
  await expect(app.getText('Aurora Dental')).toBeHidden();
});

test('acceptance: a pending license gets "Credentials needed", and the shift stays open', async ({
  server,
  openApp,
}) => {
  const candidate = await server.createCandidate();
  await server.createCredential(candidate, { type: 'license', status: 'pending' });
  await server.createCredential(candidate, { type: 'cpr' });
  const shift = await server.createShift(await server.createOffice());
  const app = await openApp(candidate);

  await app.tapButton('Accept');

  await expect(app.page.getByRole('dialog', { name: 'Credentials needed' })).toBeVisible();
  expect((await candidate.api.get(`/shifts/${shift.id}`)).body.status).toBe('open');
});

test('acceptance: the second candidate to accept sees "This shift was just filled"', async ({
  server,
  openApp,
}) => {
  await server.createShift(await server.createOffice());
  const firstApp = await openApp(await server.createVerifiedCandidate());
  const secondApp = await openApp(await server.createVerifiedCandidate());
  await secondApp.getButton('Accept').waitFor();

  await firstApp.tapButton('Accept');
  await expect(firstApp.getText('You’re booked')).toBeVisible();
  await secondApp.tapButton('Accept');

  await expect(secondApp.getText('This shift was just filled')).toBeVisible();
});

test('acceptance: a skipped shift stays hidden after a refresh', async ({ server, openApp }) => {
  await server.createShift(await server.createOffice());
  const app = await openApp(await server.createVerifiedCandidate());

  await app.tapButton('Skip');
  await expect(app.getButton(SHIFT_CARD)).toBeHidden();
  await app.getText('Shift skipped').waitFor();
  await server.createShift(await server.createOffice({ name: 'Lakeshore Smiles' }));
  await app.restart();

  await expect(app.getText('Lakeshore Smiles')).toBeVisible();
  await expect(app.getButton(SHIFT_CARD)).toBeHidden();
});

test('acceptance: a new account sees the credentials prompt and the empty state', async ({
  server,
  openApp,
}) => {
  const app = await openApp(await server.createCandidate());

  await expect(app.getText('Add your license and CPR to accept shifts')).toBeVisible();
  await expect(app.getText('No shifts in your area yet')).toBeVisible();
  await expect(app.getButton('Widen your radius')).toBeVisible();
});

test('shows the next shift after one tap on Accept', async ({ server, openApp }) => {
  await server.createShift(await server.createOffice());
  const app = await openApp(await server.createVerifiedCandidate());

  await app.tapButton('Accept');

  await expect(app.getButton(/Next shift/i)).toBeVisible();
  await expect(app.getButton('Accept')).toBeHidden();
});

test('restores a swiped shift with Undo', async ({ server, openApp }) => {
  await server.createShift(await server.createOffice());
  const app = await openApp(await server.createVerifiedCandidate());
  const { x, y, width } = await app.getButton(SHIFT_CARD).boundingBox();
  await app.page.mouse.move(x + width - 20, y + 30);
  await app.page.mouse.down();
  await app.page.mouse.move(x + 40, y + 30, { steps: 12 });
  await app.page.mouse.up();
  await app.getText('No shifts in your area yet').waitFor();

  await app.tapButton('Undo');

  await expect(app.getButton(SHIFT_CARD)).toBeInViewport();
});

test('accepts all dates of a posting and shows the result of each', async ({ server, openApp }) => {
  const office = await server.createOffice();
  const candidate = await server.createVerifiedCandidate();
  const postingId = randomUUID();
  const shift = await server.createShift(office, { postingId, date: '2027-01-18' });
  await server.createShift(office, { postingId, date: '2027-01-19' });
  await server.createBookedShift(office, candidate, { date: '2027-01-19' });
  const app = await openApp(candidate, `/shifts/${shift.id}`);

  await app.tapButton('Accept all 2 dates');

  const resultSheet = app.page.getByRole('dialog', { name: '1 of 2 dates booked' });
  await expect(resultSheet).toContainText('You already have a shift at that time.');
});

test('keeps the filters after a restart', async ({ server, openApp }) => {
  await server.createShift(await server.createOffice(), { date: '2027-01-15' });
  const app = await openApp(await server.createVerifiedCandidate());
  await app.tapButton('Filters');
  await app.tapButton('Mon');
  await app.fillField('Minimum hourly rate', '52,50');
  await app.tapButton('Show shifts');

  await app.restart();

  await expect(app.getText('Mon · $52.50/h or more')).toBeVisible();
  await expect(app.getText('No shifts match your filters')).toBeVisible();
});

test('shows the cached feed offline, under a banner and with Accept disabled', async ({
  server,
  openApp,
}) => {
  await server.createShift(await server.createOffice());
  const app = await openApp(await server.createVerifiedCandidate());
  await app.getButton(SHIFT_CARD).waitFor();

  await app.updateDevice({ isOnline: false });
  await app.restart();

  await expect(app.getText('You’re offline.')).toBeVisible();
  await expect(app.getButton('Accept')).toBeDisabled();
});

test('renders the cached feed before any request returns', async ({ server, openApp }) => {
  await server.createShift(await server.createOffice());
  const app = await openApp(await server.createVerifiedCandidate());
  await app.getButton(SHIFT_CARD).waitFor();
  await app.page.route(`${server.url}/**`, () => {});

  await app.restart();

  await expect(app.getButton(SHIFT_CARD)).toBeVisible();
});

test('mounts only the cards near the viewport in a feed of 1,000 shifts', async ({
  server,
  openApp,
}) => {
  const office = await server.createOffice();
  await Promise.all(
    Array.from({ length: 1000 }, (_, index) =>
      server.createShift(office, { date: index < 60 ? '2027-01-15' : '2027-01-18' }),
    ),
  );
  const app = await openApp(await server.createVerifiedCandidate());

  await expect(async () => {
    await app
      .getButton('Accept')
      .last()
      .evaluate((button) => button.scrollIntoView());
    expect(await app.getButton(/Jan 18/).count()).toBeGreaterThan(0);
  }).toPass({ intervals: [100], timeout: 40_000 });

  await expect.poll(() => app.getButton('Accept').count()).toBeLessThan(25);
});
