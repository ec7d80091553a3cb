import { screen } from '@testing-library/react-native';
import { fillField, pressButton, pressText } from '../support/actions';
import {
  NOW,
  candidateSummary,
  candidateUser,
  createPage,
  office,
  officeUser,
} from '../support/fixtures';
import { renderApp } from '../support/render-app';

const job = {
  id: 'job-id',
  office,
  title: 'Lead hygienist',
  profession: 'hygienist',
  salaryMin: '85000.00',
  salaryMax: '95000.00',
  salaryPeriod: 'year',
  currency: 'CAD',
  schedule: 'full_time',
  description: 'Four days a week.',
  status: 'open',
  createdAt: NOW,
  distanceMeters: 3100,
  application: null,
  applicantCount: 1,
  newApplicantCount: 1,
};
const application = { id: 'application-id', jobId: job.id, status: 'shortlisted', createdAt: NOW };

it('shows a listed job before its own request returns', async () => {
  renderApp({
    user: candidateUser,
    link: 'cuspday://jobs',
    routes: { 'GET /jobs/feed': createPage([job]) },
  });

  await pressText('Lead hygienist');

  expect(await screen.findByText('Four days a week.')).toBeOnTheScreen();
});

it('lists applications with their status', async () => {
  renderApp({
    user: candidateUser,
    link: 'cuspday://jobs',
    routes: { 'GET /applications': createPage([{ ...application, job: { ...job, application } }]) },
  });

  await pressText('My applications');

  expect(await screen.findByText('Shortlisted')).toBeOnTheScreen();
});

it('opens the applicants of a job', async () => {
  const applicant = {
    ...application,
    candidate: candidateSummary,
    contact: { email: 'maya@example.com', phone: null },
    credentials: [],
  };
  renderApp({
    user: officeUser,
    link: 'cuspday://office/jobs',
    routes: {
      'GET /jobs': createPage([job]),
      'GET /jobs/job-id/applications': createPage([applicant]),
    },
  });

  await pressText('1 applicant');

  expect(await screen.findByText('Maya Tremblay')).toBeOnTheScreen();
});

it('refuses a maximum salary below the minimum', async () => {
  renderApp({ user: officeUser, link: 'cuspday://office/jobs' });
  await pressButton('Post job');
  await fillField('Minimum', '60');
  await fillField('Maximum', '52,50');

  await pressButton('Post job');

  expect(await screen.findByText('The maximum must be at least the minimum')).toBeOnTheScreen();
});
