import { z } from 'zod';
import { PROFESSIONS } from '@/shared/enums';
import { MIN_BLOCK_MINUTES } from '@/shared/rules/availability';
import { getEndDate } from '@/shared/rules/calendar';
import { countMinutesBetween, type Interval } from '@/shared/rules/time';
import type { CandidateListing } from './candidates';
import { createTextSchema, dateSchema, idSchema, pageQuerySchema, timeSchema } from './common';
import { addFieldError } from './field-errors';

export const updateAvailabilitySchema = z
  .object({
    date: dateSchema,
    startTime: timeSchema,
    endTime: timeSchema,
    note: createTextSchema(200).nullish(),
  })
  .superRefine(({ date, startTime, endTime }, context) => {
    const endDate = getEndDate(date, startTime, endTime);
    if (
      countMinutesBetween(`${date}T${startTime}Z`, `${endDate}T${endTime}Z`) < MIN_BLOCK_MINUTES
    ) {
      addFieldError(
        context,
        {
          code: 'availability_too_short',
          message: `endTime (${endTime}) must be at least ${MIN_BLOCK_MINUTES} min after startTime (${startTime})`,
          params: { minimum: MIN_BLOCK_MINUTES },
        },
        'endTime',
      );
    }
  });

export const createAvailabilitySchema = updateAvailabilitySchema.safeExtend({
  id: idSchema,
  /** The default is the profile's `broadcastOn`. */
  broadcast: z.boolean().optional(),
  repeatsWeekly: z.boolean().default(false),
});

export const deleteAvailabilityQuerySchema = z.object({
  /** 'following' also deletes the later blocks of the weekly series. */
  scope: z.enum(['single', 'following']).default('single'),
});

export const broadcastSchema = z.object({ broadcastOn: z.boolean() });

export const availabilityCountsQuerySchema = z.object({
  profession: z.enum(PROFESSIONS),
  startDate: dateSchema,
});

export const availabilitySearchQuerySchema = availabilityCountsQuerySchema
  .extend({ endDate: dateSchema, ...pageQuerySchema.shape })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    message: 'endDate must not be before startDate',
  });

export type AvailabilityFormValues = z.input<typeof createAvailabilitySchema>;
export type CreateAvailabilityInput = z.output<typeof createAvailabilitySchema>;
export type UpdateAvailabilityInput = z.output<typeof updateAvailabilitySchema>;
export type DeletionScope = z.output<typeof deleteAvailabilityQuerySchema>['scope'];
export type AvailabilityCountsQuery = z.output<typeof availabilityCountsQuerySchema>;
export type AvailabilitySearchQuery = z.output<typeof availabilitySearchQuerySchema>;

/** A candidate's own block. Timestamps carry the offset of their home zone. */
export interface AvailabilityBlock extends Interval {
  id: string;
  candidateId: string;
  note: string | null;
  broadcast: boolean;
  repeatsWeekly: boolean;
}

/** `startsAt` and `endsAt` carry the candidate's home offset, to align with their blocks. */
interface CalendarBooking extends Interval {
  id: string;
  officeName: string;
  /** The same interval with the shift's offset, for display. */
  officeInterval: Interval;
}

/** From the start of the current week to the last date on which a block may start. */
export interface AvailabilityCalendar {
  blocks: AvailabilityBlock[];
  bookings: CalendarBooking[];
}

/**
 * A broadcast block as an office sees it, with the office's offset.
 * `startsAt` and `endsAt` are those of the longest of `freeIntervals`.
 */
export interface AvailableBlock extends Interval {
  id: string;
  candidateId: string;
  candidate: CandidateListing;
  note: string | null;
  /** The parts of the block that are not booked. */
  freeIntervals: Interval[];
}

/** The number of available candidates on each of 7 dates. */
export type AvailabilityCounts = Record<string, number>;
