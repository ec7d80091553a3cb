import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { insertApplication, insertJob } from '@/dev/factories/jobs';
import { listItems } from '@/tests/support/requests';
import { setUpTestServer } from '@/tests/support/test-server';

const server = setUpTestServer();
const contact = { email: 'maya@example.com', phone: '+14165550199' };
let office, candidate, job;

beforeEach(async () => {
  office = await server.createOffice();
  candidate = await server.createVerifiedCandidate(contact);
  job = await insertJob(server.context, office);
});

function postApplication(id = randomUUID()) {
  return candidate.api.post(`/jobs/${job.id}/applications`).send({ id });
}

function createApplication(status = 'applied') {
  return insertApplication(server.context, job, candidate, { status });
}

function listApplicants() {
  return listItems(office, `/jobs/${job.id}/applications`);
}

describe('POST /jobs/:id/applications', () => {
  it('shows the office the full name, contact details and verified credentials', async () => {
    await server.createCredential(candidate, { status: 'pending' });

    await postApplication().expect(200);

    expect(await listApplicants()).toMatchObject([
      { status: 'applied', candidate: { name: 'Maya Tremblay' }, contact, credentials: [{}, {}] },
    ]);
  });

  it('leaves one application and one notification after concurrent requests', async () => {
    await Promise.all(Array.from({ length: 5 }, () => postApplication().expect(200)));

    expect(await listApplicants()).toHaveLength(1);
    expect(await server.listNotifications(office)).toHaveLength(1);
  });

  it('returns 409 for a closed job', async () => {
    await office.api.post(`/jobs/${job.id}/close`);

    expect((await postApplication().expect(409)).body.error.code).toBe('job_closed');
  });

  it('applies again after a withdrawal', async () => {
    await createApplication('withdrawn');

    await postApplication();

    expect(await listApplicants()).toMatchObject([{ status: 'applied' }]);
  });

  it('does not reverse a withdrawal when the original request is repeated', async () => {
    const { id } = await createApplication('withdrawn');

    expect((await postApplication(id)).body.status).toBe('withdrawn');
  });

  it('does not reverse a rejection', async () => {
    await createApplication('rejected');

    expect((await postApplication()).body.status).toBe('rejected');
  });
});

describe('GET /jobs/:id/applications', () => {
  it.each(['withdrawn', 'rejected'])(
    'omits the contact details of a %s application',
    async (status) => {
      await createApplication(status);

      expect(await listApplicants()).toMatchObject([{ contact: null }]);
    },
  );
});

describe('GET /applications', () => {
  it('keeps the application of a closed job', async () => {
    await createApplication('shortlisted');
    await office.api.post(`/jobs/${job.id}/close`);

    const response = await candidate.api.get('/applications');

    expect(response.body.items).toMatchObject([
      { status: 'shortlisted', job: { status: 'closed' } },
    ]);
  });
});

describe('PATCH /applications/:id', () => {
  it.each(['shortlisted', 'rejected', 'hired'])(
    'notifies the candidate once of %s',
    async (status) => {
      const { id } = await createApplication();

      await office.api.patch(`/applications/${id}`).send({ status }).expect(200);
      await office.api.patch(`/applications/${id}`).send({ status }).expect(200);

      expect(await server.listNotifications(candidate)).toMatchObject([
        { type: `application_${status}` },
      ]);
    },
  );

  it('returns 403 when a candidate sets hired', async () => {
    const { id } = await createApplication();

    const response = await candidate.api.patch(`/applications/${id}`).send({ status: 'hired' });

    expect(response.status).toBe(403);
  });

  it('returns 409 when the office hires a candidate who has withdrawn', async () => {
    const { id } = await createApplication();
    await candidate.api.patch(`/applications/${id}`).send({ status: 'withdrawn' }).expect(200);

    const response = await office.api
      .patch(`/applications/${id}`)
      .send({ status: 'hired' })
      .expect(409);

    expect(response.body.error.code).toBe('application_status_changed');
  });
});
