import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { bookings } from '@/drizzle/schema/bookings';
import { setUpTestServer } from '@/tests/support/test-server';

const server = setUpTestServer();
const postingId = randomUUID();
let candidate;
let office;
let postingShifts;

beforeEach(async () => {
  candidate = await server.createVerifiedCandidate();
  office = await server.createOffice();
  postingShifts = await Promise.all(
    ['2027-01-18', '2027-01-19', '2027-01-20'].map((date) =>
      server.createShift(office, { postingId, date }),
    ),
  );
});

/** Returns the error code of each date, or 'booked'. */
async function acceptPosting(shifts, account = candidate) {
  const { body } = await account.api
    .post(`/postings/${postingId}/accept`)
    .send({ shifts: shifts.map(({ id }) => ({ id, expectedVersion: 1 })) })
    .expect(200);
  return body.items.map(({ error }) => error?.code ?? 'booked');
}

it('books the other dates when one is refused', async () => {
  await server.createBookedShift(office, candidate, { date: '2027-01-19' });

  expect(await acceptPosting(postingShifts)).toEqual(['booked', 'shift_overlap', 'booked']);
});

it('books only the dates that the request names', async () => {
  await acceptPosting(postingShifts.slice(1));

  expect(await server.db.$count(bookings)).toBe(2);
});

it('refuses a shift of another posting', async () => {
  const unrelatedShift = await server.createShift(office);

  expect(await acceptPosting([postingShifts[0], unrelatedShift])).toEqual(['booked', 'not_found']);
});

it('sends the office one notification, also when repeated', async () => {
  await acceptPosting(postingShifts);

  const repeatedResults = await acceptPosting(postingShifts);

  expect(repeatedResults).toEqual(['booked', 'booked', 'booked']);
  expect(await server.listNotifications(office)).toMatchObject([
    { text: { en: { title: 'Maya Tremblay accepted 3 shifts' } } },
  ]);
});

it('books each date once when two candidates name the dates in opposite orders', async () => {
  const otherCandidate = await server.createVerifiedCandidate();

  const results = await Promise.all([
    acceptPosting(postingShifts),
    acceptPosting(postingShifts.toReversed(), otherCandidate),
  ]);

  expect(results.flat().filter((result) => result === 'booked')).toHaveLength(3);
});
