import { normalizeSearchText } from '@/shared/rules/search-text';
import type { City } from '@/shared/schemas/geo';
import { listCities } from './geo-tables';

const MAX_RESULT_COUNT = 20;

/** Equal for "St-Jérôme" and "saint jerome". */
export function normalizeCityName(name: string): string {
  return normalizeSearchText(name).replace(/\bst(e?) /g, 'saint$1 ');
}

export function findCity(region: string, name: string): City | undefined {
  const normalizedName = normalizeCityName(name);
  return listCities(region).find((city) => normalizeCityName(city.name) === normalizedName);
}

/** Cities whose name contains `query`, with the earliest matches first. */
export function searchCities(region: string, query: string): City[] {
  const normalizedQuery = normalizeCityName(query);
  return listCities(region)
    .map((city) => ({ city, matchIndex: normalizeCityName(city.name).indexOf(normalizedQuery) }))
    .filter(({ matchIndex }) => matchIndex >= 0)
    .sort((first, second) => first.matchIndex - second.matchIndex)
    .slice(0, MAX_RESULT_COUNT)
    .map(({ city }) => city);
}
