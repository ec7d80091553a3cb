import { randomUUID } from 'node:crypto';
import { insertAvailabilityBlock } from '@/dev/factories/availability';
import { insertApplication, insertJob } from '@/dev/factories/jobs';
import { insertSupportTicket } from '@/dev/factories/support';
import { insertNotifications } from '@/tests/support/notifications';
import { CANDIDATE_VALUES, LICENSE_NUMBER } from '@/tests/support/personal-values';
import type { TestHarness } from '@/tests/support/test-harness';
import { DISPUTED_ENTRY } from '@/tests/support/timesheets';

export const CLOCK_POSITION = { inLat: 43.71717, inLng: -79.41414, inDistanceMeters: 8571.25 };

async function createShifts(server: TestHarness, office, candidate) {
  const bookShift = (date: string, startTime = '09:00', endTime = '17:00') =>
    server.createBookedShift(office, candidate, { date, startTime, endTime });
  return {
    openShift: await server.createShift(office, { date: '2027-01-15' }),
    privateOffer: await server.createShift(office, {
      date: '2027-01-16',
      offeredToId: candidate.userId,
      privateUntil: new Date('2027-01-11T12:00:00-05:00'),
      alertedAt: null,
    }),
    upcoming: await bookShift('2027-01-18'),
    /** Past its cancellation deadline. */
    imminent: await bookShift('2027-01-11', '18:00', '22:00'),
    /** Started an hour ago, without a clock-in. */
    started: await bookShift('2027-01-11', '07:00', '12:00'),
    submitted: await server.createWorkedShift(
      office,
      candidate,
      { date: '2027-01-10' },
      CLOCK_POSITION,
    ),
    disputed: await server.createWorkedShift(
      office,
      candidate,
      { date: '2027-01-09' },
      { ...CLOCK_POSITION, ...DISPUTED_ENTRY },
    ),
  };
}

/**
 * Records that belong to `candidate` and `office`. `otherUsers` live in the same city and have no
 * relation to either. The clock is at Monday, Jan 11, 08:00.
 */
export async function createFixture(server: TestHarness) {
  const { context } = server;
  const candidate = await server.createCandidate(CANDIDATE_VALUES);
  const office = await server.createOffice();
  const coordinator = await server.createCoordinator();
  const shifts = await createShifts(server, office, candidate);
  const job = await insertJob(context, office);

  for (const { api } of [candidate, office]) {
    await api
      .post(`/conversations/${shifts.upcoming.booking.id}/messages`)
      .send({ id: randomUUID(), text: 'See you on Monday' })
      .expect(200);
  }
  await server.createCredential(candidate, { type: 'cpr' });

  return {
    server,
    candidate,
    office,
    coordinator,
    otherUsers: {
      candidate: await server.createVerifiedCandidate(),
      office: await server.createOffice({ name: 'Annex Dental' }),
      coordinator: await server.createCoordinator(),
    },
    ...shifts,
    license: await server.createCredential(candidate, { number: LICENSE_NUMBER }),
    pendingCredential: await server.createCredential(candidate, { status: 'pending' }),
    availabilityBlock: await insertAvailabilityBlock(context, candidate, {
      date: '2027-01-15',
      endTime: '18:00',
    }),
    job,
    application: await insertApplication(context, job, candidate),
    tickets: {
      candidate: await insertSupportTicket(context, candidate),
      office: await insertSupportTicket(context, office),
    },
    notifications: {
      candidate: (await insertNotifications(server, candidate))[0],
      office: (await insertNotifications(server, office))[0],
      coordinator: (await insertNotifications(server, coordinator))[0],
    },
  };
}

export type Fixture = Awaited<ReturnType<typeof createFixture>>;
