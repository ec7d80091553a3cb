import { insertApplication, insertJob } from '@/dev/factories/jobs';
import { test } from '@/tests/support/browser-test';
import { captureContent, captureRequestStates, captureState } from '@/tests/support/capture';

async function createJobs(server) {
  const office = await server.createOffice({ lat: 43.66, software: 'Dentrix', parking: 'free' });
  const otherOffice = await server.createOffice({
    lat: 43.73,
    name: 'Centre dentaire Sainte-Marguerite-du-Lac et associés',
  });
  const candidate = await server.createVerifiedCandidate({
    email: 'maya@example.com',
    phone: '+14165550199',
    yearsOfExperience: 6,
    software: ['Dentrix'],
    introduction: 'Gentle with anxious patients, and always on time.',
  });
  const job = await insertJob(server.context, office);
  const otherJob = await insertJob(server.context, otherOffice, {
    title: 'Senior periodontal hygienist and clinical team lead for two locations',
    salaryMinCents: 10_500_000,
    salaryMaxCents: 12_500_000,
    salaryPeriod: 'year',
    schedule: 'part_time',
  });
  await insertApplication(
    server.context,
    job,
    await server.createCandidate({ firstName: 'Daniel', lastName: 'Osei' }),
    { status: 'rejected' },
  );
  server.clock.advance(1000);
  await insertApplication(server.context, job, candidate);
  return { office, otherOffice, candidate, job, otherJob };
}

test('job list', async ({ server, openApp }) => {
  const app = await openApp((await createJobs(server)).candidate, '/jobs');
  await app.getText('Senior periodontal').waitFor();
  await captureContent(app, 'candidate/jobs');
  await app.tapButton('Job filters');
  await captureContent(app, 'candidate/jobs-filters');
  await app.tapButton('Show jobs');
  await captureRequestStates(app, 'candidate/jobs', '/jobs/feed');
});

test('job detail', async ({ server, openApp }) => {
  const { candidate, otherJob } = await createJobs(server);
  const app = await openApp(candidate, `/jobs/${otherJob.id}`);
  await app.getButton('Apply').waitFor();
  await captureContent(app, 'candidate/job');
  await app.tapButton('Apply');
  await app.tapButton('Withdraw application');
  await captureState(app, 'candidate/job-withdraw');
  await app.tapButton('Cancel');
  await captureRequestStates(app, 'candidate/job', `/jobs/${otherJob.id}`);
});

test('applications', async ({ server, openApp }) => {
  const { office, candidate, otherJob } = await createJobs(server);
  const closedJob = await insertJob(server.context, office, {
    title: 'Saturday hygienist',
    schedule: 'part_time',
    status: 'closed',
  });
  await insertApplication(server.context, closedJob, candidate, { status: 'hired' });
  await insertApplication(server.context, otherJob, candidate, { status: 'shortlisted' });
  const app = await openApp(candidate, '/jobs');
  await app.tapButton('My applications');
  await captureContent(app, 'candidate/applications');
  await app.tapButton(/Saturday hygienist/);
  await captureState(app, 'candidate/job-closed');
  await app.tapButton('Back');
  await captureRequestStates(app, 'candidate/applications', '/applications', async () => {
    await app.tapTab('Jobs');
    await app.tapButton('My applications');
  });
});

test('candidate without jobs', async ({ server, openApp }) => {
  const app = await openApp(await server.createCandidate(), '/jobs');
  await app.getText('No matching jobs nearby').waitFor();
  await captureState(app, 'candidate/jobs-empty');
  await app.tapButton('My applications');
  await captureState(app, 'candidate/applications-empty');
});

test('office jobs', async ({ server, openApp }) => {
  const app = await openApp((await createJobs(server)).office, '/office/jobs');
  await app.getText('2 applicants').waitFor();
  await captureContent(app, 'office/jobs');
  await app.tapTab('Closed');
  await app.getText('No closed jobs').waitFor();
  await captureState(app, 'office/jobs-closed-empty');
  await app.tapTab('Open');
  await captureRequestStates(app, 'office/jobs', '/jobs');
});

test('job form', async ({ server, openApp }) => {
  const app = await openApp(await server.createOffice(), '/office/jobs');
  await app.getText('Hiring for the long term?').waitFor();
  await captureState(app, 'office/jobs-empty');
  await app.tapButton('Post job');
  await captureContent(app, 'office/job-form');
  await app.fillField('Minimum', '60');
  await app.fillField('Maximum', '55');
  await app.tapButton('Post job');
  await captureState(app, 'office/job-form-invalid');
});

test('applicants', async ({ server, openApp }) => {
  const { office, job, otherOffice, otherJob } = await createJobs(server);
  const app = await openApp(office, `/office/jobs/${job.id}`);
  await app.getText('Maya Tremblay').waitFor();
  await captureContent(app, 'office/applicants');
  await app.tapButton('Reject');
  await captureState(app, 'office/applicants-reject');
  await app.tapButton('Cancel');
  await app.tapButton('Hire');
  await captureState(app, 'office/applicants-hire');
  await app.tapButton('Cancel');
  await app.tapButton('More options');
  await captureState(app, 'office/applicants-menu');
  await app.tapButton('Close job');
  await captureState(app, 'office/applicants-close');
  await app.tapButton('Keep it open');
  await app.tapButton('More options');
  await app.tapButton('Edit job');
  await captureState(app, 'office/job-edit');
  await app.tapButton('Back');
  await captureRequestStates(app, 'office/applicants', `/jobs/${job.id}/applications`);

  const otherApp = await openApp(otherOffice, `/office/jobs/${otherJob.id}`);
  await otherApp.getText('No applicants yet').waitFor();
  await captureState(otherApp, 'office/applicants-empty');
});
