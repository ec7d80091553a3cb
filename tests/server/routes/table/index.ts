import type { Fixture } from '../support/create-fixture';
import type { Caller, RoleValue, RouteInput, RouteRow } from '../support/route-row';
import { ACCOUNT_ROWS } from './accounts';
import { AVAILABILITY_ROWS } from './availability';
import { BOOKING_ROWS } from './bookings';
import { COORDINATOR_ROWS } from './coordinator';
import { CREDENTIAL_ROWS } from './credentials';
import { JOB_ROWS } from './jobs';
import { PUBLIC_ROWS } from './public';
import { SHIFT_ROWS } from './shifts';

/** One row for each route of the server. */
export const ROUTE_TABLE = [
  ...PUBLIC_ROWS,
  ...ACCOUNT_ROWS,
  ...CREDENTIAL_ROWS,
  ...SHIFT_ROWS,
  ...BOOKING_ROWS,
  ...AVAILABILITY_ROWS,
  ...JOB_ROWS,
  ...COORDINATOR_ROWS,
];

function getRoleValue(value: RoleValue<number | boolean> | undefined, role: Caller) {
  return typeof value === 'object' ? value[role] : value;
}

function getOtherUserStatus({ otherUserStatus, getOwnRecordId }: RouteRow, role: Caller) {
  const defaultStatus = role === 'coordinator' || getOwnRecordId ? 200 : 404;
  return getRoleValue(otherUserStatus, role) ?? defaultStatus;
}

/** One case for each route and each role that may call it. */
export const ROUTE_CASES = ROUTE_TABLE.flatMap((row) =>
  row.roles.map((role) => ({
    ...row,
    role,
    isWrite: !row.route.startsWith('GET '),
    hasInput: row.createInput !== undefined,
    isPaginated: getRoleValue(row.isPaginated, role),
    otherUserStatus: getOtherUserStatus(row, role),
    getOwner: (fixture: Fixture) => (role === 'anonymous' ? fixture.server : fixture[role]),
    async createInput(fixture: Fixture): Promise<RouteInput> {
      await row.arrangeRecords?.(fixture, role);
      return row.createInput?.(fixture, role) ?? {};
    },
  })),
);
