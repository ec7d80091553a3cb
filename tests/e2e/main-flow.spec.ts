// Every step goes through the UI. The database starts with only the coordinator, whom an operator
// creates on the command line.
import type { AppDriver } from '@/tests/support/app-driver';
import { expect, test } from '@/tests/support/browser-test';
import { chooseFile, fillCredentialFields } from '@/tests/support/credential-form';
import { tapPushNotification } from '@/tests/support/notifications';
import { fillPostalLocation, openCoordinatesStep, openHomeStep } from '@/tests/support/onboarding';
import { createPhoto } from '@/tests/support/sample-files';
import { tapDate } from '@/tests/support/shift-form';
import { signIn } from '@/tests/support/sign-in';

const COORDINATOR_EMAIL = 'coordinator@example.com';

async function signUpOffice(app: AppDriver) {
  await signIn(app, 'office', 'frontdesk@example.com');
  await openCoordinatesStep(app);
  await app.page.getByRole('img', { name: /^Map/ }).click();
  await app.tapButton('Confirm pin');
}

async function signUpHygienist(app: AppDriver) {
  await signIn(app, 'candidate', 'maya@example.com');
  await openHomeStep(app);
  await fillPostalLocation(app, 'Ontario', 'M4K 1N2');
  await app.tapButton('Continue');
  await app.tapButton('Create profile');
}

async function uploadCredential(app: AppDriver, cardTitle: string) {
  await app.tapButton('Add credential');
  await chooseFile(app, 'Photos', 'card.png', await createPhoto(800, 500).png().toBuffer());
  await fillCredentialFields(app);
  await app.getButton('Remove file').waitFor();
  await app.tapButton('Send for review');
  await expect(app.getButton(new RegExp(cardTitle))).toContainText('Pending');
}

async function verifyBothCredentials(app: AppDriver) {
  await signIn(app, 'candidate', COORDINATOR_EMAIL);
  await app
    .getButton(/Maya Tremblay/)
    .first()
    .click();
  await app.tapButton('Verify and next');
  await app.tapButton('Verify');
  await app.getText('No cards to review').waitFor();
}

async function postShift(app: AppDriver) {
  await app.tapButton('Post shift');
  await app.fillField('Hourly rate', '58');
  await tapDate(app, 'Wednesday, Jan 13');
  await app.tapButton('Post shift');
  await app.getText('1 candidate alerted.').waitFor();
}

async function openPushNotification(app: AppDriver, title: RegExp) {
  const findPush = () => app.server.push.sent.find((push) => title.test(push.title));
  await expect.poll(findPush).toBeDefined();
  await tapPushNotification(app, findPush().link);
}

test('a new office posts a shift, a new hygienist accepts it, and the office sees who is coming', async ({
  server,
  openApp,
}) => {
  test.slow();
  await server.createCoordinator({ email: COORDINATOR_EMAIL });
  const officeApp = await openApp();
  const candidateApp = await openApp();
  const coordinatorApp = await openApp();

  await signUpOffice(officeApp);
  await signUpHygienist(candidateApp);
  await uploadCredential(candidateApp, 'Dental hygienist license');
  await uploadCredential(candidateApp, 'CPR card');
  await verifyBothCredentials(coordinatorApp);
  await postShift(officeApp);
  await openPushNotification(candidateApp, /Harbourfront Dental/);
  await candidateApp.tapButton('Accept shift');
  await openPushNotification(officeApp, /Maya Tremblay/);

  await expect(candidateApp.getText('This shift is yours.')).toBeVisible();
  await expect(officeApp.getText('Who is coming')).toBeVisible();
  await expect(officeApp.getText(/^Maya Tremblay$/)).toBeVisible();
  await expect(officeApp.getButton(/Dental hygienist license/)).toBeVisible();
  await expect(officeApp.getButton(/CPR card/)).toBeVisible();
});
