import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { bookings } from '@/drizzle/schema/bookings';
import { listDates } from '@/shared/rules/calendar';
import { DAY_MS, addMilliseconds } from '@/shared/rules/time';
import { setUpTestServer } from '@/tests/support/test-server';

const server = setUpTestServer();
const CANCELLED_SHIFT = { date: '2027-01-08', status: 'cancelled', candidateId: null } as const;
let office;
let candidate;

beforeEach(async () => {
  office = await server.createOffice();
  candidate = await server.createCandidate();
});

async function createWorkedShifts(shiftCount) {
  for (const date of listDates('2027-01-01', shiftCount)) {
    await server.createWorkedShift(office, candidate, { date });
  }
}

function endBooking({ booking }, endReason, noticeMs = 0) {
  const endedAt = addMilliseconds(booking.startsAt, -noticeMs);
  return server.db.update(bookings).set({ endReason, endedAt }).where(eq(bookings.id, booking.id));
}

async function createEndedBooking(endReason, noticeMs = 0) {
  const bookedShift = await server.createBookedShift(office, candidate, CANCELLED_SHIFT);
  await endBooking(bookedShift, endReason, noticeMs);
}

describe('GET /me/reliability', () => {
  it.each([
    [0, true],
    [2, true],
    [3, false],
  ])('with %i worked shifts reports isNew as %s', async (workedShiftCount, isNew) => {
    await createWorkedShifts(workedShiftCount);

    const { body } = await candidate.api.get('/me/reliability');

    expect(body).toMatchObject({ workedShiftCount, isNew });
  });

  it.each([
    ['late_cancellation', 1, 0],
    ['no_show', 0, 1],
    ['no_clock_in', 0, 0],
    ['candidate_cancelled', 0, 0],
    ['office_cancelled', 0, 0],
    ['released', 0, 0],
  ])(
    'counts %s as %i late cancellations and %i no-shows',
    async (endReason, lateCancellationCount, noShowCount) => {
      await createEndedBooking(endReason);

      const { body } = await candidate.api.get('/me/reliability');

      expect(body).toMatchObject({ lateCancellationCount, noShowCount });
    },
  );

  it.each([
    ['disputed', { workedShiftCount: 0, noShowCount: 1 }],
    ['resolved', { workedShiftCount: 1, noShowCount: 0 }],
  ] as const)('counts a no-show with %s hours as %o', async (status, expectedCounts) => {
    const workedShift = await server.createWorkedShift(office, candidate, CANCELLED_SHIFT, {
      status,
    });
    await endBooking(workedShift, 'no_show');

    const { body } = await candidate.api.get('/me/reliability');

    expect(body).toMatchObject(expectedCounts);
  });
});

describe('GET /offices/:id/reliability', () => {
  it.each([
    [2, true],
    [3, false],
  ])('with %i completed shifts reports isNew as %s', async (completedShiftCount, isNew) => {
    await createWorkedShifts(completedShiftCount);

    const { body } = await candidate.api.get(`/offices/${office.id}/reliability`);

    expect(body).toMatchObject({ completedShiftCount, isNew, medianApprovalMinutes: null });
  });

  it.each([
    [DAY_MS, 0],
    [DAY_MS - 1000, 1],
  ])('counts a cancellation with %i ms of notice as %i late', async (noticeMs, expectedCount) => {
    await createEndedBooking('office_cancelled', noticeMs);

    const { body } = await candidate.api.get(`/offices/${office.id}/reliability`);

    expect(body.lateCancellationCount).toBe(expectedCount);
  });

  it('reports the median time from submission to approval', async () => {
    for (const [date, approvedAt] of [
      ['2027-01-04', '2027-01-04T17:10:00-05:00'],
      ['2027-01-05', '2027-01-05T19:00:00-05:00'],
      ['2027-01-06', '2027-01-09T17:00:00-05:00'],
    ]) {
      const entryValues = { status: 'approved', approvedAt: new Date(approvedAt) } as const;
      await server.createWorkedShift(office, candidate, { date }, entryValues);
    }

    const { body } = await candidate.api.get(`/offices/${office.id}/reliability`);

    expect(body.medianApprovalMinutes).toBe(120);
  });

  it('returns 404 to another office', async () => {
    const otherOffice = await server.createOffice();

    await otherOffice.api.get(`/offices/${office.id}/reliability`).expect(404);
  });
});
