import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import {
  insertAvailabilityBlock,
  insertFavorite,
  insertUserBlock,
} from '@/dev/factories/availability';
import { insertCredentialWithFile } from '@/dev/factories/credentials';
import { insertJob } from '@/dev/factories/jobs';
import { timeEntries } from '@/drizzle/schema/time-entries';
import { CANDIDATE_VALUES, LICENSE_NUMBER } from '@/tests/support/personal-values';
import type { TestHarness } from '@/tests/support/test-harness';

// Every text that a user or a coordinator writes for these accounts contains PRIVATE_TEXT.
const PRIVATE_TEXT = 'Xylophone';
const CLOCK_COORDINATES = { lat: 43.71717, lng: -79.41414 };

export const PERSONAL_VALUES = {
  candidate: [
    'Zephyrine',
    'Quillfeather',
    'zq@example.com',
    '4165550177',
    LICENSE_NUMBER,
    'M4K 1N2',
    '43.67671',
    '79.35351',
    '43.71717',
    '79.41414',
    PRIVATE_TEXT,
  ],
  office: [
    'owner@example.com',
    '4165550188',
    '77 Wintergreen',
    'M5J 2Y6',
    '43.63931',
    '79.38281',
    '43.71717',
    '79.41414',
    'Periwinkle',
    `${PRIVATE_TEXT} shared`,
  ],
};

async function post(account, path, body = {}) {
  const response = await account.api.post(path).send(body);
  if (!response.ok) throw new Error(`POST ${path} returned ${response.status}: ${response.text}`);
  return response.body;
}

async function createAccounts(server: TestHarness) {
  return {
    candidate: await server.createCandidate({
      ...CANDIDATE_VALUES,
      introduction: PRIVATE_TEXT,
    }),
    office: await server.createOffice({
      email: 'owner@example.com',
      contactPhone: '+14165550188',
      address: '77 Wintergreen Rd',
      postalCode: 'M5J 2Y6',
      lat: 43.63931,
      lng: -79.38281,
      dressCode: 'Periwinkle scrubs',
    }),
    coordinator: await server.createCoordinator(),
  };
}

/** From the alert to a resolved dispute, with a conversation and a report by each side. */
async function recordWorkedShift(server: TestHarness, { candidate, office, coordinator }) {
  const text = `${PRIVATE_TEXT} shared`;
  const shift = await server.createShift(office, {
    date: '2027-01-11',
    alertedAt: null,
    notes: 'Periwinkle room for Zephyrine',
  });
  await server.runTasks();
  await post(candidate, `/shifts/${shift.id}/accept`, { expectedVersion: 1 });

  for (const [type, instant] of [
    ['clock_in', shift.startsAt],
    ['clock_out', shift.endsAt],
  ]) {
    server.clock.set(instant);
    await post(candidate, '/time-entries', {
      eventId: randomUUID(),
      shiftId: shift.id,
      type,
      occurredAt: instant,
      sentAt: instant,
      reason: text,
      ...CLOCK_COORDINATES,
    });
  }
  const [{ id, bookingId }] = await server.db
    .select()
    .from(timeEntries)
    .where(eq(timeEntries.shiftId, shift.id));
  const times = { startTime: '09:00', endTime: '17:00', breakMinutes: 0 };
  await post(candidate, `/bookings/${bookingId}/correction`, { ...times, reason: text });
  await post(office, `/time-entries/${id}/dispute`, { reason: text });
  await post(candidate, `/time-entries/${id}/reply`, { reply: text });
  await post(coordinator, `/time-entries/${id}/resolve`, { ...times, note: text });

  for (const author of [candidate, office]) {
    await post(author, `/conversations/${bookingId}/messages`, { id: randomUUID(), text });
    const subject = { type: 'conversation', id: bookingId };
    const ticket = await post(author, '/support-tickets', {
      id: randomUUID(),
      message: text,
      subject,
    });
    await post(coordinator, `/support-tickets/${ticket.id}/answer`, { answer: text });
  }
}

/** Creates a candidate and an office that together have a row in every table. */
export async function populateAccounts(server: TestHarness) {
  const { context } = server;
  const accounts = await createAccounts(server);
  const { candidate, office, coordinator } = accounts;

  const license = await insertCredentialWithFile(context, candidate, { number: LICENSE_NUMBER });
  await server.createCredential(candidate, { type: 'cpr' });
  const pendingCredential = await server.createCredential(candidate, { status: 'pending' });
  await post(coordinator, `/credentials/${pendingCredential.id}/reject`, { reason: PRIVATE_TEXT });

  await recordWorkedShift(server, accounts);
  await office.api.get(`/credentials/${license.id}/file`).expect(200);

  const { booking } = await server.createBookedShift(office, candidate, { date: '2027-01-12' });
  await post(candidate, `/bookings/${booking.id}/cancellation-request`, { reason: PRIVATE_TEXT });
  const offer = await server.createShift(office, { offeredToId: candidate.userId });
  await post(candidate, `/shifts/${offer.id}/decline`);

  const job = await insertJob(context, office, { title: 'Periwinkle hygienist' });
  const applicationId = randomUUID();
  await post(candidate, `/jobs/${job.id}/applications`, { id: applicationId });
  await office.api
    .patch(`/applications/${applicationId}`)
    .send({ status: 'shortlisted' })
    .expect(200);

  await insertAvailabilityBlock(context, candidate, { date: '2027-03-01', note: PRIVATE_TEXT });
  await insertFavorite(context, office, candidate);
  await insertUserBlock(context, office, candidate, 'office');
  for (const { user } of [candidate, office])
    await post(server, '/auth/code', { email: user.email });
  return accounts;
}
