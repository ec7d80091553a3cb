import type { CancelReason } from '@/shared/enums';
import type { OfficeShift } from '@/shared/schemas/shifts';
import { NO_SHOW_DELAY_MS } from './deadlines';
import { DAY_MS, addMilliseconds, type Instant } from './time';

/** An office is warned about a shift that is still open this long before its start. */
export const UNFILLED_WARNING_LEAD_MS = DAY_MS;

/** A shift's status, refined by what its office needs to know. */
export type OfficeShiftState =
  | 'open'
  | 'offered'
  | 'declined'
  | 'filled'
  | 'cancellation_requested'
  | 'late'
  | 'in_progress'
  | 'completed'
  | `cancelled_${CancelReason}`;

/** Whether a candidate who has not clocked in is late enough to be reported as a no-show. */
export function isClockInOverdue(startsAt: Instant, now: Date): boolean {
  return now >= addMilliseconds(startsAt, NO_SHOW_DELAY_MS);
}

export function isUnfilledNearStart({ status, startsAt }: OfficeShift, now: Date): boolean {
  return status === 'open' && now >= addMilliseconds(startsAt, -UNFILLED_WARNING_LEAD_MS);
}

export function getOfficeShiftState(shift: OfficeShift, now: Date): OfficeShiftState {
  switch (shift.status) {
    case 'open':
      if (shift.offeredTo) return 'offered';
      return shift.declinedBy ? 'declined' : 'open';
    case 'filled':
      if (shift.booking?.hasCancellationRequest) return 'cancellation_requested';
      return isClockInOverdue(shift.startsAt, now) ? 'late' : 'filled';
    case 'cancelled':
      return `cancelled_${shift.cancelReason ?? 'office'}`;
    default:
      return shift.status;
  }
}
