import { z } from 'zod';
import { COUNTRIES } from '@/shared/enums';
import { REGIONS } from '@/shared/regions';
import type { Coordinates } from '@/shared/rules/distance';
import { POSTAL_CODE_EXAMPLES, normalizePostalCode } from '@/shared/rules/postal-code';
import { createRequiredTextSchema, createTextSchema } from './common';
import { addFieldError } from './field-errors';

export interface City extends Coordinates {
  name: string;
}

export interface GeocodedLocation extends Coordinates {
  city: string;
  region: string;
  timezone: string;
}

export const locationFieldsSchema = z.object({
  country: z.enum(COUNTRIES),
  region: createRequiredTextSchema(40).toUpperCase(),
  postalCode: createRequiredTextSchema(20),
  /** A name from GET /geo/cities. Required when `postalCode` is rural or unknown. */
  city: createTextSchema(100).optional(),
});

export type LocationFields = z.output<typeof locationFieldsSchema>;

function validateRegion(
  { country, region }: Pick<LocationFields, 'country' | 'region'>,
  context: z.RefinementCtx,
): void {
  if (REGIONS[country].some(({ code }) => code === region)) return;
  const message = `region (${region}) must be a two-letter region code of ${country}`;
  addFieldError(context, { code: 'invalid_value', message }, 'region');
}

/** A zod transform: checks `region` and `postalCode` against `country`, and normalizes the code. */
export function normalizeLocationFields<Fields extends LocationFields>(
  fields: Fields,
  context: z.RefinementCtx,
): Fields {
  const { country } = fields;
  validateRegion(fields, context);
  const postalCode = normalizePostalCode(country, fields.postalCode);
  if (postalCode === null) {
    const example = POSTAL_CODE_EXAMPLES[country];
    const message = `postalCode (${fields.postalCode}) must have the format of ${example}`;
    return addFieldError(
      context,
      { code: 'invalid_postal_code', message, params: { example } },
      'postalCode',
    );
  }
  return { ...fields, postalCode };
}

export const locationSchema = locationFieldsSchema.transform(normalizeLocationFields);

export const postalQuerySchema = z.object({
  country: z.enum(COUNTRIES),
  code: locationFieldsSchema.shape.postalCode,
});

export const cityQuerySchema = locationFieldsSchema
  .pick({ country: true, region: true })
  .extend({ query: createTextSchema(100).default('') })
  .superRefine(validateRegion);
