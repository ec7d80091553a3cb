import { ROLES, type Role } from '@/shared/enums';
import type { Fixture } from './create-fixture';

export type Caller = Role | 'anonymous';

/** One value for every role of a route, or one for each. */
export type RoleValue<Value> = Value | Partial<Record<Caller, Value>>;

export interface RouteInput {
  /** The values of the path's parameters, in order. */
  params?: unknown[];
  query?: Record<string, unknown>;
  /** Sent as JSON. */
  body?: Record<string, unknown>;
  /** Sent URL-encoded, or as multipart together with `file`. */
  form?: Record<string, unknown>;
  file?: Buffer;
}

export interface RouteRow {
  /** "POST /shifts/:id/accept" */
  route: string;
  roles: readonly Caller[];
  /** Changes the fixture's records before the request. */
  arrangeRecords?: (fixture: Fixture, role: Caller) => PromiseLike<unknown>;
  /** A valid request, with every optional field, by the fixture's user of `role`: the owner. */
  createInput?: (fixture: Fixture, role: Caller) => RouteInput | Promise<RouteInput>;
  /**
   * The status of the same request by another user of the same role.
   * The default is 200 for a coordinator or a list, and otherwise 404.
   */
  otherUserStatus?: RoleValue<number>;
  /** For a list: an id that the owner's response contains, and another user's does not. */
  getOwnRecordId?: (fixture: Fixture, role: Caller) => string;
  /** Whether the route takes `?cursor=`. */
  isPaginated?: RoleValue<boolean>;
  /** Whether the request consumes its own code or session, so that a repeat may return 401. */
  isSingleUse?: boolean;
  hasOptionalBody?: boolean;
}

export const ANONYMOUS = ['anonymous'] as const;
export const CANDIDATE = ['candidate'] as const;
export const OFFICE = ['office'] as const;
export const COORDINATOR = ['coordinator'] as const;
export const PARTICIPANTS = ['candidate', 'office'] as const;
export const ALL_ROLES = ROLES;
