import { z } from 'zod';
import {
  TIME_ENTRY_STATUSES,
  type BookingEndReason,
  type Currency,
  type DisputeCause,
  type TimeEntryFlag,
  type TimeEntryStatus,
} from '@/shared/enums';
import {
  createEnumListSchema,
  dateSchema,
  idSchema,
  pageQuerySchema,
  reasonBodySchema,
  reasonSchema,
  versionSchema,
} from './common';
import { addFieldError } from './field-errors';
import type { Shift } from './shifts';
import { workedTimesSchema } from './worked-times';

export const MAX_BULK_APPROVAL_COUNT = 200;

export const timeEntryQuerySchema = pageQuerySchema.extend({
  status: createEnumListSchema(TIME_ENTRY_STATUSES).optional(),
  startDate: dateSchema.optional(),
  endDate: dateSchema.optional(),
});

export const exportRangeSchema = z
  .object({ startDate: dateSchema, endDate: dateSchema })
  .superRefine(({ startDate, endDate }, context) => {
    if (endDate >= startDate) return;
    const message = `endDate (${endDate}) must not precede startDate (${startDate})`;
    addFieldError(context, { code: 'export_range_reversed', message }, 'endDate');
  });

export const approvalSchema = z.object({ expectedVersion: versionSchema });

export const bulkApprovalSchema = z.object({
  entries: z
    .array(approvalSchema.extend({ id: idSchema }))
    .min(1)
    .max(MAX_BULK_APPROVAL_COUNT),
});

export const disputeSchema = reasonBodySchema.extend({ expectedVersion: versionSchema.optional() });

export const disputeReplySchema = z.object({ reply: reasonSchema });

/** Without `breakMinutes`, the entry keeps its break. */
export const resolutionSchema = workedTimesSchema
  .partial({ breakMinutes: true })
  .extend({ note: reasonSchema, expectedVersion: versionSchema.optional() });

export type TimeEntryQuery = z.output<typeof timeEntryQuerySchema>;
export type ExportRange = z.output<typeof exportRangeSchema>;
export type BulkApprovalInput = z.output<typeof bulkApprovalSchema>;
export type DisputeInput = z.output<typeof disputeSchema>;
export type DisputeReplyInput = z.output<typeof disputeReplySchema>;
export type ResolutionInput = z.output<typeof resolutionSchema>;
export type ResolutionValues = z.input<typeof resolutionSchema>;

/** The fields of a time entry that all roles may see. Timestamps carry the shift's offset. */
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

/** How far from the office an off-site clock event was. `over` gives only a lower bound. */
export type OffSiteDistance =
  { type: 'exact' | 'over'; meters: number } | { type: 'coordinates_unconfirmed' };

/** A time entry with its people and its schedule. */
export interface Timesheet extends TimeEntry {
  /** Null after the candidate's deletion. */
  candidateName: string | null;
  officeName: string;
  shift: Pick<Shift, 'profession' | 'startsAt' | 'endsAt' | 'breakMinutes' | 'hourlyRate'>;
  /** Null unless the event was off site. */
  offSiteClockIn: OffSiteDistance | null;
  offSiteClockOut: OffSiteDistance | null;
  disputedAt: string | null;
  bookingEndReason: BookingEndReason | null;
}

/** Only a coordinator receives the clock positions. */
export interface CoordinatorTimesheet extends Timesheet {
  officeUserId: string | null;
  inLat: number | null;
  inLng: number | null;
  inDistanceMeters: number | null;
  outLat: number | null;
  outLng: number | null;
  outDistanceMeters: number | null;
}

export interface BulkApprovalResult {
  approvedIds: string[];
  /** The entries that were changed, flagged or disputed, or that are not the office's. */
  skippedIds: string[];
}
