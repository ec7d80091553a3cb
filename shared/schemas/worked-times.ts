import { z } from 'zod';
import { timeSchema } from './common';

const MAX_BREAK_MINUTES = 14 * 60;

/** The local times of a correction or a resolution. A text field sends the break as a string. */
export const workedTimesSchema = z.object({
  startTime: timeSchema,
  endTime: timeSchema,
  breakMinutes: z
    .union([z.number(), z.string().trim().min(1).regex(/^\d+$/)])
    .transform(Number)
    .pipe(z.number().int().min(0).max(MAX_BREAK_MINUTES)),
});

export type WorkedTimesInput = z.output<typeof workedTimesSchema>;
