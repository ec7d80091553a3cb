import { z } from 'zod';
import { PROFESSIONS, SHIFT_STATUSES, type Currency } from '@/shared/enums';
import { MAX_DATES_PER_POSTING } from '@/shared/rules/posting';
import {
  createAmountSchema,
  createEnumListSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  pageQuerySchema,
  timeSchema,
  versionSchema,
} from './common';
import { addFieldError } from './field-errors';
import { workedTimesSchema } from './worked-times';

const MAX_HOURLY_RATE_DOLLARS = 1000;

export const hourlyRateSchema = createAmountSchema(MAX_HOURLY_RATE_DOLLARS);

const datesSchema = z.array(dateSchema).transform((dates, context) => {
  const uniqueDates = [...new Set(dates)].sort();
  if (uniqueDates.length === 0) {
    return addFieldError(context, { code: 'dates_required', message: 'dates must not be empty' });
  }
  if (uniqueDates.length > MAX_DATES_PER_POSTING) {
    return addFieldError(context, {
      code: 'too_many_dates',
      message: `dates has ${uniqueDates.length} entries; the maximum is ${MAX_DATES_PER_POSTING}`,
      params: { maximum: MAX_DATES_PER_POSTING },
    });
  }
  return uniqueDates;
});

// The limits on the start, length and break depend on the office's zone, so the server checks them.
const shiftTermsSchema = z.object({
  profession: z.enum(PROFESSIONS),
  startTime: timeSchema,
  endTime: timeSchema,
  breakMinutes: workedTimesSchema.shape.breakMinutes.default(0),
  hourlyRate: hourlyRateSchema,
  notes: createTextSchema(1000).default(''),
});

export const postingSchema = shiftTermsSchema.extend({
  postingId: idSchema,
  dates: datesSchema,
  offeredToId: idSchema.nullish(),
});

export const shiftEditSchema = shiftTermsSchema.extend({
  expectedVersion: versionSchema,
  date: dateSchema,
});

export const shiftListQuerySchema = pageQuerySchema.extend({
  status: createEnumListSchema(SHIFT_STATUSES).default([...SHIFT_STATUSES]),
});

export const rateGuidanceQuerySchema = z.object({ profession: z.enum(PROFESSIONS) });

export type ShiftTermsValues = z.input<typeof shiftTermsSchema>;
export type ShiftTermsInput = z.output<typeof shiftTermsSchema>;
export type PostingValues = z.input<typeof postingSchema>;
export type PostingInput = z.output<typeof postingSchema>;
export type ShiftEditValues = z.input<typeof shiftEditSchema>;
export type ShiftEditInput = z.output<typeof shiftEditSchema>;
export type ShiftListQuery = z.output<typeof shiftListQuerySchema>;

export interface RateGuidance {
  currency: Currency;
  /** The first and third quartile of nearby hourly rates. Null with too few offices. */
  range: { low: string; high: string } | null;
}
