import { z } from 'zod';
import type { BookingEndReason, SupportTicketStatus } from '@/shared/enums';
import { pageQuerySchema } from './common';
import type { CandidateShift } from './shifts';
import type { TimeEntry } from './time-entries';

/** `current` is upcoming and in progress, soonest first. `past` is worked or ended, latest first. */
export const bookingListQuerySchema = pageQuerySchema.extend({
  period: z.enum(['current', 'past']).default('current'),
});
export type BookingListQuery = z.output<typeof bookingListQuerySchema>;

/** A booking as its candidate sees it. Timestamps carry the shift's offset. */
export interface Booking {
  id: string;
  /** Has the accepted terms. After `endReason` is set, its status no longer describes this booking. */
  shift: CandidateShift;
  endReason: BookingEndReason | null;
  timeEntry: TimeEntry | null;
  cancellationTicket: { id: string; status: SupportTicketStatus } | null;
  correctionDeadlineAt: string;
}
