import { parsePhoneNumberFromString } from 'libphonenumber-js';
import type { z } from 'zod';
import { createRequiredTextSchema, createTextSchema } from './common';
import { addFieldError } from './field-errors';

const MAX_LENGTH = 40;
const NORTH_AMERICAN_PATTERN = /^\+1[2-9]\d{9}$/;

function convertToE164(text: string, context: z.RefinementCtx): string {
  // Canada and the US share one numbering plan, so either works as the default country.
  const phone = parsePhoneNumberFromString(text.replace(/poste/i, 'ext'), {
    defaultCountry: 'US',
    extract: false,
  });
  if (!phone || !NORTH_AMERICAN_PATTERN.test(phone.number)) {
    return addFieldError(context, {
      code: 'invalid_phone',
      message: 'the phone number must be a 10-digit North American number',
    });
  }
  if (phone.ext) {
    return addFieldError(context, {
      code: 'phone_has_extension',
      message: `the phone number must have no extension (${phone.ext})`,
    });
  }
  return phone.number;
}

export const phoneSchema = createRequiredTextSchema(MAX_LENGTH).transform(convertToE164);

/** Empty text gives null. */
export const nullablePhoneSchema = createTextSchema(MAX_LENGTH)
  .nullable()
  .transform((text, context) => (text ? convertToE164(text, context) : null));
