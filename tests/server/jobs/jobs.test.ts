import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { AUSTIN, TORONTO } from '@/dev/factories/accounts';
import { moveNorth } from '@/dev/factories/coordinates';
import { insertApplication, insertJob } from '@/dev/factories/jobs';
import { listIds } from '@/tests/support/requests';
import { setUpTestServer } from '@/tests/support/test-server';

const server = setUpTestServer();

function createJobBody(overrides = {}) {
  return {
    id: randomUUID(),
    title: 'Hygienist',
    profession: 'hygienist',
    salaryMin: '85,000',
    salaryMax: '$95 000',
    salaryPeriod: 'year',
    schedule: 'full_time',
    description: 'Four days a week.',
    ...overrides,
  };
}

describe('POST /jobs', () => {
  it('parses typed salaries in the currency of the office', async () => {
    const office = await server.createOffice(AUSTIN);

    const response = await office.api.post('/jobs').send(createJobBody());

    expect(response.body).toMatchObject({
      salaryMin: '85000.00',
      salaryMax: '95000.00',
      currency: 'USD',
      status: 'open',
    });
  });

  it.each([
    [{ salaryMax: '84,999' }, 'salaryMax', 'salary_range_inverted'],
    [{ salaryPeriod: 'hour' }, 'salaryMax', 'salary_not_hourly'],
    [{ salaryMin: '85' }, 'salaryMin', 'salary_not_yearly'],
    [{ salaryMin: '85.000' }, 'salaryMin', 'invalid_amount'],
    [{ salaryMin: '' }, 'salaryMin', 'required'],
    [{ title: '  ' }, 'title', 'required'],
  ])('refuses %o with %s: %s', async (overrides, field, code) => {
    const office = await server.createOffice();

    const response = await office.api.post('/jobs').send(createJobBody(overrides)).expect(400);

    expect(response.body.error.fields).toEqual({ [field]: expect.objectContaining({ code }) });
  });

  it('creates one job from a repeated request', async () => {
    const office = await server.createOffice();
    const body = createJobBody();

    await Promise.all([
      office.api.post('/jobs').send(body).expect(200),
      office.api.post('/jobs').send(body).expect(200),
    ]);

    expect((await office.api.get('/jobs')).body.items).toHaveLength(1);
  });

  it('returns 404 for the id of another office’s job', async () => {
    const job = await insertJob(server.context, await server.createOffice());
    const otherOffice = await server.createOffice();

    const response = await otherOffice.api.post('/jobs').send(createJobBody({ id: job.id }));

    expect(response.status).toBe(404);
  });
});

describe('PUT /jobs/:id', () => {
  it('changes the terms of an open job', async () => {
    const office = await server.createOffice();
    const job = await insertJob(server.context, office);

    const response = await office.api
      .put(`/jobs/${job.id}`)
      .send(createJobBody({ title: 'Lead hygienist' }));

    expect(response.body).toMatchObject({
      id: job.id,
      title: 'Lead hygienist',
      salaryMin: '85000.00',
    });
  });

  it('returns 409 for a closed job', async () => {
    const office = await server.createOffice();
    const job = await insertJob(server.context, office, { status: 'closed' });

    const response = await office.api.put(`/jobs/${job.id}`).send(createJobBody()).expect(409);

    expect(response.body.error.code).toBe('job_closed');
  });
});

describe('POST /jobs/:id/close', () => {
  it('notifies a waiting applicant once', async () => {
    const office = await server.createOffice();
    const candidate = await server.createCandidate();
    const job = await insertJob(server.context, office);
    await insertApplication(server.context, job, candidate);

    await office.api.post(`/jobs/${job.id}/close`).expect(200);
    await office.api.post(`/jobs/${job.id}/close`).expect(200);

    expect(await server.listNotifications(candidate)).toMatchObject([{ type: 'job_closed' }]);
  });
});

describe('GET /jobs', () => {
  it('counts applicants without the withdrawn ones', async () => {
    const office = await server.createOffice();
    const job = await insertJob(server.context, office);
    for (const status of ['applied', 'shortlisted', 'withdrawn'] as const) {
      await insertApplication(server.context, job, await server.createCandidate(), { status });
    }

    const response = await office.api.get('/jobs');

    expect(response.body.items).toMatchObject([{ applicantCount: 2, newApplicantCount: 1 }]);
  });
});

describe('GET /jobs/feed', () => {
  it('defaults to open jobs of the candidate’s profession within their radius', async () => {
    const candidate = await server.createCandidate({ radius: 25 });
    const office = await server.createOffice(moveNorth(TORONTO, 24_900));
    const matchingJob = await insertJob(server.context, office);
    await insertJob(server.context, office, { status: 'closed' });
    await insertJob(server.context, office, { profession: 'assistant' });
    await insertJob(server.context, await server.createOffice(moveNorth(TORONTO, 25_100)));

    expect(await listIds(candidate, '/jobs/feed')).toEqual([matchingJob.id]);
  });

  it('uses the radius of the query', async () => {
    const candidate = await server.createCandidate({ radius: 25 });
    const job = await insertJob(
      server.context,
      await server.createOffice(moveNorth(TORONTO, 40_000)),
    );

    expect(await listIds(candidate, '/jobs/feed', { radius: 50 })).toEqual([job.id]);
  });

  it.each([{ schedule: 'part_time' }, { profession: 'efda' }] as const)(
    'filters by %o',
    async (filter) => {
      const candidate = await server.createCandidate();
      const office = await server.createOffice();
      await insertJob(server.context, office);
      const matchingJob = await insertJob(server.context, office, filter);

      expect(await listIds(candidate, '/jobs/feed', filter)).toEqual([matchingJob.id]);
    },
  );

  it('returns each job once across pages', async () => {
    const candidate = await server.createCandidate();
    const office = await server.createOffice();
    const jobs = await Promise.all(
      Array.from({ length: 25 }, () => insertJob(server.context, office)),
    );

    const firstPage = (await candidate.api.get('/jobs/feed')).body;
    const secondPageIds = await listIds(candidate, '/jobs/feed', { cursor: firstPage.nextCursor });

    expect([...firstPage.items.map(({ id }) => id), ...secondPageIds].sort()).toEqual(
      jobs.map(({ id }) => id).sort(),
    );
  });
});
