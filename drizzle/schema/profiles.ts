import { sql } from 'drizzle-orm';
import {
  boolean,
  customType,
  doublePrecision,
  integer,
  pgEnum,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { DISTANCE_UNITS, PARKING_OPTIONS, PAYMENT_METHODS, PAYMENT_TIMINGS } from '@/shared/enums';
import { EARTH_RADIUS_METERS, METERS_PER_UNIT } from '@/shared/rules/distance';
import { countryEnum, professionEnum } from './columns';
import { users } from './users';

export const distanceUnitEnum = pgEnum('distance_unit', DISTANCE_UNITS);
export const parkingEnum = pgEnum('parking', PARKING_OPTIONS);
export const paymentMethodEnum = pgEnum('payment_method', PAYMENT_METHODS);
export const paymentTimingEnum = pgEnum('payment_timing', PAYMENT_TIMINGS);

const box = customType<{ data: string }>({ dataType: () => 'box' });

const RADIUS_METERS = `(radius * CASE radius_unit WHEN 'km' THEN ${METERS_PER_UNIT.km} ELSE ${METERS_PER_UNIT.mi}::float8 END)`;
const RADIUS_ANGLE = `${RADIUS_METERS} / ${EARTH_RADIUS_METERS}`;
const LAT_DELTA = `degrees(${RADIUS_ANGLE})`;
const LNG_DELTA = `degrees(asin(sin(${RADIUS_ANGLE}) / cos(radians(lat))))`;

/** A candidate's travel radius in meters, for queries on candidate_profiles. */
export const candidateRadiusMeters = sql.raw(RADIUS_METERS);

// The GiST index on travelArea is declared in a migration: Drizzle has no syntax for INCLUDE.
export const candidateProfiles = pgTable('candidate_profiles', {
  /** Other tables store this value as `candidateId`. */
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  firstName: text().notNull(),
  lastName: text().notNull(),
  profession: professionEnum().notNull(),
  country: countryEnum().notNull(),
  region: text().notNull(),
  city: text().notNull(),
  postalCode: text().notNull(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  timezone: text().notNull(),
  radius: integer().notNull(),
  radiusUnit: distanceUnitEnum().notNull(),
  /** The bounding box of the travel radius, with x as longitude and y as latitude. */
  travelArea: box().generatedAlwaysAs(
    sql.raw(
      `box(point(lng - ${LNG_DELTA}, lat - ${LAT_DELTA}), point(lng + ${LNG_DELTA}, lat + ${LAT_DELTA}))`,
    ),
  ),
  alertsOn: boolean().notNull().default(true),
  broadcastOn: boolean().notNull().default(false),
  /** False while the user is suspended or awaiting deletion. */
  isActive: boolean().notNull().default(true),
  phone: text(),
  yearsOfExperience: integer(),
  software: text().array().notNull().default([]),
  introduction: text().notNull().default(''),
});

export const offices = pgTable('offices', {
  id: uuid().primaryKey().defaultRandom(),
  /** Null after the owner's deletion. The row remains for its workers' pay records. */
  ownerUserId: uuid()
    .unique('offices_owner_unique')
    .references(() => users.id, { onDelete: 'set null' }),
  name: text().notNull(),
  address: text().notNull(),
  city: text().notNull(),
  region: text().notNull(),
  country: countryEnum().notNull(),
  postalCode: text().notNull(),
  contactPhone: text().notNull(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  coordinatesConfirmed: boolean().notNull().default(false),
  timezone: text().notNull(),
  /** False while the owner is suspended, awaiting deletion or deleted. */
  isActive: boolean().notNull().default(true),
  software: text(),
  parking: parkingEnum(),
  dressCode: text(),
  minutesPerPatient: integer(),
  paymentMethod: paymentMethodEnum(),
  paymentTiming: paymentTimingEnum(),
});

export type CandidateRow = typeof candidateProfiles.$inferSelect;
export type OfficeRow = typeof offices.$inferSelect;
