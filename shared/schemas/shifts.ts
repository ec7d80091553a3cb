import type { CancelReason, Currency, Profession, ShiftStatus } from '@/shared/enums';
import type { Office } from './profiles';

/** The fields that every response about a shift has. Timestamps carry the office's offset. */
export interface Shift {
  id: string;
  postingId: string;
  officeId: string;
  office: Office;
  profession: Profession;
  startsAt: string;
  endsAt: string;
  breakMinutes: number;
  paidMinutes: number;
  hourlyRate: string;
  estimatedTotal: string;
  currency: Currency;
  notes: string;
  status: ShiftStatus;
  cancelReason: CancelReason | null;
  candidateId: string | null;
  offeredToId: string | null;
  version: number;
  cancelDeadlineAt: string;
  clockInOpensAt: string;
  clockInClosesAt: string;
  createdAt: string;
}

/** A shift as a candidate sees it: `candidateId` and `offeredToId` are their own id or null. */
export interface CandidateShift extends Shift {
  distanceMeters: number;
}
