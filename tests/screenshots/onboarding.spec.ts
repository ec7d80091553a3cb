import { test } from '@/tests/support/browser-test';
import { captureContent, captureState } from '@/tests/support/capture';
import {
  fillIdentity,
  fillOfficeAddress,
  fillOfficeContact,
  fillPostalLocation,
} from '@/tests/support/onboarding';

test('candidate steps', async ({ server, openApp }) => {
  const app = await openApp(await server.createUser('candidate'));
  await fillIdentity(app);
  await captureContent(app, 'onboarding/candidate-identity');

  await app.tapButton('Continue');
  await fillPostalLocation(app);
  await captureContent(app, 'onboarding/candidate-home');

  await app.tapButton('Continue');
  await app.getButton('Create profile').waitFor();
  await captureContent(app, 'onboarding/candidate-radius');
});

test('candidate errors and pickers', async ({ server, openApp }) => {
  const app = await openApp(await server.createUser('candidate'));
  await app.tapButton('Continue');
  await captureState(app, 'onboarding/candidate-identity-invalid');

  await fillIdentity(app);
  await app.tapButton('Continue');
  await fillPostalLocation(app, 'Quebec', 'N0H 2T0');
  await app.tapButton('Continue');
  await app.getText('is in Ontario').waitFor();
  await captureState(app, 'onboarding/candidate-home-invalid');

  await app.tapButton(/^Province or territory,/);
  await captureState(app, 'onboarding/candidate-region-sheet');

  await app.tapButton('Ontario');
  await app.tapButton(/^City or town,/);
  await app.fillField('Search', 'wi');
  await app.getButton('Wiarton').waitFor();
  await captureState(app, 'onboarding/candidate-city-sheet');

  await app.fillField('Search', 'Purple Valley');
  await app.getText('No town by that name').waitFor();
  await captureState(app, 'onboarding/candidate-city-sheet-empty');
});

test('office steps', async ({ server, openApp }) => {
  const app = await openApp(await server.createUser('office'));
  await app.fillField('Phone', '416 555 0142 x12');
  await app.tapButton('Continue');
  await captureState(app, 'onboarding/office-contact-invalid');

  await fillOfficeContact(app);
  await captureContent(app, 'onboarding/office-contact');

  await app.tapButton('Continue');
  await fillOfficeAddress(app);
  await captureContent(app, 'onboarding/office-address');

  await app.tapButton('Continue');
  await app.getButton('Confirm pin').waitFor();
  await captureContent(app, 'onboarding/office-coordinates');

  await app.tapButton('I’m at the office now');
  await app.page.getByRole('img', { name: /^Map/ }).click({ position: { x: 240, y: 110 } });
  await captureState(app, 'onboarding/office-coordinates-denied');
});
