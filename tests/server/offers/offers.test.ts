import { beforeEach, describe, expect, it } from 'vitest';
import { TORONTO } from '@/dev/factories/accounts';
import { insertAvailabilityBlock } from '@/dev/factories/availability';
import { moveNorth } from '@/dev/factories/coordinates';
import { acceptShift, listItems } from '@/tests/support/requests';
import { setUpTestServer } from '@/tests/support/test-server';

const server = setUpTestServer();
let office;
let candidate;
let shift;

async function createAvailableCandidate(values = {}) {
  const availableCandidate = await server.createVerifiedCandidate(values);
  await insertAvailabilityBlock(server.context, availableCandidate);
  return availableCandidate;
}

function postOffer({ userId } = candidate) {
  return office.api.post(`/shifts/${shift.id}/offer`).send({ candidateId: userId });
}

beforeEach(async () => {
  office = await server.createOffice();
  candidate = await createAvailableCandidate();
  shift = await server.createShift(office);
});

describe('POST /shifts/:id/offer', () => {
  it('notifies the candidate once for two concurrent requests', async () => {
    await Promise.all([postOffer().expect(200), postOffer().expect(200)]);

    expect(await server.listNotifications(candidate)).toMatchObject([{ type: 'offer_received' }]);
  });

  it('leaves the shift in other feeds, without naming the candidate', async () => {
    await postOffer();

    expect(await listItems(await server.createCandidate(), '/shifts/feed')).toMatchObject([
      { id: shift.id, offeredToId: null },
    ]);
  });

  it('shows the offer beyond the candidate’s radius', async () => {
    const distantCandidate = await createAvailableCandidate(moveNorth(TORONTO, 40_000));

    await postOffer(distantCandidate);

    expect(await listItems(distantCandidate, '/shifts/feed')).toMatchObject([
      { offeredToId: distantCandidate.userId },
    ]);
  });

  it('shows the offer after a skip', async () => {
    await candidate.api.put(`/shifts/${shift.id}/skip`).expect(200);

    await postOffer();

    expect(await listItems(candidate, '/shifts/feed')).toHaveLength(1);
  });

  it('keeps one of two concurrent offers to different candidates', async () => {
    const otherCandidate = await createAvailableCandidate();

    const responses = await Promise.all([postOffer(), postOffer(otherCandidate)]);

    expect(responses.map(({ body }) => body.error?.code).sort()).toEqual([
      'offer_pending',
      undefined,
    ]);
  });

  it('refuses a candidate of another profession', async () => {
    const { body } = await postOffer(
      await createAvailableCandidate({ profession: 'assistant' }),
    ).expect(409);

    expect(body.error.code).toBe('offer_profession_mismatch');
  });

  it('refuses a filled shift', async () => {
    await acceptShift(await createAvailableCandidate(), shift).expect(200);

    const { body } = await postOffer().expect(409);

    expect(body.error.code).toBe('offer_shift_closed');
  });

  it('still requires credentials at Accept', async () => {
    const unverifiedCandidate = await server.createCandidate();
    await insertAvailabilityBlock(server.context, unverifiedCandidate);
    await postOffer(unverifiedCandidate).expect(200);

    const { body } = await acceptShift(unverifiedCandidate, shift);

    expect(body.error.code).toBe('credentials_needed');
  });

  it('returns 404 for another office’s shift', async () => {
    shift = await server.createShift(await server.createOffice());

    await postOffer().expect(404);
  });
});

describe('DELETE /shifts/:id/offer', () => {
  it('notifies the candidate once for a repeated request', async () => {
    shift = await server.createShift(office, { offeredToId: candidate.userId });

    await office.api.delete(`/shifts/${shift.id}/offer`).expect(200);
    await office.api.delete(`/shifts/${shift.id}/offer`).expect(200);

    expect(await server.listNotifications(candidate)).toMatchObject([{ type: 'offer_withdrawn' }]);
  });

  it('returns 409 after the candidate accepted', async () => {
    await postOffer();
    await acceptShift(candidate, shift).expect(200);

    await office.api.delete(`/shifts/${shift.id}/offer`).expect(409);
  });
});

describe('POST /shifts/:id/decline', () => {
  beforeEach(async () => {
    await postOffer().expect(200);
  });

  it('shows the outcome to the office', async () => {
    await candidate.api.post(`/shifts/${shift.id}/decline`);

    const { body } = await office.api.get(`/shifts/${shift.id}`);
    expect(body).toMatchObject({
      status: 'open',
      offeredTo: null,
      declinedBy: { name: 'Maya T.' },
    });
  });

  it('notifies the office once for a repeated request', async () => {
    await candidate.api.post(`/shifts/${shift.id}/decline`).expect(200);
    await candidate.api.post(`/shifts/${shift.id}/decline`).expect(200);

    expect(await server.listNotifications(office)).toMatchObject([
      { type: 'offer_declined', subjectUserId: candidate.userId },
    ]);
  });

  it('removes the shift from the candidate’s feed', async () => {
    await candidate.api.post(`/shifts/${shift.id}/decline`);

    expect(await listItems(candidate, '/shifts/feed')).toEqual([]);
  });

  it('returns 404 to a candidate without the offer', async () => {
    const otherCandidate = await server.createCandidate();

    await otherCandidate.api.post(`/shifts/${shift.id}/decline`).expect(404);
  });
});
