import { offices, type OfficeRow } from '@/drizzle/schema/profiles';
import type { Account } from '@/server/accounts/account';
import type { Context } from '@/server/core/context';
import { getSingleRow } from '@/server/core/database';
import { ValidationError } from '@/server/core/errors';
import { findTimezone } from '@/server/geo/find-timezone';
import { geocodeLocation } from '@/server/geo/geocode';
import { findCity } from '@/server/geo/search-cities';
import { calculateDistanceMeters, type Coordinates } from '@/shared/rules/distance';
import type { OfficeInput } from '@/shared/schemas/profiles';
import { lockOffice } from './lock-profile';
import { isSameAddress, relocateOffice } from './relocate-office';

type OfficePosition = Pick<OfficeRow, 'lat' | 'lng' | 'timezone' | 'coordinatesConfirmed'>;

/** A large rural postal area extends tens of kilometers from its centroid. */
const MAX_COORDINATES_OFFSET_METERS = 100_000;

/** The city is a second reference point, so that a wrong centroid cannot refuse correct coordinates. */
function confirmPosition(input: OfficeInput, coordinates: Coordinates): OfficePosition {
  const referencePoints = [geocodeLocation(input), findCity(input.region, input.city)];
  const isNearAddress = referencePoints.some(
    (point) =>
      point && calculateDistanceMeters(point, coordinates) <= MAX_COORDINATES_OFFSET_METERS,
  );
  const timezone = isNearAddress && findTimezone(coordinates);
  if (!timezone) {
    throw new ValidationError({
      coordinates: {
        code: 'coordinates_too_far',
        message: `coordinates must be on land within ${MAX_COORDINATES_OFFSET_METERS} m of postalCode or city`,
      },
    });
  }
  return { ...coordinates, timezone, coordinatesConfirmed: true };
}

function resolvePosition(input: OfficeInput, previous: OfficeRow | null): OfficePosition {
  if (input.coordinates) return confirmPosition(input, input.coordinates);
  if (previous && isSameAddress(previous, input)) return previous;
  return { ...geocodeLocation(input), coordinatesConfirmed: false };
}

/** Creates or updates the office. Drizzle leaves a column unchanged when its value is undefined. */
export function saveOffice(
  { db }: Context,
  account: Account,
  input: OfficeInput,
): Promise<OfficeRow> {
  return db.transaction(async (tx) => {
    const previous = account.office && (await lockOffice(tx, account.office.id));
    const { lat, lng, timezone, coordinatesConfirmed } = resolvePosition(input, previous);

    const { coordinates, ...fields } = input;
    const values = { ...fields, lat, lng, timezone, coordinatesConfirmed };
    const office = await tx
      .insert(offices)
      .values({
        ...values,
        ownerUserId: account.user.id,
        isActive: account.user.deletionRequestedAt === null,
      })
      .onConflictDoUpdate({ target: offices.ownerUserId, set: values })
      .returning()
      .then(getSingleRow);

    if (previous) await relocateOffice(tx, { previous, office });
    return office;
  });
}
