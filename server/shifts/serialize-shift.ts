import type { CandidateRow, OfficeRow } from '@/drizzle/schema/profiles';
import type { ShiftRow } from '@/drizzle/schema/shifts';
import { formatTimestamp, serializeTimeRange } from '@/server/core/time-zone';
import { serializeOffice } from '@/server/profiles/serialize-office';
import {
  getCancelDeadline,
  getClockInCloseTime,
  getClockInOpenTime,
} from '@/shared/rules/deadlines';
import { calculateDistanceMeters } from '@/shared/rules/distance';
import { calculatePayCents, convertToDecimal } from '@/shared/rules/money';
import { calculateWorkedMinutes } from '@/shared/rules/time';
import type { CandidateShift, Shift } from '@/shared/schemas/shifts';

export interface ShiftWithOffice {
  shift: ShiftRow;
  office: OfficeRow;
}

/** For the shift's office or a coordinator. Candidates receive serializeCandidateShift. */
export function serializeShift({ shift, office }: ShiftWithOffice): Shift {
  const { timezone } = shift;
  const paidMinutes = calculateWorkedMinutes(shift.startsAt, shift.endsAt, shift.breakMinutes);
  return {
    id: shift.id,
    postingId: shift.postingId,
    officeId: office.id,
    office: serializeOffice(office),
    profession: shift.profession,
    ...serializeTimeRange(shift, timezone),
    breakMinutes: shift.breakMinutes,
    paidMinutes,
    hourlyRate: convertToDecimal(shift.hourlyRateCents),
    estimatedTotal: convertToDecimal(calculatePayCents(paidMinutes, shift.hourlyRateCents)),
    currency: shift.currency,
    notes: shift.notes,
    status: shift.status,
    cancelReason: shift.cancelReason,
    candidateId: shift.candidateId,
    offeredToId: shift.offeredToId,
    version: shift.version,
    cancelDeadlineAt: formatTimestamp(getCancelDeadline(shift.startsAt), timezone),
    clockInOpensAt: formatTimestamp(getClockInOpenTime(shift.startsAt), timezone),
    clockInClosesAt: formatTimestamp(getClockInCloseTime(shift.endsAt), timezone),
    createdAt: formatTimestamp(shift.createdAt, timezone),
  };
}

export function serializeCandidateShift(
  { shift, office }: ShiftWithOffice,
  candidate: CandidateRow,
): CandidateShift {
  const { userId } = candidate;
  return {
    ...serializeShift({ shift, office }),
    candidateId: shift.candidateId === userId ? userId : null,
    offeredToId: shift.offeredToId === userId ? userId : null,
    distanceMeters: Math.round(calculateDistanceMeters(candidate, office)),
  };
}
