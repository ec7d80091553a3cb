import { EARTH_RADIUS_METERS, type Coordinates } from '@/shared/rules/distance';

export function moveNorth({ lat, lng }: Coordinates, distanceMeters: number): Coordinates {
  return { lat: lat + (distanceMeters / EARTH_RADIUS_METERS) * (180 / Math.PI), lng };
}
