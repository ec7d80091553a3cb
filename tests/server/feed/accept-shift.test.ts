import { beforeEach, describe, expect, it } from 'vitest';
import { bookings } from '@/drizzle/schema/bookings';
import { acceptShift } from '@/tests/support/requests';
import { setUpTestServer } from '@/tests/support/test-server';

const server = setUpTestServer();
let candidate;
let office;

beforeEach(async () => {
  candidate = await server.createVerifiedCandidate();
  office = await server.createOffice();
});

async function getRefusalCode(shift, account = candidate) {
  return (await acceptShift(account, shift).expect(409)).body.error.code;
}

function listOutcomes(responses) {
  return responses.map(({ body }) => body.error?.code ?? body.status).sort();
}

describe('success', () => {
  it('fills the shift and creates a booking', async () => {
    const shift = await server.createShift(office);

    const { body } = await acceptShift(candidate, shift).expect(200);

    expect(body).toMatchObject({ status: 'filled', candidateId: candidate.userId });
    expect(await server.db.select().from(bookings)).toMatchObject([
      { id: body.bookingId, shiftId: shift.id, candidateId: candidate.userId, endedAt: null },
    ]);
  });

  it('tells the office who accepted', async () => {
    const shift = await server.createShift(office);

    await acceptShift(candidate, shift).expect(200);

    expect(await server.listNotifications(office)).toMatchObject([
      {
        text: { en: { title: 'Maya Tremblay accepted your shift' } },
        link: `cuspday://office/shifts/${shift.id}`,
        subjectUserId: candidate.userId,
      },
    ]);
  });

  it('has the effect of one request when the winner repeats it', async () => {
    const shift = await server.createShift(office);

    await Promise.all([
      acceptShift(candidate, shift).expect(200),
      acceptShift(candidate, shift).expect(200),
    ]);

    expect(await server.db.$count(bookings)).toBe(1);
    expect(await server.listNotifications(office)).toHaveLength(1);
  });

  it('allows back-to-back shifts', async () => {
    await server.createBookedShift(office, candidate, { endTime: '12:00' });

    await acceptShift(candidate, await server.createShift(office, { startTime: '12:00' })).expect(
      200,
    );
  });

  it('tells a candidate whose pending offer it ends', async () => {
    const offeredCandidate = await server.createCandidate();
    const shift = await server.createShift(office, { offeredToId: offeredCandidate.userId });

    await acceptShift(candidate, shift).expect(200);

    expect(await server.listNotifications(offeredCandidate)).toMatchObject([
      { type: 'offer_filled' },
    ]);
  });
});

describe('refusals', () => {
  it.each([
    ['shift_already_filled', { status: 'filled' }],
    ['shift_changed', { version: 2 }],
    ['shift_withdrawn', { status: 'cancelled', cancelReason: 'office' }],
    ['shift_expired', { date: '2027-01-11', startTime: '08:00' }],
  ])('returns %s for a shift with %o', async (expectedCode, values) => {
    const shift = await server.createShift(office, values);

    expect(await getRefusalCode(shift)).toBe(expectedCode);
  });

  it('returns credentials_needed for a pending license', async () => {
    const newCandidate = await server.createCandidate();
    await server.createCredential(newCandidate, { type: 'license', status: 'pending' });
    await server.createCredential(newCandidate, { type: 'cpr' });

    expect(await getRefusalCode(await server.createShift(office), newCandidate)).toBe(
      'credentials_needed',
    );
  });

  it('returns shift_overlap for an overlap of one minute', async () => {
    await server.createBookedShift(office, candidate, { endTime: '12:00' });

    expect(await getRefusalCode(await server.createShift(office, { startTime: '11:59' }))).toBe(
      'shift_overlap',
    );
  });

  it('returns shift_profession_mismatch for an offer in another profession', async () => {
    const shift = await server.createShift(office, {
      profession: 'assistant',
      offeredToId: candidate.userId,
    });

    expect(await getRefusalCode(shift)).toBe('shift_profession_mismatch');
  });

  it('returns deletion_pending for an inactive candidate', async () => {
    const inactiveCandidate = await server.createVerifiedCandidate({ isActive: false });

    expect(await getRefusalCode(await server.createShift(office), inactiveCandidate)).toBe(
      'deletion_pending',
    );
  });

  it('returns 400 without expectedVersion', async () => {
    const shift = await server.createShift(office);

    await candidate.api.post(`/shifts/${shift.id}/accept`).expect(400);
  });
});

describe('concurrency', () => {
  it('gives 200 concurrent accepts one winner', { timeout: 120_000 }, async () => {
    const shift = await server.createShift(office);
    const candidates = await Promise.all(
      Array.from({ length: 200 }, () => server.createVerifiedCandidate()),
    );

    const responses = await Promise.all(candidates.map((account) => acceptShift(account, shift)));

    expect(listOutcomes(responses)).toEqual(['filled', ...Array(199).fill('shift_already_filled')]);
    expect(await server.db.$count(bookings)).toBe(1);
  });

  it('gives concurrent accepts of overlapping shifts one booking', async () => {
    const shifts = await Promise.all(Array.from({ length: 20 }, () => server.createShift(office)));

    const responses = await Promise.all(shifts.map((shift) => acceptShift(candidate, shift)));

    expect(listOutcomes(responses)).toEqual(['filled', ...Array(19).fill('shift_overlap')]);
    expect(await server.db.$count(bookings)).toBe(1);
  });
});
