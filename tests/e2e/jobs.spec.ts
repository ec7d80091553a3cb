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

/** Leaves each later GET of `apiPath` unanswered, so that the screen has only its cache. */
function suspendReads(app, apiPath) {
  return app.page.route(
    (url) => url.origin === app.server.url && url.pathname === apiPath,
    async (route) => {
      if (route.request().method() !== 'GET') await route.continue();
    },
  );
}

test('acceptance: an application appears in Applicants with status applied', async ({
  server,
  openApp,
}) => {
  const { officeApp } = await applyInApp(server, openApp);

  await expect(officeApp.getButton(/Maya Tremblay.*Applied/)).toBeVisible();
});

test('shortlists an applicant', async ({ server, openApp }) => {
  const { officeApp } = await applyInApp(server, openApp);

  await officeApp.tapButton('Shortlist');

  await expect(officeApp.getButton(/Maya Tremblay.*Shortlisted/)).toBeVisible();
});

test('shows a hired applicant that the office closed the job', async ({ server, openApp }) => {
  const { candidateApp, officeApp } = await applyInApp(server, openApp);

  await officeApp.tapButton('Hire');
  await officeApp.tapButton('Hire');
  await officeApp.tapButton('Close job');
  await officeApp.getText('Job closed').waitFor();
  await candidateApp.restart();

  await expect(candidateApp.getText('Hired')).toBeVisible();
  await expect(candidateApp.getText('no longer taking applications')).toBeVisible();
});

test('lists a posted job before the list is refetched', async ({ server, openApp }) => {
  const app = await openApp(await server.createOffice(), '/office/jobs');
  await app.getText('Hiring for the long term?').waitFor();
  await suspendReads(app, '/jobs');
  await app.tapButton('Post job');
  await app.fillField('Job title', 'Lead hygienist');
  await app.tapButton('Per year');
  await app.fillField('Minimum', '85,000');
  await app.fillField('Maximum', '$95,000');
  await app.fillField('Description', 'Four days a week.');

  await app.tapButton('Post job');

  await expect(app.getButton(/Lead hygienist.*\$85,000 – \$95,000/)).toBeVisible();
});

test('shows an edited job in the list', async ({ server, openApp }) => {
  const office = await server.createOffice();
  await insertJob(server.context, office);
  const app = await openApp(office, '/office/jobs');
  await app.tapButton(/Hygienist, 4 days a week/);
  await suspendReads(app, '/jobs');
  await app.tapButton('More options');
  await app.tapButton('Edit job');
  await app.fillField('Maximum', '65');

  await app.tapButton('Save');
  await app.getText('Job updated').waitFor();
  await app.tapButton('Back');

  await expect(app.getButton(/\$54 – \$65/)).toBeVisible();
});

test('clears a salary error when the period is corrected', async ({ server, openApp }) => {
  const app = await openApp(await server.createOffice(), '/office/jobs');
  await app.tapButton('Post job');
  await app.fillField('Minimum', '85,000');
  await app.fillField('Maximum', '95,000');
  await app.tapButton('Post job');
  await app.getText('That’s high for an hour').waitFor();

  await app.tapButton('Per year');

  await expect(app.getText('That’s high for an hour')).toHaveCount(0);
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
  await suspendReads(app, '/applications');

  await app.tapButton('Withdraw application');
  await app.tapButton('Withdraw');
  await app.getButton('Apply again').waitFor();
  await app.tapButton('Back');

  await expect(app.getButton(/Withdrawn/)).toBeVisible();
});
