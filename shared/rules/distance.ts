import type { DistanceUnit } from '@/shared/enums';

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface BoundingBox {
  minLat: number;
  maxLat: number;
  minLng: number;
  maxLng: number;
}

export const EARTH_RADIUS_METERS = 6_371_008.8;
export const METERS_PER_UNIT: Record<DistanceUnit, number> = { km: 1000, mi: 1609.344 };

const RADIANS_PER_DEGREE = Math.PI / 180;
const APPROXIMATE_DISTANCE_STEP = 5;

/** Great-circle distance by the haversine formula. */
export function calculateDistanceMeters(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** The smallest latitude and longitude range that contains the circle around `center`. */
export function calculateBoundingBox(center: Coordinates, radiusMeters: number): BoundingBox {
  const angle = radiusMeters / EARTH_RADIUS_METERS;
  const latDelta = angle / RADIANS_PER_DEGREE;
  const lngDelta =
    Math.asin(Math.sin(angle) / Math.cos(center.lat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
  return {
    minLat: center.lat - latDelta,
    maxLat: center.lat + latDelta,
    minLng: center.lng - lngDelta,
    maxLng: center.lng + lngDelta,
  };
}

/** Rounds up to a multiple of 5 `unit`, so that an office cannot locate a candidate's home. */
export function roundUpDistance(distanceMeters: number, unit: DistanceUnit): number {
  const stepCount = Math.ceil(distanceMeters / METERS_PER_UNIT[unit] / APPROXIMATE_DISTANCE_STEP);
  return Math.max(1, stepCount) * APPROXIMATE_DISTANCE_STEP;
}
