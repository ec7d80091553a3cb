import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { insertAvailabilityBlock, insertFavorite } from '@/dev/factories/availability';
import { insertApplication, insertJob } from '@/dev/factories/jobs';
import { acceptShift, listItems } from '@/tests/support/requests';
import { setUpTestServer } from '@/tests/support/test-server';

const SEARCH_PATH =
  '/availability/search?profession=hygienist&startDate=2027-01-12&endDate=2027-01-12';

const server = setUpTestServer();
let office;
let candidate;

beforeEach(async () => {
  office = await server.createOffice();
  candidate = await server.createVerifiedCandidate();
  await insertAvailabilityBlock(server.context, candidate);
});

function sendBlockRequest(role, method: 'put' | 'delete') {
  const request =
    role === 'office'
      ? office.api[method](`/blocks/${candidate.userId}`)
      : candidate.api[method](`/blocks/${office.id}`);
  return request.expect(200);
}

describe.each(['candidate', 'office'])('a block by the %s', (role) => {
  it('hides the office’s shifts', async () => {
    const shift = await server.createShift(office);

    await sendBlockRequest(role, 'put');

    expect(await listItems(candidate, '/shifts/feed')).toEqual([]);
    await candidate.api.get(`/shifts/${shift.id}`).expect(404);
  });

  it('refuses Accept', async () => {
    const shift = await server.createShift(office);

    await sendBlockRequest(role, 'put');

    await acceptShift(candidate, shift).expect(404);
  });

  it('stops alerts to that candidate only', async () => {
    const otherCandidate = await server.createCandidate();
    await server.createShift(office, { alertedAt: null });

    await sendBlockRequest(role, 'put');
    await server.runTasks();

    expect(await server.listNotifications(candidate)).toHaveLength(0);
    expect(await server.listNotifications(otherCandidate)).toHaveLength(1);
  });

  it('hides the candidate from the office', async () => {
    await insertFavorite(server.context, office, candidate);

    await sendBlockRequest(role, 'put');

    expect(await listItems(office, SEARCH_PATH)).toEqual([]);
    expect(await listItems(office, '/favorites')).toEqual([]);
    await office.api.get(`/candidates/${candidate.userId}`).expect(404);
  });

  it('withdraws a pending offer without a notification', async () => {
    const shift = await server.createShift(office, { offeredToId: candidate.userId });

    await sendBlockRequest(role, 'put');

    const { body } = await office.api.get(`/shifts/${shift.id}`);
    expect(body).toMatchObject({ offeredTo: null, declinedBy: null });
    expect(await server.listNotifications(candidate)).toEqual([]);
    expect(await server.listNotifications(office)).toEqual([]);
  });

  it('refuses a new offer', async () => {
    const shift = await server.createShift(office);

    await sendBlockRequest(role, 'put');

    await office.api
      .post(`/shifts/${shift.id}/offer`)
      .send({ candidateId: candidate.userId })
      .expect(404);
  });

  it('leaves no offer when it runs concurrently with one', async () => {
    const shift = await server.createShift(office);

    await Promise.all([
      office.api.post(`/shifts/${shift.id}/offer`).send({ candidateId: candidate.userId }),
      sendBlockRequest(role, 'put'),
    ]);

    const { body } = await office.api.get(`/shifts/${shift.id}`);
    expect(body.offeredToId).toBeNull();
  });

  it('hides the office’s jobs', async () => {
    const job = await insertJob(server.context, office);

    await sendBlockRequest(role, 'put');

    expect(await listItems(candidate, '/jobs/feed')).toEqual([]);
    await candidate.api.post(`/jobs/${job.id}/applications`).send({ id: randomUUID() }).expect(404);
  });

  it('hides an application from the office', async () => {
    const job = await insertJob(server.context, office);
    await insertApplication(server.context, job, candidate);

    await sendBlockRequest(role, 'put');

    expect(await listItems(office, `/jobs/${job.id}/applications`)).toEqual([]);
  });

  it('refuses messages from both sides', async () => {
    const { booking } = await server.createBookedShift(office, candidate);

    await sendBlockRequest(role, 'put');

    for (const { api } of [office, candidate]) {
      await api
        .post(`/conversations/${booking.id}/messages`)
        .send({ id: randomUUID(), text: 'Hello' })
        .expect(409);
    }
  });

  it('keeps an existing booking', async () => {
    const { shift } = await server.createBookedShift(office, candidate);

    await sendBlockRequest(role, 'put');

    const { body } = await office.api.get(`/shifts/${shift.id}`);
    expect(body).toMatchObject({ status: 'filled', candidateId: candidate.userId });
  });

  it('has no effect after it is deleted', async () => {
    await server.createShift(office);
    await sendBlockRequest(role, 'put');

    await sendBlockRequest(role, 'delete');

    expect(await listItems(candidate, '/shifts/feed')).toHaveLength(1);
    expect(await listItems(office, SEARCH_PATH)).toHaveLength(1);
  });
});

it('creates one block for concurrent requests', async () => {
  await Promise.all([sendBlockRequest('office', 'put'), sendBlockRequest('office', 'put')]);

  expect(await listItems(office, '/blocks')).toMatchObject([
    { id: candidate.userId, name: 'Maya T.' },
  ]);
});

it('lists a block only to its creator', async () => {
  await sendBlockRequest('candidate', 'put');

  expect(await listItems(candidate, '/blocks')).toMatchObject([
    { id: office.id, name: office.name },
  ]);
  expect(await listItems(office, '/blocks')).toEqual([]);
});

it('keeps the other side’s block when one side deletes its own', async () => {
  await sendBlockRequest('candidate', 'put');
  await sendBlockRequest('office', 'put');

  await sendBlockRequest('office', 'delete');

  expect(await listItems(office, SEARCH_PATH)).toEqual([]);
});

it('returns 404 for an unknown office', async () => {
  await candidate.api.put(`/blocks/${randomUUID()}`).expect(404);
});
