import { describe, expect, it } from 'vitest';
import { HOUR_MS } from '@/shared/rules/time';
import { getIds } from '@/tests/support/requests';
import { setUpTestServer } from '@/tests/support/test-server';

const server = setUpTestServer();

async function createFilledShift() {
  const office = await server.createOffice({ postalCode: 'M5J 2Y6', lat: 43.64 });
  const candidate = await server.createVerifiedCandidate({
    email: 'maya@example.com',
    phone: '+14165550177',
  });
  return { office, candidate, ...(await server.createBookedShift(office, candidate)) };
}

describe('GET /shifts', () => {
  it('lists the open shifts of the office, soonest first', async () => {
    const office = await server.createOffice();
    const later = await server.createShift(office, { date: '2027-01-20' });
    const sooner = await server.createShift(office, { date: '2027-01-13' });
    await server.createShift(office, { status: 'cancelled' });
    await server.createShift(await server.createOffice());

    const { body } = await office.api.get('/shifts?status=open');

    expect(getIds(body.items)).toEqual([sooner.id, later.id]);
  });

  it('lists completed shifts, latest first', async () => {
    const office = await server.createOffice();
    const candidate = await server.createCandidate();
    const earlier = await server.createWorkedShift(office, candidate, { date: '2027-01-04' });
    const later = await server.createWorkedShift(office, candidate, { date: '2027-01-08' });

    const { body } = await office.api.get('/shifts?status=completed');

    expect(getIds(body.items)).toEqual([later.shift.id, earlier.shift.id]);
  });

  it('pages through shifts with the same start without gaps or repeats', async () => {
    const office = await server.createOffice();
    const shifts = await Promise.all(Array.from({ length: 25 }, () => server.createShift(office)));

    const first = await office.api.get('/shifts?status=open');
    const second = await office.api.get(`/shifts?status=open&cursor=${first.body.nextCursor}`);

    expect(getIds([...first.body.items, ...second.body.items])).toEqual(getIds(shifts).sort());
  });

  it('gives a candidate only the shifts that they hold', async () => {
    const { office, candidate, shift } = await createFilledShift();
    await server.createBookedShift(office, await server.createCandidate());

    const { body } = await candidate.api.get('/shifts?status=filled,in_progress');

    expect(getIds(body.items)).toEqual([shift.id]);
  });

  it('gives a candidate the shifts that were cancelled while they held them', async () => {
    const { office, candidate, shift } = await createFilledShift();
    await office.api.post(`/shifts/${shift.id}/cancel`);

    const { body } = await candidate.api.get('/shifts?status=cancelled');

    expect(getIds(body.items)).toEqual([shift.id]);
  });

  it('does not give a candidate a shift that their cancellation reopened', async () => {
    const { candidate, shift } = await createFilledShift();
    await candidate.api.post(`/shifts/${shift.id}/cancel`);

    const { body } = await candidate.api.get('/shifts');

    expect(body.items).toEqual([]);
  });

  it('returns 400 for an unknown status', async () => {
    const office = await server.createOffice();

    const response = await office.api.get('/shifts?status=pending');

    expect(response.status).toBe(400);
  });
});

describe('GET /shifts/:id by the office', () => {
  it('has the full name, contact details and verified credentials of the booked candidate', async () => {
    const { office, candidate, shift } = await createFilledShift();
    await server.createCredential(candidate, { status: 'pending' });

    const { body } = await office.api.get(`/shifts/${shift.id}`);

    expect(body).toMatchObject({
      booking: { candidate: { name: 'Maya Tremblay' } },
      candidateDetails: {
        contact: { email: 'maya@example.com', phone: '+14165550177' },
        credentials: [{ type: 'license' }, { type: 'cpr' }],
      },
    });
  });

  it('has neither the postal code nor the coordinates of the candidate', async () => {
    const { office, candidate, shift } = await createFilledShift();

    const { text } = await office.api.get(`/shifts/${shift.id}`).expect(200);

    expect(text).not.toContain(candidate.postalCode);
    expect(text).not.toContain(String(candidate.lat));
  });

  it.each([
    ['2027-01-13T17:00:00-05:00', true],
    ['2027-01-13T17:00:01-05:00', false],
  ])(
    'for a shift that ended on Dec 14 at 17:00, at %s has contact details: %s',
    async (now, expected) => {
      const office = await server.createOffice();
      const { shift } = await server.createWorkedShift(office, await server.createCandidate(), {
        date: '2026-12-14',
      });
      server.clock.set(now);

      const { body } = await office.api.get(`/shifts/${shift.id}`);

      expect(body.candidateDetails.contact !== null).toBe(expected);
    },
  );

  it('has no candidate details after a cancellation by the office', async () => {
    const { office, shift } = await createFilledShift();
    await office.api.post(`/shifts/${shift.id}/cancel`);

    const { body } = await office.api.get(`/shifts/${shift.id}`);

    expect(body.candidateDetails).toBeNull();
  });

  it('has no booking after a cancellation by the candidate', async () => {
    const { office, candidate, shift } = await createFilledShift();
    await candidate.api.post(`/shifts/${shift.id}/cancel`);

    const { body } = await office.api.get(`/shifts/${shift.id}`);

    expect(body).toMatchObject({ status: 'open', booking: null, candidateDetails: null });
  });

  it('returns 404 to another office', async () => {
    const { shift } = await createFilledShift();
    const otherOffice = await server.createOffice();

    const response = await otherOffice.api.get(`/shifts/${shift.id}`);

    expect(response.status).toBe(404);
  });
});

describe('GET /shifts/summary', () => {
  it('counts a shift in progress as filled', async () => {
    const { office, candidate } = await createFilledShift();
    await server.createBookedShift(office, candidate, {
      date: '2027-01-11',
      status: 'in_progress',
    });
    await server.createShift(office);

    const { body } = await office.api.get('/shifts/summary');

    expect(body).toMatchObject({ openCount: 1, filledCount: 2 });
  });

  it('lists the shifts that overlap today and the next 6 days', async () => {
    const office = await server.createOffice();
    await server.createShift(office, { date: '2027-01-10', startTime: '12:00' });
    const overnight = await server.createShift(office, {
      date: '2027-01-10',
      startTime: '22:00',
      endTime: '09:00',
    });
    const last = await server.createShift(office, { date: '2027-01-17' });
    await server.createShift(office, { date: '2027-01-18' });

    const { body } = await office.api.get('/shifts/summary');

    expect(getIds(body.weekShifts)).toEqual([overnight.id, last.id]);
  });

  it('has the shift that was posted last', async () => {
    const office = await server.createOffice();
    await server.createShift(office, { date: '2027-01-20' });
    server.clock.advance(HOUR_MS);
    const lastPosted = await server.createShift(office, { date: '2027-01-13' });

    const { body } = await office.api.get('/shifts/summary');

    expect(body.lastPostedShift.id).toBe(lastPosted.id);
  });

  it('takes the last posted shift from the first date of its posting', async () => {
    const office = await server.createOffice();
    await server.createShift(office, { date: '2027-01-14' });
    const firstShift = await server.createShift(office, { date: '2027-01-13' });
    await server.createShift(office, { date: '2027-01-15' });

    const { body } = await office.api.get('/shifts/summary');

    expect(body.lastPostedShift.id).toBe(firstShift.id);
  });
});
