import { and, eq } from 'drizzle-orm';
import { availabilityBlocks } from '@/drizzle/schema/availability';
import { candidateProfiles, type CandidateRow } from '@/drizzle/schema/profiles';
import { shifts } from '@/drizzle/schema/shifts';
import type { Account } from '@/server/accounts/account';
import type { Context } from '@/server/core/context';
import { getSingleRow, type Transaction } from '@/server/core/database';
import { ConflictError } from '@/server/core/errors';
import { geocodeLocation } from '@/server/geo/geocode';
import { endOffers } from '@/server/offers/end-offers';
import { isHeldShift } from '@/server/shifts/shift-conditions';
import { DISTANCE_UNIT_BY_COUNTRY } from '@/shared/rules/country';
import type { GeocodedLocation } from '@/shared/schemas/geo';
import type { CandidateProfileInput } from '@/shared/schemas/profiles';
import { lockCandidate } from './lock-profile';
import { reinterpretTimeRange } from './reinterpret-time-range';

/** An unchanged location keeps its coordinates, so a caller need not repeat `city`. */
function resolveHomeLocation(
  input: CandidateProfileInput,
  previous: CandidateRow | null,
): GeocodedLocation {
  const isUnchanged =
    previous?.postalCode === input.postalCode &&
    previous.region === input.region &&
    (!input.city || input.city === previous.city);
  return isUnchanged ? previous : geocodeLocation(input);
}

async function assertNoUpcomingBookings(tx: Transaction, candidate: CandidateRow): Promise<void> {
  const bookingCount = await tx.$count(
    shifts,
    and(eq(shifts.candidateId, candidate.userId), isHeldShift),
  );
  if (bookingCount > 0) {
    throw new ConflictError(
      'profession_has_bookings',
      `profession (${candidate.profession}) cannot change while bookings (${bookingCount}) depend on it`,
    );
  }
}

/** Blocks hold copies of the profession and coordinates, and keep their local times in a new zone. */
async function updateAvailabilityBlocks(
  tx: Transaction,
  previous: CandidateRow,
  candidate: CandidateRow,
): Promise<void> {
  const { userId, profession, lat, lng, timezone } = candidate;
  const ownerCondition = eq(availabilityBlocks.candidateId, userId);
  const blocks = await tx
    .update(availabilityBlocks)
    .set({ profession, lat, lng })
    .where(ownerCondition)
    .returning();
  if (timezone === previous.timezone || blocks.length === 0) return;

  // The exclusion constraint is checked per row, so an UPDATE would fail on adjacent blocks.
  await tx.delete(availabilityBlocks).where(ownerCondition);
  await tx.insert(availabilityBlocks).values(
    blocks.map((block) => ({
      ...block,
      ...reinterpretTimeRange(block, previous.timezone, timezone),
    })),
  );
}

/** Creates or updates the profile. Drizzle leaves a column unchanged when its value is undefined. */
export function saveCandidateProfile(
  { db }: Context,
  account: Account,
  input: CandidateProfileInput,
): Promise<CandidateRow> {
  const userId = account.user.id;
  return db.transaction(async (tx) => {
    const previous = account.candidate && (await lockCandidate(tx, userId));
    const { city, lat, lng, timezone } = resolveHomeLocation(input, previous);
    const hasMoved = previous !== null && (previous.lat !== lat || previous.lng !== lng);
    const hasNewProfession = previous !== null && previous.profession !== input.profession;

    if (hasNewProfession) {
      await assertNoUpcomingBookings(tx, previous);
      await endOffers(tx, [eq(shifts.offeredToId, userId)]);
    }

    const radiusUnit = DISTANCE_UNIT_BY_COUNTRY[input.country];
    const values = { ...input, city, lat, lng, timezone, radiusUnit };
    const candidate = await tx
      .insert(candidateProfiles)
      .values({ ...values, userId, isActive: account.user.deletionRequestedAt === null })
      .onConflictDoUpdate({ target: candidateProfiles.userId, set: values })
      .returning()
      .then(getSingleRow);

    if (hasMoved || hasNewProfession) await updateAvailabilityBlocks(tx, previous, candidate);
    return candidate;
  });
}
