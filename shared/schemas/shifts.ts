import type {
  BookingEndReason,
  CancelReason,
  Currency,
  Profession,
  ShiftStatus,
} from '@/shared/enums';
import type { OffsetTransition } from '@/shared/rules/calendar';
import type { VerifiedCredential } from './credentials';
import type { CandidateSummary, Office } from './profiles';
import type { CandidateReliability } from './reliability';
import type { TimeEntry } from './time-entries';

/** The fields that every response about a shift has. Timestamps carry the shift's offset. */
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

export type CandidateReference = Pick<CandidateSummary, 'id' | 'name'>;

/** A shift's current booking, or the one that ended with the shift's cancellation. */
export interface OfficeBooking {
  id: string;
  endReason: BookingEndReason | null;
  /** Null after the candidate's deletion. */
  candidate: CandidateSummary | null;
  /** True while a late-cancellation request waits for a coordinator. */
  hasCancellationRequest: boolean;
  timeEntry: TimeEntry | null;
}

/** A shift as its office sees it. */
export interface OfficeShift extends Shift {
  offeredTo: CandidateReference | null;
  declinedBy: CandidateReference | null;
  /** Until this time, only `offeredTo` sees the shift. */
  privateUntil: string | null;
  alertedCount: number;
  /** True from a posting or reopening until its match alerts are written. */
  isAlertPending: boolean;
  booking: OfficeBooking | null;
}

export interface OfficeShiftListItem extends OfficeShift {
  /** Candidates who broadcast availability for an open shift, up to MAX_AVAILABLE_COUNT. */
  availableCount: number;
}

export interface BookedCandidateDetails {
  /** Null once the office's access has ended. Credential files are readable for the same period. */
  contact: { email: string; phone: string | null } | null;
  credentials: VerifiedCredential[];
  reliability: CandidateReliability;
}

export interface OfficeShiftDetail extends OfficeShift {
  /** Null unless a candidate holds or worked the shift. */
  candidateDetails: BookedCandidateDetails | null;
}

export interface ShiftSummary {
  openCount: number;
  /** Includes the shifts in progress. */
  filledCount: number;
  /** The shifts of today and the next 6 days, without cancelled ones. */
  weekShifts: OfficeShift[];
  lastPostedShift: Shift | null;
  /** Those of the office's zone, over the dates that a posting can name. */
  offsetTransitions: OffsetTransition[];
}
