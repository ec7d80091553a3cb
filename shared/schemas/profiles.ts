import { z } from 'zod';
import {
  PARKING_OPTIONS,
  PAYMENT_METHODS,
  PAYMENT_TIMINGS,
  PROFESSIONS,
  type Country,
  type Currency,
  type DistanceUnit,
  type Parking,
  type PaymentMethod,
  type PaymentTiming,
  type Profession,
} from '@/shared/enums';
import { coordinatesSchema, createRequiredTextSchema, createTextSchema } from './common';
import { addFieldError } from './field-errors';
import { locationFieldsSchema, normalizeLocationFields } from './geo';
import { nullablePhoneSchema, phoneSchema } from './phone';

/** In the distance unit of the candidate's country. */
export const RADIUS_RANGE = { min: 5, max: 150 };
const MAX_SOFTWARE_NAME_LENGTH = 40;

/** A number, or its digits as typed. Empty text gives null. */
function createNullableIntegerSchema(
  minimum: number,
  maximum: number,
): z.ZodType<number | null, number | string | null> {
  return z.union([z.number(), z.string().trim(), z.null()]).transform((value, context) => {
    if (value === null || value === '') return null;
    const integer = Number(value);
    if (Number.isInteger(integer) && integer >= minimum && integer <= maximum) return integer;
    return addFieldError(context, {
      code: 'integer_out_of_range',
      message: `the value (${integer}) must be an integer from ${minimum} to ${maximum}`,
      params: { minimum, maximum },
    });
  });
}

/** Empty text gives null. */
function createNullableTextSchema(maxLength: number): z.ZodType<string | null, string | null> {
  return createTextSchema(maxLength)
    .nullable()
    .transform((text) => text || null);
}

// Each form validates one part of a profile, and the server validates the whole.
// An omitted optional field keeps its stored value. Null or empty text clears it.

export const candidateIdentitySchema = z.object({
  firstName: createRequiredTextSchema(60),
  lastName: createRequiredTextSchema(60),
  profession: z.enum(PROFESSIONS),
  phone: nullablePhoneSchema.optional(),
});

export const travelRadiusSchema = z.object({
  radius: z.int().min(RADIUS_RANGE.min).max(RADIUS_RANGE.max),
});

export const candidateExperienceSchema = z.object({
  yearsOfExperience: createNullableIntegerSchema(0, 70).optional(),
  software: z
    .array(createRequiredTextSchema(MAX_SOFTWARE_NAME_LENGTH))
    .max(15)
    .overwrite((names) => [...new Set(names)])
    .optional(),
  introduction: createTextSchema(300).optional(),
});

export const candidateProfileSchema = z
  .object({
    ...candidateIdentitySchema.shape,
    ...locationFieldsSchema.shape,
    ...travelRadiusSchema.shape,
    ...candidateExperienceSchema.shape,
    alertsOn: z.boolean().optional(),
  })
  .transform(normalizeLocationFields);

export const officeContactSchema = z.object({
  name: createRequiredTextSchema(120),
  contactPhone: phoneSchema,
});

const addressFieldsSchema = locationFieldsSchema.extend({
  address: createRequiredTextSchema(200),
  city: createRequiredTextSchema(100),
});

export const officeAddressSchema = addressFieldsSchema.transform(normalizeLocationFields);

export const practiceDetailsSchema = z.object({
  software: createNullableTextSchema(MAX_SOFTWARE_NAME_LENGTH).optional(),
  parking: z.enum(PARKING_OPTIONS).nullish(),
  dressCode: createNullableTextSchema(60).optional(),
  minutesPerPatient: createNullableIntegerSchema(5, 240).optional(),
  paymentMethod: z.enum(PAYMENT_METHODS).nullish(),
  paymentTiming: z.enum(PAYMENT_TIMINGS).nullish(),
});

export const officeSchema = z
  .object({
    ...officeContactSchema.shape,
    ...addressFieldsSchema.shape,
    ...practiceDetailsSchema.shape,
    /** The coordinates that the office confirms. */
    coordinates: coordinatesSchema.optional(),
  })
  .transform(normalizeLocationFields);

// "Values" are what a form holds, and "Input" is what an operation receives.
export type CandidateIdentityValues = z.input<typeof candidateIdentitySchema>;
export type TravelRadiusValues = z.input<typeof travelRadiusSchema>;
export type CandidateExperienceValues = z.input<typeof candidateExperienceSchema>;
export type CandidateProfileValues = z.input<typeof candidateProfileSchema>;
export type CandidateProfileInput = z.output<typeof candidateProfileSchema>;
export type OfficeContactValues = z.input<typeof officeContactSchema>;
export type OfficeAddressValues = z.input<typeof officeAddressSchema>;
export type OfficeValues = z.input<typeof officeSchema>;
export type OfficeInput = z.output<typeof officeSchema>;

/** A candidate's own profile. No other user receives it. */
export interface CandidateProfile {
  userId: string;
  firstName: string;
  lastName: string;
  profession: Profession;
  country: Country;
  region: string;
  city: string;
  postalCode: string;
  lat: number;
  lng: number;
  timezone: string;
  radius: number;
  radiusUnit: DistanceUnit;
  alertsOn: boolean;
  broadcastOn: boolean;
  phone: string | null;
  yearsOfExperience: number | null;
  software: string[];
  introduction: string;
}

/** A candidate as an office sees them. `name` is "Maya T." while the office is only browsing. */
export interface CandidateSummary {
  id: string;
  name: string;
  profession: Profession;
  /** Distance from the office, rounded up to a multiple of 5 `distanceUnit`. */
  approximateDistance: number;
  distanceUnit: DistanceUnit;
  yearsOfExperience: number | null;
  software: string[];
  introduction: string;
}

export interface Office {
  id: string;
  name: string;
  address: string;
  city: string;
  region: string;
  country: Country;
  postalCode: string;
  contactPhone: string;
  lat: number;
  lng: number;
  coordinatesConfirmed: boolean;
  timezone: string;
  currency: Currency;
  software: string | null;
  parking: Parking | null;
  dressCode: string | null;
  minutesPerPatient: number | null;
  paymentMethod: PaymentMethod | null;
  paymentTiming: PaymentTiming | null;
  /** A deleted office has an empty address and phone, and coordinates of 0. */
  isDeleted: boolean;
}
