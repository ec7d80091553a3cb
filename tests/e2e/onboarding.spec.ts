import { expect, test } from '@/tests/support/browser-test';
import {
  fillOfficeContact,
  fillPostalLocation,
  openCoordinatesStep,
  openHomeStep,
} from '@/tests/support/onboarding';

async function readOffice(account) {
  return (await account.api.get('/me')).body.office;
}

test('leads a new candidate to Credentials, above the tabs', async ({ server, openApp }) => {
  const app = await openApp(await server.createUser('candidate'));
  await openHomeStep(app);
  await fillPostalLocation(app);
  await app.tapButton('Continue');

  await app.tapButton('Create profile');

  await expect(app.page.getByRole('heading', { name: 'Credentials', exact: true })).toBeVisible();
  await app.tapButton('Back');
  await expect(app.page.getByRole('tab', { name: 'Profile' })).toBeVisible();
});

test('names both regions for a postal code outside the chosen one', async ({ server, openApp }) => {
  const app = await openApp(await server.createUser('candidate'));
  await openHomeStep(app);
  await fillPostalLocation(app, 'Quebec', 'm5v-2t6');

  await app.tapButton('Continue');

  await expect(app.getText('M5V 2T6 is in Ontario, not Quebec')).toBeVisible();
});

test('clears the postal code’s error when the region is corrected', async ({ server, openApp }) => {
  const app = await openApp(await server.createUser('candidate'));
  await openHomeStep(app);
  await fillPostalLocation(app, 'Quebec');
  await app.tapButton('Continue');
  await app.getText('not Quebec').waitFor();

  await app.selectOption('Province or territory', 'Ontario');

  await expect(app.getText('not Quebec')).toBeHidden();
});

test('clears the postal code when the country changes', async ({ server, openApp }) => {
  const app = await openApp(await server.createUser('candidate'));
  await openHomeStep(app);
  await fillPostalLocation(app);

  await app.tapButton('United States');

  await expect(app.getField('ZIP code')).toHaveValue('');
});

test('signs out before the profile exists', async ({ server, openApp }) => {
  const app = await openApp(await server.createUser('candidate'));
  await app.tapButton('More options');
  await app.tapButton('Sign out');
  await app.getText('Sign out?').waitFor();

  await app.tapButton('Sign out');

  await expect(app.getButton(/I’m a candidate/)).toBeVisible();
});

test('asks for the city when the postal code is unknown', async ({ server, openApp }) => {
  const app = await openApp(await server.createUser('candidate'));
  await openHomeStep(app);
  await fillPostalLocation(app, 'Ontario', 'L9E 1A1');

  await app.tapButton(/^City or town,/);
  await app.fillField('Search', 'milt');
  await app.tapButton('Milton');
  await app.tapButton('Continue');

  await expect(app.getText('From Milton, ON')).toBeVisible();
});

test('fills in an office’s city from its corrected postal code', async ({ server, openApp }) => {
  const app = await openApp(await server.createUser('office'));
  await fillOfficeContact(app);
  await app.tapButton('Continue');
  await fillPostalLocation(app);
  await app.getText('Toronto, Ontario').waitFor();

  await app.fillField('Postal code', 'K1P 1J1');

  await expect(app.getField('City or town')).toHaveValue('Ottawa');
});

test('confirms the coordinates of a new office from the phone’s position', async ({
  server,
  openApp,
}) => {
  const coordinates = { lat: 43.6395, lng: -79.3823 };
  const account = await server.createUser('office');
  const app = await openApp(account);
  await openCoordinatesStep(app);
  await app.updateDevice({ location: { status: 'found', coordinates } });

  await app.tapButton('I’m at the office now');
  await app.tapButton('Confirm pin');

  await expect
    .poll(() => readOffice(account))
    .toMatchObject({ ...coordinates, coordinatesConfirmed: true });
});

test('confirms postponed coordinates on the map in the Office tab', async ({ server, openApp }) => {
  const app = await openApp(await server.createUser('office'));
  await openCoordinatesStep(app);
  await app.tapButton('Do this later');
  await app.tapTab('Office');
  await app.tapButton(/Map pin.*To confirm/);

  await app.page.getByRole('img', { name: /^Map/ }).click({ position: { x: 80, y: 90 } });
  await app.tapButton('Confirm pin');

  await expect(app.getButton(/Map pin.*Confirmed/)).toBeVisible();
});
