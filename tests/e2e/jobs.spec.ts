import { insertApplication, insertJob } from '@/dev/factories/jobs';
import { expect, test } from '@/tests/support/browser-test';

async function applyInApp(server, openApp) {
  const office = await server.createOffice();
  const job = await insertJob(server.context, office);
  const candidateApp = await openApp(await server.createVerifiedCandidate(), '/jobs');
  await candidateApp.tapButton(/Hygienist, 4 days a week/);
  await candidateApp.tapButton('Apply');
  await candidateApp.getText('Application sent').waitFor();
  return { candidateApp, officeApp: await openApp(office, `/office/jobs/${job.id}`) };
}

test('acceptance: an application appears in Applicants with status applied', async ({
  server,
  openApp,
}) => {
  const { officeApp } = await applyInApp(server, openApp);

  await expect(officeApp.getButton(/Maya Tremblay.*Applied/)).toBeVisible();
});

test('shortlists and hires an applicant, then closes the job', async ({ server, openApp }) => {
  const { candidateApp, officeApp } = await applyInApp(server, openApp);

  await officeApp.tapButton('Shortlist');
  await officeApp.getText('Shortlisted').waitFor();
  await officeApp.tapButton('Hire');
  await officeApp.tapButton('Hire');
  await officeApp.tapButton('Close job');
  await officeApp.getText('Job closed').waitFor();
  await candidateApp.restart();

  await expect(candidateApp.getText('Hired')).toBeVisible();
  await expect(candidateApp.getText('no longer taking applications')).toBeVisible();
});

test('lists a job after the office posts it', async ({ server, openApp }) => {
  const app = await openApp(await server.createOffice(), '/office/jobs');
  await app.tapButton('Post job');
  await app.fillField('Job title', 'Lead hygienist');
  await app.tapButton('Per year');
  await app.fillField('Minimum', '85,000');
  await app.fillField('Maximum', '$95,000');
  await app.fillField('Description', 'Four days a week.');

  await app.tapButton('Post job');

  await expect(app.getButton(/Lead hygienist.*\$85,000 – \$95,000/)).toBeVisible();
});

test('keeps an unsaved job when the discard is declined', async ({ server, openApp }) => {
  const app = await openApp(await server.createOffice(), '/office/jobs');
  await app.tapButton('Post job');
  await app.fillField('Job title', 'Lead hygienist');

  await app.tapButton('Back');
  await app.tapButton('Keep editing');

  await expect(app.getField('Job title')).toHaveValue('Lead hygienist');
});

test('shows a withdrawal in My applications', async ({ server, openApp }) => {
  const candidate = await server.createCandidate();
  await insertApplication(
    server.context,
    await insertJob(server.context, await server.createOffice()),
    candidate,
  );
  const app = await openApp(candidate, '/jobs');
  await app.tapButton('My applications');
  await app.tapButton(/Hygienist, 4 days a week/);

  await app.tapButton('Withdraw application');
  await app.tapButton('Withdraw');
  await app.getButton('Apply again').waitFor();
  await app.tapButton('Back');

  await expect(app.getButton(/Withdrawn/)).toBeVisible();
});
