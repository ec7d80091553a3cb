import { randomUUID } from 'node:crypto';
import { insertSupportTicket } from '@/dev/factories/support';
import type { Fixture } from '../support/create-fixture';
import { ALL_ROLES, COORDINATOR, PARTICIPANTS, type RouteRow } from '../support/route-row';

const CANCELLATION_TICKET_ID = randomUUID();
const REASON = { reason: 'Reviewed with both sides' };

function requestCancellation({ server, candidate, imminent }: Fixture) {
  return insertSupportTicket(server.context, candidate, {
    id: CANCELLATION_TICKET_ID,
    type: 'late_cancellation',
    bookingId: imminent.booking.id,
  });
}

function suspendCandidate({ coordinator, otherUsers: { candidate } }: Fixture) {
  return coordinator.api.post(`/users/${candidate.userId}/suspend`).send(REASON).expect(200);
}

function requestDeletion({ otherUsers }: Fixture) {
  return otherUsers.candidate.api.post('/me/deletion-request').expect(200);
}

export const COORDINATOR_ROWS: RouteRow[] = [
  {
    route: 'POST /support-tickets',
    roles: PARTICIPANTS,
    createInput: ({ upcoming }) => ({
      body: {
        id: randomUUID(),
        message: 'Please read this conversation',
        subject: { type: 'conversation', id: upcoming.booking.id },
      },
    }),
  },
  {
    route: 'GET /support-tickets',
    roles: ALL_ROLES,
    getOwnRecordId: ({ tickets }, role) => tickets[role].id,
    isPaginated: true,
  },
  {
    route: 'GET /support-tickets/:id',
    roles: ALL_ROLES,
    createInput: ({ tickets }, role) => ({ params: [(tickets[role] ?? tickets.candidate).id] }),
  },
  {
    route: 'POST /support-tickets/:id/answer',
    roles: COORDINATOR,
    createInput: ({ tickets }) => ({ params: [tickets.candidate.id], body: { answer: 'No need' } }),
  },
  {
    route: 'POST /support-tickets/:id/release',
    roles: COORDINATOR,
    arrangeRecords: requestCancellation,
    createInput: () => ({ params: [CANCELLATION_TICKET_ID] }),
  },
  {
    route: 'POST /support-tickets/:id/decline',
    roles: COORDINATOR,
    arrangeRecords: requestCancellation,
    createInput: () => ({ params: [CANCELLATION_TICKET_ID], body: REASON }),
  },
  { route: 'GET /coordinator/queues', roles: COORDINATOR },
  {
    route: 'GET /users',
    roles: COORDINATOR,
    createInput: () => ({ query: { query: 'quill' } }),
    isPaginated: true,
  },
  {
    route: 'GET /users/:id',
    roles: COORDINATOR,
    createInput: ({ candidate }) => ({ params: [candidate.userId] }),
  },
  {
    route: 'POST /users/:id/suspend',
    roles: COORDINATOR,
    createInput: ({ candidate }) => ({ params: [candidate.userId], body: REASON }),
  },
  {
    route: 'POST /users/:id/restore',
    roles: COORDINATOR,
    arrangeRecords: suspendCandidate,
    createInput: ({ otherUsers }) => ({ params: [otherUsers.candidate.userId], body: REASON }),
  },
  {
    route: 'GET /audit-events',
    roles: COORDINATOR,
    arrangeRecords: suspendCandidate,
    createInput: ({ otherUsers }) => ({ query: { subjectUserId: otherUsers.candidate.userId } }),
    isPaginated: true,
  },
  {
    route: 'GET /deletion-requests',
    roles: COORDINATOR,
    arrangeRecords: requestDeletion,
    isPaginated: true,
  },
  {
    route: 'POST /deletion-requests/:userId/complete',
    roles: COORDINATOR,
    arrangeRecords: requestDeletion,
    createInput: ({ otherUsers }) => ({ params: [otherUsers.candidate.userId] }),
  },
];
