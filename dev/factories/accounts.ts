// Inserts accounts directly, for the seed and for tests.
import { randomUUID } from 'node:crypto';
import {
  candidateProfiles,
  offices,
  type CandidateRow,
  type OfficeRow,
} from '@/drizzle/schema/profiles';
import { users, type UserRow } from '@/drizzle/schema/users';
import type { Context } from '@/server/core/context';
import { getSingleRow } from '@/server/core/database';
import type { Role } from '@/shared/enums';

export type UserValues = Partial<Pick<UserRow, 'email' | 'language'>>;
export type CandidateValues = UserValues & Partial<typeof candidateProfiles.$inferInsert>;
export type OfficeValues = UserValues & Partial<typeof offices.$inferInsert>;

export type CandidateAccount = CandidateRow & { user: UserRow };
export type OfficeAccount = OfficeRow & { user: UserRow };

export const TORONTO = {
  country: 'CA',
  region: 'ON',
  city: 'Toronto',
  postalCode: 'M5V 2T6',
  lat: 43.6426,
  lng: -79.3871,
  timezone: 'America/Toronto',
} as const;

export const AUSTIN = {
  country: 'US',
  region: 'TX',
  city: 'Austin',
  postalCode: '78701',
  lat: 30.2713,
  lng: -97.7426,
  timezone: 'America/Chicago',
} as const;

export function insertUser(
  { db, clock }: Context,
  role: Role,
  { email, language }: UserValues = {},
): Promise<UserRow> {
  return db
    .insert(users)
    .values({
      role,
      language,
      email: email ?? `${randomUUID()}@example.com`,
      createdAt: clock.now(),
    })
    .returning()
    .then(getSingleRow);
}

export async function insertCandidate(
  context: Context,
  { email, language, ...values }: CandidateValues = {},
): Promise<CandidateAccount> {
  const user = await insertUser(context, 'candidate', { email, language });
  const candidate = await context.db
    .insert(candidateProfiles)
    .values({
      userId: user.id,
      firstName: 'Maya',
      lastName: 'Tremblay',
      profession: 'hygienist',
      radius: 25,
      radiusUnit: values.country === 'US' ? 'mi' : 'km',
      ...TORONTO,
      ...values,
    })
    .returning()
    .then(getSingleRow);
  return { ...candidate, user };
}

export async function insertOffice(
  context: Context,
  { email, language, ...values }: OfficeValues = {},
): Promise<OfficeAccount> {
  const user = await insertUser(context, 'office', { email, language });
  const office = await context.db
    .insert(offices)
    .values({
      ownerUserId: user.id,
      name: 'Harbourfront Dental',
      address: '218 Queens Quay W',
      contactPhone: '+14165550142',
      coordinatesConfirmed: true,
      ...TORONTO,
      ...values,
    })
    .returning()
    .then(getSingleRow);
  return { ...office, user };
}
