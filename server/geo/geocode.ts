import { HttpError, ValidationError } from '@/server/core/errors';
import type { Country } from '@/shared/enums';
import {
  findCanadianRegion,
  isRuralPostalCode,
  normalizePostalCode,
} from '@/shared/rules/postal-code';
import type { GeocodedLocation, LocationFields } from '@/shared/schemas/geo';
import { findTimezone } from './find-timezone';
import { findPostalArea, type PostalArea } from './geo-tables';
import { findCity } from './search-cities';

function addTimezone(area: PostalArea): GeocodedLocation {
  const timezone = findTimezone(area);
  if (!timezone) throw new Error(`a bundled location in region ${area.region} has no time zone`);
  return { ...area, timezone };
}

export function geocodePostalCode(country: Country, code: string): GeocodedLocation {
  const normalizedCode = normalizePostalCode(country, code);
  const area = normalizedCode && findPostalArea(normalizedCode);
  if (!area) {
    throw new HttpError(404, 'postal_code_not_found', `code (${code}) not found in ${country}`);
  }
  return addTimezone(area);
}

/** The centroid of `postalCode`, or the coordinates of `city` for a rural or unknown code. */
export function geocodeLocation({ region, postalCode, city }: LocationFields): GeocodedLocation {
  const area = findPostalArea(postalCode);
  const postalRegion = area?.region ?? findCanadianRegion(postalCode);
  if (postalRegion && postalRegion !== region) {
    throw new ValidationError({
      postalCode: {
        code: 'postal_code_outside_region',
        message: `postalCode (${postalCode}) is in ${postalRegion}, not in region (${region})`,
        params: { postalCode, postalRegion, region },
      },
    });
  }
  if (area && !isRuralPostalCode(postalCode)) return addTimezone(area);

  const listedCity = city && findCity(region, city);
  if (!listedCity) {
    throw new ValidationError({
      city: {
        code: 'city_required',
        message: `postalCode (${postalCode}) is rural or unknown, so city must be a name from GET /geo/cities`,
      },
    });
  }
  return addTimezone({ region, city: listedCity.name, lat: listedCity.lat, lng: listedCity.lng });
}
