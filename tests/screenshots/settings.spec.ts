import { test } from '@/tests/support/browser-test';
import { captureContent, captureState } from '@/tests/support/capture';

const CANDIDATE_VALUES = {
  email: 'maya@example.com',
  phone: '+14165550199',
  yearsOfExperience: 6,
  software: ['Dentrix', 'ClearDent'],
  introduction: 'Gentle with anxious patients. Fluent in English and French.',
};

const OFFICE_VALUES = {
  email: 'manager@harbourfront.example',
  software: 'Dentrix',
  parking: 'free',
  minutesPerPatient: 50,
  paymentTiming: 'same_day',
} as const;

test('Profile tab', async ({ server, openApp }) => {
  const app = await openApp(await server.createVerifiedCandidate(CANDIDATE_VALUES), '/profile');
  await app.getText('Verified').waitFor();
  await captureContent(app, 'settings/profile');

  await app.updateDevice({ isOnline: false });
  await captureState(app, 'settings/profile-offline');
  await app.updateDevice({ isOnline: true });

  await app.getButton(/Delete my data/).scrollIntoViewIfNeeded();
  await captureState(app, 'settings/profile-account');

  await app.tapButton(/Sign out/);
  await captureState(app, 'settings/sign-out-dialog');

  await app.tapButton('Cancel');
  await app.tapButton(/Language/);
  await captureState(app, 'settings/language-sheet');
});

test('Profile tab with a long name and notifications off', async ({ server, openApp }) => {
  const candidate = await server.createCandidate({
    firstName: 'Marie-Alexandrine',
    lastName: 'Beauchemin-Vaillancourt',
    city: 'Sainte-Catherine-de-la-Jacques-Cartier',
    region: 'QC',
  });
  const app = await openApp(candidate, '/profile');
  await app.updateDevice({ pushPermission: 'denied' });
  await app.restart();
  await app.getText('Notifications are off on this phone').waitFor();
  await captureState(app, 'settings/profile-long');
});

test('personal details with errors', async ({ server, openApp }) => {
  const app = await openApp(await server.createCandidate(), '/profile');
  await app.tapButton(/Maya Tremblay/);
  await app.fillField('Last name', '');
  await app.tapButton('Dental assistant');
  await app.tapButton('Save');
  await captureState(app, 'settings/personal-details-invalid');
});

test('Office tab', async ({ server, openApp }) => {
  const office = await server.createOffice({ ...OFFICE_VALUES, coordinatesConfirmed: false });
  const app = await openApp(office, '/office/settings');
  await app.getText('To confirm').waitFor();
  await captureContent(app, 'settings/office');
});

for (const [name, rowLabel] of Object.entries({
  'personal-details': /Maya Tremblay/,
  'home-location': /Home location/,
  'travel-radius': /Travel radius/,
  experience: /Experience/,
})) {
  test(`candidate form ${name}`, async ({ server, openApp }) => {
    const app = await openApp(await server.createCandidate(CANDIDATE_VALUES), '/profile');
    await app.tapButton(rowLabel);
    await captureContent(app, `settings/${name}`);
  });
}

for (const [name, rowLabel] of Object.entries({
  'office-contact': /Harbourfront Dental/,
  'office-address': /Address/,
  'office-coordinates': /Map pin/,
  'practice-details': /Practice details/,
})) {
  test(`office form ${name}`, async ({ server, openApp }) => {
    const app = await openApp(await server.createOffice(OFFICE_VALUES), '/office/settings');
    await app.tapButton(rowLabel);
    await captureContent(app, `settings/${name}`);
  });
}
