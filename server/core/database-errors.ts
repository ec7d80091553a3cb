import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

// Socket errors, and the SQLSTATEs for connection, resource, lock timeout and shutdown errors.
const CONNECTION_ERROR_CODE_PATTERN =
  /^(ECONN|ETIMEDOUT|EPIPE|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH|ENETUNREACH|08|53|55P03|57P)/;
const DEADLOCK_DETECTED = '40P01';
const FOREIGN_KEY_VIOLATION = '23503';

/** The SQLSTATE of a failed statement. Drizzle wraps the driver's error. */
function getSqlState(error: unknown): string | undefined {
  return error instanceof Error && error.cause instanceof pg.DatabaseError
    ? error.cause.code
    : undefined;
}

export function isDeadlock(error: unknown): boolean {
  return getSqlState(error) === DEADLOCK_DETECTED;
}

/** Whether a statement referred to a row that a concurrent transaction deleted. */
export function isForeignKeyViolation(error: unknown): boolean {
  return getSqlState(error) === FOREIGN_KEY_VIOLATION;
}

/** Whether `error` or its cause means that the database is unreachable, not that a statement is wrong. */
export function isConnectionError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  if (error instanceof DrizzleQueryError) return isConnectionError(error.cause);
  // FATAL ends or refuses the session, for example during maintenance.
  if (error instanceof pg.DatabaseError && error.severity === 'FATAL') return true;
  // The errors that pg itself creates for a lost connection or a timeout have no code.
  return 'code' in error
    ? CONNECTION_ERROR_CODE_PATTERN.test(String(error.code))
    : /connect/i.test(error.message);
}
