import { randomUUID } from 'node:crypto';
import { TEST_START_TIME } from '@/tests/support/test-environment';
import { CLOCK_POSITION, type Fixture } from '../support/create-fixture';
import {
  ALL_ROLES,
  CANDIDATE,
  COORDINATOR,
  OFFICE,
  PARTICIPANTS,
  type RouteRow,
} from '../support/route-row';

const WORKED_TIMES = { startTime: '09:00', endTime: '16:30', breakMinutes: 30 };
const DATE_RANGE = { startDate: '2027-01-01', endDate: '2027-01-31' };

function selectBooking({ upcoming }: Fixture) {
  return { params: [upcoming.booking.id] };
}

export const BOOKING_ROWS: RouteRow[] = [
  {
    route: 'GET /bookings',
    roles: CANDIDATE,
    createInput: () => ({ query: { period: 'current' } }),
    getOwnRecordId: ({ upcoming }) => upcoming.booking.id,
    isPaginated: true,
  },
  { route: 'GET /bookings/:id', roles: CANDIDATE, createInput: selectBooking },
  {
    route: 'POST /bookings/:id/cancellation-request',
    roles: CANDIDATE,
    createInput: ({ imminent }) => ({ params: [imminent.booking.id], body: { reason: 'Sick' } }),
  },
  {
    route: 'POST /bookings/:id/correction',
    roles: CANDIDATE,
    createInput: ({ submitted }) => ({
      params: [submitted.booking.id],
      body: { ...WORKED_TIMES, reason: 'Left early' },
    }),
  },
  {
    route: 'POST /time-entries',
    roles: CANDIDATE,
    createInput: ({ started }) => ({
      body: {
        eventId: randomUUID(),
        shiftId: started.shift.id,
        type: 'clock_in',
        occurredAt: TEST_START_TIME,
        sentAt: TEST_START_TIME,
        lat: CLOCK_POSITION.inLat,
        lng: CLOCK_POSITION.inLng,
        reason: 'Parked far away',
      },
    }),
  },
  {
    route: 'GET /time-entries',
    roles: ALL_ROLES,
    createInput: () => ({ query: { ...DATE_RANGE, status: 'disputed' } }),
    getOwnRecordId: ({ disputed }) => disputed.entry.id,
    isPaginated: true,
  },
  {
    route: 'GET /time-entries/export',
    roles: PARTICIPANTS,
    createInput: () => ({ query: DATE_RANGE }),
    getOwnRecordId: ({ submitted }) => submitted.entry.id,
  },
  {
    route: 'GET /time-entries/:id',
    roles: ALL_ROLES,
    createInput: ({ submitted }) => ({ params: [submitted.entry.id] }),
  },
  {
    route: 'POST /time-entries/approve',
    roles: OFFICE,
    createInput: ({ submitted }) => ({
      body: { entries: [{ id: submitted.entry.id, expectedVersion: 1 }] },
    }),
    // Another office's entry is reported as skipped.
    otherUserStatus: 200,
  },
  {
    route: 'POST /time-entries/:id/approve',
    roles: OFFICE,
    createInput: ({ submitted }) => ({
      params: [submitted.entry.id],
      body: { expectedVersion: 1 },
    }),
  },
  {
    route: 'POST /time-entries/:id/dispute',
    roles: OFFICE,
    createInput: ({ submitted }) => ({
      params: [submitted.entry.id],
      body: { reason: 'Left at 4 PM', expectedVersion: 1 },
    }),
  },
  {
    route: 'POST /time-entries/:id/reply',
    roles: CANDIDATE,
    createInput: ({ disputed }) => ({ params: [disputed.entry.id], body: { reply: 'I stayed' } }),
  },
  {
    route: 'POST /time-entries/:id/resolve',
    roles: COORDINATOR,
    createInput: ({ disputed }) => ({
      params: [disputed.entry.id],
      body: { ...WORKED_TIMES, note: 'Agreed by phone', expectedVersion: 1 },
    }),
  },
  {
    route: 'GET /earnings',
    roles: CANDIDATE,
    createInput: () => ({ query: { unit: 'year', date: '2027-01-11' } }),
    otherUserStatus: 200,
  },
  {
    route: 'GET /conversations/unread',
    roles: PARTICIPANTS,
    getOwnRecordId: ({ upcoming }) => upcoming.booking.id,
  },
  { route: 'GET /conversations/:id', roles: PARTICIPANTS, createInput: selectBooking },
  {
    route: 'GET /conversations/:id/messages',
    roles: PARTICIPANTS,
    createInput: selectBooking,
    isPaginated: true,
  },
  {
    route: 'POST /conversations/:id/messages',
    roles: PARTICIPANTS,
    createInput: ({ upcoming }) => ({
      params: [upcoming.booking.id],
      body: { id: randomUUID(), text: 'Running 10 minutes late' },
    }),
  },
  { route: 'POST /conversations/:id/read', roles: PARTICIPANTS, createInput: selectBooking },
];
