import type { ShiftRow } from '@/drizzle/schema/shifts';
import type { TimeEntryRow } from '@/drizzle/schema/time-entries';
import { formatTimestamp } from '@/server/core/time-zone';
import { getAutoApprovalTime } from '@/shared/rules/deadlines';
import { convertToDecimal } from '@/shared/rules/money';
import type { TimeEntry } from '@/shared/schemas/time-entries';

/** Contains no coordinates or distances, so every role may receive it. */
export function serializeTimeEntry(entry: TimeEntryRow, shift: ShiftRow): TimeEntry {
  const formatInZone = (instant: Date): string => formatTimestamp(instant, shift.timezone);
  const submittedAt = entry.status === 'submitted' ? entry.submittedAt : null;
  return {
    id: entry.id,
    shiftId: entry.shiftId,
    bookingId: entry.bookingId,
    candidateId: entry.candidateId,
    status: entry.status,
    version: entry.version,
    clockInAt: formatInZone(entry.clockInAt),
    clockOutAt: entry.clockOutAt && formatInZone(entry.clockOutAt),
    breakMinutes: entry.breakMinutes,
    workedMinutes: entry.workedMinutes,
    hourlyRate: convertToDecimal(shift.hourlyRateCents),
    pay: entry.payCents === null ? null : convertToDecimal(entry.payCents),
    currency: shift.currency,
    flags: entry.flags,
    reason: entry.reason,
    clockOutReason: entry.clockOutReason,
    original: entry.originalClockInAt && {
      clockInAt: formatInZone(entry.originalClockInAt),
      clockOutAt: entry.originalClockOutAt && formatInZone(entry.originalClockOutAt),
      breakMinutes: entry.originalBreakMinutes ?? entry.breakMinutes,
    },
    editReason: entry.editReason,
    autoApprovesAt: submittedAt && formatInZone(getAutoApprovalTime(submittedAt)),
    isAutoApproved: entry.isAutoApproved,
    disputeCause: entry.disputeCause,
    disputeReason: entry.disputeReason,
    disputeReply: entry.disputeReply,
    resolutionNote: entry.resolutionNote,
  };
}
