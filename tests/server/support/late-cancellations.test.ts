import { describe, expect, it } from 'vitest';
import { insertSupportTicket } from '@/dev/factories/support';
import { bookings } from '@/drizzle/schema/bookings';
import { shifts } from '@/drizzle/schema/shifts';
import { supportTickets } from '@/drizzle/schema/support';
import { MINUTE_MS } from '@/shared/rules/time';
import { acceptShift } from '@/tests/support/requests';
import { setUpTestServer } from '@/tests/support/test-server';

const server = setUpTestServer();

async function createCancellation(startTime = '13:00') {
  const candidate = await server.createVerifiedCandidate();
  const office = await server.createOffice();
  const { shift, booking } = await server.createBookedShift(office, candidate, {
    date: '2027-01-11',
    startTime,
  });
  const ticket = await insertSupportTicket(server.context, candidate, {
    type: 'late_cancellation',
    bookingId: booking.id,
  });
  return { candidate, office, shift, ticket };
}

async function postDecision(ticket, decision, body = {}) {
  const coordinator = await server.createCoordinator();
  return coordinator.api.post(`/support-tickets/${ticket.id}/${decision}`).send(body);
}

describe('the queue', () => {
  it('lists cancellations by shift start, then other tickets by age, each once', async () => {
    const author = await server.createOffice();
    const messageIds = [];
    for (let index = 0; index < 21; index++) {
      messageIds.push((await insertSupportTicket(server.context, author)).id);
      server.clock.advance(MINUTE_MS);
    }
    const later = await createCancellation('15:00');
    const sooner = await createCancellation('10:00');
    const { api } = await server.createCoordinator();

    const { body: firstPage } = await api.get('/support-tickets');
    const { body: secondPage } = await api
      .get('/support-tickets')
      .query({ cursor: firstPage.nextCursor });

    const ids = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
    expect(ids).toEqual([sooner.ticket.id, later.ticket.id, ...messageIds]);
  });
});

describe('Release', () => {
  it('reopens the shift and ends the booking as a late cancellation', async () => {
    const { ticket } = await createCancellation();

    const { body } = await postDecision(ticket, 'release');

    expect(body).toMatchObject({
      status: 'released',
      shift: { status: 'open', candidateId: null },
    });
    expect(await server.db.select().from(bookings)).toMatchObject([
      { endReason: 'late_cancellation' },
    ]);
  });

  it('leaves the next candidate booked when it is repeated', async () => {
    const { ticket, shift } = await createCancellation();
    await postDecision(ticket, 'release');
    const nextCandidate = await server.createVerifiedCandidate();
    await acceptShift(nextCandidate, shift).expect(200);

    const { body } = await postDecision(ticket, 'release');

    expect(body.shift.candidateId).toBe(nextCandidate.userId);
  });

  it('returns 409 after the office cancelled the shift', async () => {
    const { ticket, shift, office } = await createCancellation();
    await office.api.post(`/shifts/${shift.id}/cancel`).expect(200);

    const { body } = await postDecision(ticket, 'release');

    expect(body.error.code).toBe('ticket_closed');
  });

  it('lets one of a concurrent Release and Decline succeed', async () => {
    const { ticket } = await createCancellation();

    const responses = await Promise.all([
      postDecision(ticket, 'release'),
      postDecision(ticket, 'decline', { reason: 'No cover' }),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});

describe('Decline', () => {
  it('keeps the booking', async () => {
    const { ticket, candidate } = await createCancellation();

    await postDecision(ticket, 'decline', { reason: 'No cover' });

    expect(await server.db.select().from(shifts)).toMatchObject([
      { status: 'filled', candidateId: candidate.userId },
    ]);
  });

  it('notifies both sides and gives the reason only to the candidate', async () => {
    const { ticket, candidate, office } = await createCancellation();

    await postDecision(ticket, 'decline', { reason: 'No cover' });

    const [candidateNotification] = await server.listNotifications(candidate);
    const [officeNotification] = await server.listNotifications(office);
    expect(candidateNotification.text.en.body).toContain('No cover');
    expect(officeNotification.text.en.body).not.toContain('No cover');
  });
});

it('refuses Answer for a late cancellation and leaves it open', async () => {
  const { ticket } = await createCancellation();

  const { body } = await postDecision(ticket, 'answer', { answer: 'Get well soon' });

  expect(body.error.code).toBe('ticket_type_mismatch');
  expect(await server.db.select().from(supportTickets)).toMatchObject([{ status: 'open' }]);
});
