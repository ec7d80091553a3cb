import { z } from 'zod';
import { parseTypedAmount } from '@/shared/rules/money';
import { addFieldError } from './field-errors';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

// PostgreSQL cannot store NUL or an unpaired surrogate.
const STORABLE_TEXT_PATTERN = /^[^\0\ud800-\udfff]*$/u;

/** Trimmed text of at most `maxLength` characters, possibly empty. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().normalize().max(maxLength).regex(STORABLE_TEXT_PATTERN);
}

export function createRequiredTextSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).min(1);
}

/** A typed amount greater than 0 and at most `maxDollars`. The output is in cents. */
export function createAmountSchema(maxDollars: number): z.ZodType<number, string> {
  return createRequiredTextSchema(30).transform((text, context) => {
    const cents = parseTypedAmount(text);
    if (cents === null) {
      return addFieldError(context, {
        code: 'invalid_amount',
        message: `amount ("${text}") must be a number with at most 2 decimals`,
      });
    }
    if (cents <= 0 || cents > maxDollars * 100) {
      return addFieldError(context, {
        code: 'amount_out_of_range',
        message: `amount ("${text}") must be greater than 0 and at most ${maxDollars}`,
        params: { maximum: maxDollars },
      });
    }
    return cents;
  });
}

/** One of `values`, or several separated by commas. */
export function createEnumListSchema<Value extends string>(
  values: readonly Value[],
): z.ZodType<Value[], string> {
  return z
    .string()
    .transform((text) => text.split(','))
    .pipe(z.array(z.string().pipe(z.enum(values))));
}

// Years 2000 to 2099: date arithmetic on them stays inside the ranges of Date and PostgreSQL.
const SUPPORTED_YEAR_PATTERN = /^20/;

export const idSchema = z.uuid().toLowerCase();
export const dateSchema = z.iso
  .date({ abort: true })
  .regex(SUPPORTED_YEAR_PATTERN, { abort: true });
export const timeSchema = z.iso.time({ precision: -1, abort: true });
export const instantSchema = z.iso
  .datetime({ offset: true, abort: true })
  .regex(SUPPORTED_YEAR_PATTERN, { abort: true })
  .transform((timestamp) => new Date(timestamp));
export const versionSchema = z.int32().min(0);
export const reasonSchema = createRequiredTextSchema(500);

export const reasonBodySchema = z.object({ reason: reasonSchema });
export type ReasonBody = z.output<typeof reasonBodySchema>;

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});

export const idParamsSchema = z.object({ id: idSchema });
export const pageQuerySchema = z.object({ cursor: z.string().max(200).optional() });
