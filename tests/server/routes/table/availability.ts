import { randomUUID } from 'node:crypto';
import { insertFavorite, insertUserBlock } from '@/dev/factories/availability';
import type { Fixture } from '../support/create-fixture';
import { CANDIDATE, OFFICE, PARTICIPANTS, type RouteRow } from '../support/route-row';

const BLOCK = { date: '2027-01-20', startTime: '08:00', endTime: '16:00', note: 'Downtown only' };
const SEARCH = { profession: 'hygienist', startDate: '2027-01-11' };

function selectCandidate({ candidate }: Fixture) {
  return { params: [candidate.userId] };
}

async function addFavorite({ server, office, candidate }: Fixture) {
  await insertFavorite(server.context, office, candidate);
}

function getOtherPartyId({ office, candidate }: Fixture, role) {
  return role === 'office' ? candidate.userId : office.id;
}

async function blockOtherParty({ server, office, candidate }: Fixture, role) {
  await insertUserBlock(server.context, office, candidate, role);
}

export const AVAILABILITY_ROWS: RouteRow[] = [
  {
    route: 'GET /availability/calendar',
    roles: CANDIDATE,
    getOwnRecordId: ({ availabilityBlock }) => availabilityBlock.id,
  },
  {
    route: 'POST /availability',
    roles: CANDIDATE,
    createInput: () => ({
      body: { ...BLOCK, id: randomUUID(), broadcast: true, repeatsWeekly: true },
    }),
    otherUserStatus: 200,
  },
  {
    route: 'PUT /availability/:id',
    roles: CANDIDATE,
    createInput: ({ availabilityBlock }) => ({ params: [availabilityBlock.id], body: BLOCK }),
  },
  {
    route: 'DELETE /availability/:id',
    roles: CANDIDATE,
    createInput: ({ availabilityBlock }) => ({
      params: [availabilityBlock.id],
      query: { scope: 'following' },
    }),
  },
  {
    route: 'PUT /me/broadcast',
    roles: CANDIDATE,
    createInput: () => ({ body: { broadcastOn: true } }),
    otherUserStatus: 200,
  },
  {
    route: 'GET /availability/search',
    roles: OFFICE,
    createInput: () => ({ query: { ...SEARCH, endDate: '2027-01-17' } }),
    otherUserStatus: 200,
    isPaginated: true,
  },
  {
    route: 'GET /availability/counts',
    roles: OFFICE,
    createInput: () => ({ query: SEARCH }),
    otherUserStatus: 200,
  },
  {
    route: 'GET /shifts/:id/availability',
    roles: OFFICE,
    createInput: ({ openShift }) => ({ params: [openShift.id] }),
    isPaginated: true,
  },
  // The candidate broadcasts availability, so every nearby office sees them.
  {
    route: 'GET /candidates/:id',
    roles: OFFICE,
    createInput: selectCandidate,
    otherUserStatus: 200,
  },
  {
    route: 'PUT /favorites/:id',
    roles: OFFICE,
    createInput: selectCandidate,
    otherUserStatus: 200,
  },
  {
    route: 'GET /favorites',
    roles: OFFICE,
    arrangeRecords: addFavorite,
    getOwnRecordId: ({ candidate }) => candidate.userId,
    isPaginated: true,
  },
  {
    route: 'DELETE /favorites/:id',
    roles: OFFICE,
    arrangeRecords: addFavorite,
    createInput: selectCandidate,
    otherUserStatus: 200,
  },
  {
    route: 'GET /blocks',
    roles: PARTICIPANTS,
    arrangeRecords: blockOtherParty,
    getOwnRecordId: getOtherPartyId,
    isPaginated: true,
  },
  {
    route: 'PUT /blocks/:id',
    roles: PARTICIPANTS,
    createInput: (fixture, role) => ({ params: [getOtherPartyId(fixture, role)] }),
    otherUserStatus: 200,
  },
  {
    route: 'DELETE /blocks/:id',
    roles: PARTICIPANTS,
    arrangeRecords: blockOtherParty,
    createInput: (fixture, role) => ({ params: [getOtherPartyId(fixture, role)] }),
    otherUserStatus: 200,
  },
];
