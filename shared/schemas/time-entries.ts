import type { Currency, DisputeCause, TimeEntryFlag, TimeEntryStatus } from '@/shared/enums';

/** The fields of a time entry that all roles may see. Timestamps carry the office's offset. */
export interface TimeEntry {
  id: string;
  shiftId: string;
  bookingId: string;
  candidateId: string | null;
  status: TimeEntryStatus;
  version: number;
  clockInAt: string;
  clockOutAt: string | null;
  breakMinutes: number;
  workedMinutes: number | null;
  hourlyRate: string;
  pay: string | null;
  currency: Currency;
  flags: TimeEntryFlag[];
  /** The reason for an off-site clock-in. */
  reason: string | null;
  clockOutReason: string | null;
  /** The values before the first change. Null if unchanged, or if the hours were never clocked. */
  original: { clockInAt: string; clockOutAt: string | null; breakMinutes: number } | null;
  editReason: string | null;
  autoApprovesAt: string | null;
  isAutoApproved: boolean;
  disputeCause: DisputeCause | null;
  disputeReason: string | null;
  disputeReply: string | null;
  resolutionNote: string | null;
}
