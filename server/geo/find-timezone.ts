import { find, setCache } from 'geo-tz/all';
import type { Coordinates } from '@/shared/rules/distance';

// The default cache keeps every decoded boundary tile for the life of the process.
// Lookups are rare, so each one reads its tile from disk instead.
setCache({ store: { get: () => undefined, set: () => {} } });

/** Undefined at sea, where geo-tz returns a fixed "Etc/GMT" offset. */
export function findTimezone({ lat, lng }: Coordinates): string | undefined {
  return find(lat, lng).find((timezone) => !timezone.startsWith('Etc/'));
}
