import { randomUUID } from 'node:crypto';
import type { Fixture } from '../support/create-fixture';
import { CANDIDATE, OFFICE, PARTICIPANTS, type RouteRow } from '../support/route-row';

const TERMS = {
  profession: 'hygienist',
  startTime: '08:00',
  endTime: '16:00',
  breakMinutes: 45,
  hourlyRate: '58.00',
  notes: 'Use the side door',
};

function selectPrivateOffer({ privateOffer }: Fixture) {
  return { params: [privateOffer.id] };
}

async function skipOpenShifts({ candidate, openShift, privateOffer }: Fixture) {
  for (const { id } of [openShift, privateOffer]) {
    await candidate.api.put(`/shifts/${id}/skip`).expect(200);
  }
}

export const SHIFT_ROWS: RouteRow[] = [
  {
    route: 'POST /shifts',
    roles: OFFICE,
    createInput: ({ candidate }) => ({
      body: {
        ...TERMS,
        postingId: randomUUID(),
        dates: ['2027-01-20', '2027-01-21'],
        offeredToId: candidate.userId,
      },
    }),
    otherUserStatus: 200,
  },
  {
    route: 'GET /shifts',
    roles: PARTICIPANTS,
    createInput: () => ({ query: { status: 'open,filled,completed' } }),
    getOwnRecordId: ({ upcoming }) => upcoming.shift.id,
    isPaginated: true,
  },
  { route: 'GET /shifts/summary', roles: OFFICE, getOwnRecordId: ({ openShift }) => openShift.id },
  {
    route: 'GET /shifts/rate-guidance',
    roles: OFFICE,
    createInput: () => ({ query: { profession: 'hygienist' } }),
    otherUserStatus: 200,
  },
  {
    route: 'GET /shifts/:id',
    roles: PARTICIPANTS,
    createInput: ({ submitted, privateOffer }, role) => ({
      params: [role === 'office' ? submitted.shift.id : privateOffer.id],
    }),
  },
  {
    route: 'PUT /shifts/:id',
    roles: OFFICE,
    createInput: ({ openShift }) => ({
      params: [openShift.id],
      body: { ...TERMS, date: '2027-01-20', expectedVersion: 1 },
    }),
  },
  {
    route: 'POST /shifts/:id/cancel',
    roles: PARTICIPANTS,
    createInput: ({ upcoming }) => ({ params: [upcoming.shift.id] }),
  },
  {
    route: 'POST /shifts/:id/no-show',
    roles: OFFICE,
    createInput: ({ started }) => ({ params: [started.shift.id] }),
  },
  {
    route: 'POST /shifts/:id/offer',
    roles: OFFICE,
    createInput: ({ openShift, candidate }) => ({
      params: [openShift.id],
      body: { candidateId: candidate.userId },
    }),
  },
  { route: 'DELETE /shifts/:id/offer', roles: OFFICE, createInput: selectPrivateOffer },
  { route: 'POST /shifts/:id/decline', roles: CANDIDATE, createInput: selectPrivateOffer },
  {
    route: 'GET /shifts/feed',
    roles: CANDIDATE,
    createInput: () => ({ query: { weekdays: '5,6', minimumRate: '50.00' } }),
    getOwnRecordId: ({ privateOffer }) => privateOffer.id,
    isPaginated: true,
  },
  {
    route: 'GET /shifts/skipped',
    roles: CANDIDATE,
    arrangeRecords: skipOpenShifts,
    getOwnRecordId: ({ openShift }) => openShift.id,
    isPaginated: true,
  },
  { route: 'PUT /shifts/:id/skip', roles: CANDIDATE, createInput: selectPrivateOffer },
  {
    route: 'DELETE /shifts/:id/skip',
    roles: CANDIDATE,
    arrangeRecords: skipOpenShifts,
    createInput: selectPrivateOffer,
  },
  {
    route: 'POST /shifts/:id/accept',
    roles: CANDIDATE,
    createInput: ({ privateOffer }) => ({
      params: [privateOffer.id],
      body: { expectedVersion: 1 },
    }),
  },
  {
    route: 'POST /postings/:id/accept',
    roles: CANDIDATE,
    createInput: ({ privateOffer: { id, postingId } }) => ({
      params: [postingId],
      body: { shifts: [{ id, expectedVersion: 1 }] },
    }),
  },
];
