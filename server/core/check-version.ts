import type { ErrorCode } from '@/shared/error-codes/index';
import { ConflictError } from './errors';

/** Throws 409 with `code` if the record changed after the caller saw `expectedVersion`. */
export function assertVersion(
  { version }: { version: number },
  expectedVersion: number | undefined,
  code: ErrorCode,
): void {
  if (expectedVersion === undefined || expectedVersion === version) return;
  throw new ConflictError(
    code,
    `expectedVersion (${expectedVersion}) must equal version (${version})`,
  );
}
