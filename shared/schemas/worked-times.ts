import { z } from 'zod';
import { MAX_SHIFT_MINUTES } from '@/shared/rules/posting';
import { timeSchema } from './common';

/** The local times of a correction or a resolution. A text field sends the break as a string. */
export const workedTimesSchema = z.object({
  startTime: timeSchema,
  endTime: timeSchema,
  breakMinutes: z
    .union([z.number(), z.string().trim().min(1).regex(/^\d+$/)])
    .transform(Number)
    .pipe(z.number().int().min(0).max(MAX_SHIFT_MINUTES)),
});

export type WorkedTimesInput = z.output<typeof workedTimesSchema>;
