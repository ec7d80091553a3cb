import type { ShiftRow } from '@/drizzle/schema/shifts';
import { ConflictError } from '@/server/core/errors';

export function assertShiftOpen({ status, startsAt }: ShiftRow, now: Date): void {
  if (status !== 'open' || startsAt <= now) {
    throw new ConflictError(
      'offer_shift_closed',
      `status (${status}) must be open and startsAt (${startsAt.toISOString()}) in the future`,
    );
  }
}
