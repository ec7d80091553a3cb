import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { insertUserBlock } from '@/dev/factories/availability';
import { insertJob } from '@/dev/factories/jobs';
import { insertSupportTicket } from '@/dev/factories/support';
import { auditEvents } from '@/drizzle/schema/audit';
import { supportTickets } from '@/drizzle/schema/support';
import { MINUTE_MS } from '@/shared/rules/time';
import { setUpTestServer } from '@/tests/support/test-server';

const server = setUpTestServer();

function postTicket(author, body = {}) {
  return author.api.post('/support-tickets').send({ id: randomUUID(), message: 'Hello', ...body });
}

function postAnswer(coordinator, ticket, answer = 'Yes, you can.') {
  return coordinator.api.post(`/support-tickets/${ticket.id}/answer`).send({ answer });
}

function postMessage(sender, booking, text) {
  server.clock.advance(MINUTE_MS);
  return sender.api
    .post(`/conversations/${booking.id}/messages`)
    .send({ id: randomUUID(), text })
    .expect(200);
}

describe('POST /support-tickets', () => {
  it('creates one ticket for a repeated id', async () => {
    const candidate = await server.createCandidate();
    const id = randomUUID();

    await Promise.all([1, 2].map(() => postTicket(candidate, { id }).expect(200)));

    expect(await server.db.$count(supportTickets)).toBe(1);
  });

  it('returns 404 for the id of another user’s ticket', async () => {
    const { candidate, office } = await server.createAccounts();
    const { id } = await insertSupportTicket(server.context, candidate);

    await postTicket(office, { id }).expect(404);
  });

  it.each([
    ['blank', ' '],
    ['NUL', 'a\0b'],
    ['too long', 'a'.repeat(2001)],
  ])('returns 400 for a %s message', async (_name, message) => {
    await postTicket(await server.createCandidate(), { message }).expect(400);
  });

  it('returns 429 for the 31st ticket in an hour', async () => {
    const candidate = await server.createCandidate();
    await Promise.all(Array.from({ length: 30 }, () => postTicket(candidate).expect(200)));

    await postTicket(candidate).expect(429);
  });
});

describe('reports', () => {
  it.each(['shift', 'job', 'office', 'conversation'])(
    'names the office of a reported %s',
    async (type) => {
      const { candidate, office, coordinator } = await server.createAccounts();
      const { shift, booking } = await server.createBookedShift(office, candidate);
      const job = await insertJob(server.context, office);
      const { id } = { shift, job, office, conversation: booking }[type];

      await postTicket(candidate, { subject: { type, id } }).expect(200);

      const { body } = await coordinator.api.get('/support-tickets');
      expect(body.items).toMatchObject([
        { subjectType: type, reportedUser: { id: office.user.id } },
      ]);
    },
  );

  it('accepts a report of a blocked candidate', async () => {
    const { candidate, office } = await server.createAccounts();
    await insertUserBlock(server.context, office, candidate, 'office');

    await postTicket(office, { subject: { type: 'candidate', id: candidate.userId } }).expect(200);
  });

  it('returns 404 when a candidate reports a candidate', async () => {
    const { userId } = await server.createCandidate();

    await postTicket(await server.createCandidate(), {
      subject: { type: 'candidate', id: userId },
    }).expect(404);
  });

  it('returns 404 for a private offer to another candidate', async () => {
    const { candidate, office } = await server.createAccounts();
    const { id } = await server.createShift(office, {
      offeredToId: candidate.userId,
      privateUntil: new Date('2027-01-12'),
    });

    await postTicket(await server.createCandidate(), { subject: { type: 'shift', id } }).expect(
      404,
    );
  });

  it.each(['createCandidate', 'createOffice'])(
    'returns 404 for a conversation of others (%s)',
    async (createReporter) => {
      const { candidate, office } = await server.createAccounts();
      const { booking } = await server.createBookedShift(office, candidate);

      await postTicket(await server[createReporter](), {
        subject: { type: 'conversation', id: booking.id },
      }).expect(404);
    },
  );

  it('shows the coordinator a conversation up to the answer, oldest message first', async () => {
    const { candidate, office, coordinator } = await server.createAccounts();
    const { booking } = await server.createBookedShift(office, candidate);
    await postMessage(office, booking, 'First');
    await postMessage(candidate, booking, 'Second');
    const { body: ticket } = await postTicket(office, {
      subject: { type: 'conversation', id: booking.id },
    });
    await postAnswer(coordinator, ticket);
    await postMessage(candidate, booking, 'After the answer');

    const { body } = await coordinator.api.get(`/support-tickets/${ticket.id}`);

    expect(body.reportedMessages.map(({ text }) => text)).toEqual(['First', 'Second']);
  });

  it('hides a report from the reported user', async () => {
    const { candidate, office } = await server.createAccounts();
    const { body: ticket } = await postTicket(candidate, {
      subject: { type: 'office', id: office.id },
    });

    await office.api.get(`/support-tickets/${ticket.id}`).expect(404);
    await office.api.get('/support-tickets').expect({ items: [], nextCursor: null });
  });
});

describe('POST /support-tickets/:id/answer', () => {
  it('shows the answer in the author’s list', async () => {
    const { candidate, coordinator } = await server.createAccounts();
    const ticket = await insertSupportTicket(server.context, candidate);

    await postAnswer(coordinator, ticket, 'No need.').expect(200);

    const { body } = await candidate.api.get('/support-tickets');
    expect(body.items).toMatchObject([{ status: 'answered', answer: 'No need.' }]);
  });

  it('notifies once for a repeated answer', async () => {
    const { candidate, coordinator } = await server.createAccounts();
    const ticket = await insertSupportTicket(server.context, candidate);

    await Promise.all([1, 2].map(() => postAnswer(coordinator, ticket).expect(200)));

    expect(await server.listNotifications(candidate)).toMatchObject([
      { link: `cuspday://requests/${ticket.id}` },
    ]);
  });

  it('records one audit event for a repeated answer', async () => {
    const { candidate, coordinator } = await server.createAccounts();
    const ticket = await insertSupportTicket(server.context, candidate);

    await Promise.all([1, 2].map(() => postAnswer(coordinator, ticket).expect(200)));

    expect(await server.db.$count(auditEvents)).toBe(1);
  });

  it('returns 409 for a different answer to a closed ticket', async () => {
    const { candidate, coordinator } = await server.createAccounts();
    const ticket = await insertSupportTicket(server.context, candidate);
    await postAnswer(coordinator, ticket, 'Yes');

    const { body } = await postAnswer(coordinator, ticket, 'No').expect(409);

    expect(body.error.code).toBe('ticket_closed');
  });
});
