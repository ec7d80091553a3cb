// The bundled tables, written by scripts/generate-geo-data.ts: one tab-separated row a line, with
// the key in the first column. They are searched as text, so they hold no objects in memory.
import { readFileSync } from 'node:fs';
import type { Coordinates } from '@/shared/rules/distance';
import type { City } from '@/shared/schemas/geo';

type TableName = 'postal-codes' | 'cities';

export interface PostalArea extends Coordinates {
  region: string;
  city: string;
}

const tableTexts: Partial<Record<TableName, string>> = {};

export function getGeoTableUrl(tableName: TableName): URL {
  // Two levels below the project root both as source (server/geo) and as a bundle (dist/server).
  return new URL(`../../assets/geo/${tableName}.tsv`, import.meta.url);
}

/** The other columns of each row with `key`. A header line precedes the first row. */
function findRows(tableName: TableName, key: string): string[][] {
  const text = (tableTexts[tableName] ??= readFileSync(getGeoTableUrl(tableName), 'utf8'));
  return text
    .split(`\n${key}\t`)
    .slice(1)
    .map((textAfterKey) => textAfterKey.slice(0, textAfterKey.indexOf('\n')).split('\t'));
}

/** The key is a ZIP code, or the first three characters of a Canadian code. */
export function findPostalArea(normalizedCode: string): PostalArea | undefined {
  const [row] = findRows('postal-codes', normalizedCode.replace(/ .*/, ''));
  if (!row) return undefined;
  const [region = '', city = '', lat, lng] = row;
  return { region, city, lat: Number(lat), lng: Number(lng) };
}

/** In alphabetical order. Names are unique within a region. */
export function listCities(region: string): City[] {
  return findRows('cities', region).map(([name = '', lat, lng]) => ({
    name,
    lat: Number(lat),
    lng: Number(lng),
  }));
}
