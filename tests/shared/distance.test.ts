import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  METERS_PER_UNIT,
  calculateBoundingBox,
  calculateDistanceMeters,
  roundUpDistance,
} from '@/shared/rules/distance';

fc.configureGlobal({ seed: 1 });

const ORIGIN = { lat: 30, lng: -97 };

function createDegreeArbitrary(min, max) {
  return fc.integer({ min: min * 1e5, max: max * 1e5 }).map((value) => value / 1e5);
}

const anyCenter = fc.record({
  lat: createDegreeArbitrary(18, 72),
  lng: createDegreeArbitrary(-165, -52),
});

it.each([
  [30.3618, 25 * METERS_PER_UNIT.mi, true],
  [30.3619, 25 * METERS_PER_UNIT.mi, false],
  [30.00269, 300, true],
  [30.0027, 300, false],
])('latitude %f is within %i m of latitude 30: %s', (lat, radiusMeters, expected) => {
  expect(calculateDistanceMeters(ORIGIN, { ...ORIGIN, lat }) <= radiusMeters).toBe(expected);
});

it('measures the same distance in both directions', () => {
  fc.assert(
    fc.property(anyCenter, anyCenter, (from, to) => {
      expect(calculateDistanceMeters(from, to)).toBeCloseTo(calculateDistanceMeters(to, from));
    }),
  );
});

it('gives a bounding box that contains a point 1 mm inside the radius', () => {
  const anyOffset = createDegreeArbitrary(-2, 2);

  fc.assert(
    fc.property(anyCenter, anyOffset, anyOffset, (center, latOffset, lngOffset) => {
      const lat = center.lat + latOffset;
      const lng = center.lng + lngOffset;
      const box = calculateBoundingBox(
        center,
        calculateDistanceMeters(center, { lat, lng }) + 0.001,
      );
      return box.minLat <= lat && lat <= box.maxLat && box.minLng <= lng && lng <= box.maxLng;
    }),
    { numRuns: 1000 },
  );
});

it.each([
  [0, 5, 'km'],
  [5000, 5, 'km'],
  [5001, 10, 'km'],
  [8100, 10, 'mi'],
] as const)('rounds %i m up to %i %s', (meters, expectedDistance, unit) => {
  expect(roundUpDistance(meters, unit)).toBe(expectedDistance);
});
