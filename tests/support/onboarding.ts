import type { AppDriver } from './app-driver';

export async function fillIdentity(app: AppDriver) {
  await app.fillField('First name', 'Maya');
  await app.fillField('Last name', 'Tremblay');
  await app.tapButton('Dental hygienist');
}

export async function fillPostalLocation(
  app: AppDriver,
  region = 'Ontario',
  postalCode = 'M5V 2T6',
) {
  await app.selectOption('Province or territory', region);
  await app.fillField('Postal code', postalCode);
}

export async function fillOfficeContact(app: AppDriver) {
  await app.fillField('Practice name', 'Harbourfront Dental');
  await app.fillField('Phone', '416 555 0142');
}

export async function fillOfficeAddress(app: AppDriver) {
  await fillPostalLocation(app);
  await app.getText('Toronto, Ontario').waitFor();
  await app.fillField('Street address', '218 Queens Quay W');
}

export async function openHomeStep(app: AppDriver) {
  await fillIdentity(app);
  await app.tapButton('Continue');
}

export async function openCoordinatesStep(app: AppDriver) {
  await fillOfficeContact(app);
  await app.tapButton('Continue');
  await fillOfficeAddress(app);
  await app.tapButton('Continue');
}
