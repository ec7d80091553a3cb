import { z } from 'zod';
import { convertToDecimal } from '@/shared/rules/money';
import { MAX_DATES_PER_POSTING } from '@/shared/rules/posting';
import { idSchema, pageQuerySchema, versionSchema } from './common';
import type { ErrorDetail } from './field-errors';
import { hourlyRateSchema } from './postings';
import type { CandidateShift } from './shifts';

export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export const feedQuerySchema = pageQuerySchema.extend({
  /** Comma-separated ISO weekdays: "1,5" is Monday and Friday. */
  weekdays: z
    .string()
    .regex(/^[1-7](,[1-7]){0,6}$/)
    .transform((text) => text.split(',').map(Number))
    .optional(),
  minimumRate: hourlyRateSchema.optional(),
});

/** The filter form, and the filters that the phone stores. */
export const feedFiltersSchema = z.object({
  /** Sorted ISO weekdays. Empty for every day. */
  weekdays: z.array(z.number()),
  /** The output is a decimal string, or "" for any rate. */
  minimumRate: z
    .string()
    .transform((text) => text.trim() || undefined)
    .pipe(feedQuerySchema.shape.minimumRate)
    .transform((cents) => (cents ? convertToDecimal(cents) : '')),
});

export const acceptShiftSchema = z.object({ expectedVersion: versionSchema });

export const acceptPostingSchema = z.object({
  shifts: z
    .array(acceptShiftSchema.extend({ id: idSchema }))
    .min(1)
    .max(MAX_DATES_PER_POSTING),
});

export type FeedQuery = z.output<typeof feedQuerySchema>;
export type FeedFilters = z.output<typeof feedFiltersSchema>;
export type AcceptPostingInput = z.output<typeof acceptPostingSchema>;

export interface FeedShift extends CandidateShift {
  /** Whether it overlaps another shift that the candidate holds. */
  hasConflict: boolean;
  /** The number of shifts that the candidate has worked at this office. */
  workedCount: number;
  /** The number of other open dates in its posting. */
  otherDateCount: number;
}

export interface FeedShiftDetail extends FeedShift {
  /** Null unless the candidate holds the shift. */
  bookingId: string | null;
  isSkipped: boolean;
  otherDates: FeedShift[];
}

export interface AcceptResult {
  shiftId: string;
  /** Null when the candidate holds the shift. */
  error: ErrorDetail | null;
}
