import { z } from 'zod';
import { CLOCK_EVENT_TYPES } from '@/shared/enums';
import {
  coordinatesSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  reasonSchema,
} from './common';
import { addFieldError } from './field-errors';
import { workedTimesSchema } from './worked-times';

export const clockEventSchema = z
  .object({
    eventId: idSchema,
    shiftId: idSchema,
    type: z.enum(CLOCK_EVENT_TYPES),
    occurredAt: instantSchema,
    sentAt: instantSchema,
    lat: coordinatesSchema.shape.lat.nullish(),
    lng: coordinatesSchema.shape.lng.nullish(),
    reason: createTextSchema(500).nullish(),
  })
  .superRefine(({ occurredAt, sentAt }, context) => {
    if (occurredAt > sentAt) {
      const message = `occurredAt (${occurredAt.toISOString()}) must not be after sentAt (${sentAt.toISOString()})`;
      addFieldError(context, { code: 'invalid_value', message }, 'occurredAt');
    }
  });

export const correctionSchema = workedTimesSchema.extend({ reason: reasonSchema });

export type ClockEventBody = z.input<typeof clockEventSchema>;
export type ClockEventInput = z.output<typeof clockEventSchema>;
export type CorrectionValues = z.input<typeof correctionSchema>;
export type CorrectionInput = z.output<typeof correctionSchema>;
