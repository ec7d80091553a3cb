import * as Location from 'expo-location';
import type { Coordinates } from '@/shared/rules/distance';

export type LocationResult =
  | { status: 'found'; coordinates: Coordinates }
  | { status: 'denied' }
  /** Location is switched off, or no precise position arrived before the timeout. */
  | { status: 'unavailable' };

export interface LocationService {
  /** Asks for permission if needed. Never rejects, and never returns an old position. */
  getCurrentLocation(): Promise<LocationResult>;
}

const POSITION_TIMEOUT_MS = 10_000;
const MAX_POSITION_AGE_MS = 30_000;
/** With only the approximate-location permission, both platforms report kilometers of error. */
const MAX_POSITION_ERROR_METERS = 1000;
const UNAVAILABLE: LocationResult = { status: 'unavailable' };

async function readPosition(): Promise<LocationResult> {
  const { coords, timestamp } = await Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.High,
  });
  // Both platforms can answer from their cache.
  if (Date.now() - timestamp > MAX_POSITION_AGE_MS) return UNAVAILABLE;
  if ((coords.accuracy ?? 0) > MAX_POSITION_ERROR_METERS) return UNAVAILABLE;
  return { status: 'found', coordinates: { lat: coords.latitude, lng: coords.longitude } };
}

async function requestLocation(): Promise<LocationResult> {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (!granted) return { status: 'denied' };

  let timer: ReturnType<typeof setTimeout>;
  const timeout = new Promise<LocationResult>((resolve) => {
    timer = setTimeout(() => resolve(UNAVAILABLE), POSITION_TIMEOUT_MS);
  });
  return Promise.race([readPosition(), timeout]).finally(() => clearTimeout(timer));
}

export const deviceLocation: LocationService = {
  getCurrentLocation: () => requestLocation().catch(() => UNAVAILABLE),
};
