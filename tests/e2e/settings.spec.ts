import { AUSTIN } from '@/dev/factories/accounts';
import type { Coordinates } from '@/shared/rules/distance';
import type { AppDriver } from '@/tests/support/app-driver';
import { expect, test } from '@/tests/support/browser-test';

test('shows the new radius in the Profile tab after a save', async ({ server, openApp }) => {
  const app = await openApp(await server.createCandidate({ radius: 25 }), '/profile');
  await app.tapButton(/Travel radius/);

  await app.tapButton('Increase radius');
  await app.tapButton('Save');

  await expect(app.getButton(/Travel radius.*30\skm/)).toBeVisible();
});

test('asks for a new city when the postal code changes to a rural one', async ({
  server,
  openApp,
}) => {
  const app = await openApp(await server.createCandidate(), '/profile');
  await app.tapButton(/Home location/);

  await app.fillField('Postal code', 'N0H 2T0');

  await expect(app.getButton('City or town, Choose')).toBeVisible();
});

test('saves the software of the chips and of the text field', async ({ server, openApp }) => {
  const app = await openApp(await server.createCandidate(), '/profile');
  await app.tapButton(/Experience/);

  await app.tapButton('Dentrix');
  await app.fillField('Other software', 'Oryx, Paradigm');
  await app.tapButton('Save');

  await expect(app.getText('Dentrix · Oryx · Paradigm')).toBeVisible();
});

test('changes the language', async ({ server, openApp }) => {
  const app = await openApp(await server.createCandidate(), '/profile');

  await app.tapButton(/Language/);
  await app.tapButton('Français');

  await expect(app.getText('Rayon de déplacement')).toBeVisible();
});

async function signOutOffline(app: AppDriver) {
  await app.tapButton(/Sign out/);
  await app.updateDevice({ isOnline: false });
  await app.tapButton('Sign out');
  await app.getButton(/I’m a candidate/).waitFor();
}

test('signs out offline and revokes the session on reconnect', async ({ server, openApp }) => {
  const candidate = await server.createCandidate();
  const app = await openApp(candidate, '/profile');
  await signOutOffline(app);

  await app.updateDevice({ isOnline: true });

  await expect.poll(async () => (await candidate.api.get('/me')).status).toBe(401);
});

test('revokes the session of an offline sign-out after a restart', async ({ server, openApp }) => {
  const candidate = await server.createCandidate();
  const app = await openApp(candidate, '/profile');
  await signOutOffline(app);

  await app.restart();
  await app.getButton(/I’m a candidate/).waitFor();
  await app.updateDevice({ isOnline: true });

  await expect.poll(async () => (await candidate.api.get('/me')).status).toBe(401);
});

test('asks for new coordinates after an address change', async ({ server, openApp }) => {
  const app = await openApp(await server.createOffice(), '/office/settings');
  await app.tapButton(/Address/);

  await app.fillField('Street address', '1 King St W');
  await app.tapButton('Save');

  await expect(app.getButton('I’m at the office now')).toBeVisible();
});

test('explains why a booked office cannot change its address', async ({ server, openApp }) => {
  const office = await server.createOffice();
  await server.createBookedShift(office, await server.createCandidate());
  const app = await openApp(office, '/office/settings');
  await app.tapButton(/Address/);

  await app.fillField('Street address', '1 King St W');
  await app.tapButton('Save');

  await expect(app.getText('You can change your address once')).toBeVisible();
});

test.describe('Map pin', () => {
  async function pickCoordinates(app: AppDriver, coordinates: Coordinates) {
    await app.tapButton(/Map pin/);
    await app.updateDevice({ location: { status: 'found', coordinates } });
    await app.tapButton('I’m at the office now');
    await app.getText(/^Pin placed/).waitFor();
  }

  const nearbyCoordinates = { lat: 43.64, lng: -79.38 };

  test('shows Confirmed after a save', async ({ server, openApp }) => {
    const office = await server.createOffice({ coordinatesConfirmed: false });
    const app = await openApp(office, '/office/settings');
    await pickCoordinates(app, nearbyCoordinates);

    await app.tapButton('Confirm pin');

    await expect(app.getButton(/Map pin/)).toContainText('Confirmed');
  });

  test('explains coordinates that are far from the address', async ({ server, openApp }) => {
    const app = await openApp(await server.createOffice(), '/office/settings');
    await pickCoordinates(app, { lat: AUSTIN.lat, lng: AUSTIN.lng });

    await app.tapButton('Confirm pin');

    await expect(app.getText('That pin is too far from your address')).toBeVisible();
  });

  test('asks before Back discards unsaved coordinates', async ({ server, openApp }) => {
    const app = await openApp(await server.createOffice(), '/office/settings');
    await pickCoordinates(app, nearbyCoordinates);

    await app.tapButton('Back');

    await expect(app.getText('Discard your changes?')).toBeVisible();
  });
});
