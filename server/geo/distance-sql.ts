import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import {
  EARTH_RADIUS_METERS,
  calculateBoundingBox,
  type BoundingBox,
  type Coordinates,
} from '@/shared/rules/distance';

/** Columns, placeholders or values. A table with `lat` and `lng` columns fits as it is. */
interface SqlCoordinates {
  lat: SQLWrapper | number;
  lng: SQLWrapper | number;
}

/** The SQL form of calculateDistanceMeters. */
export function buildDistanceSql(from: SqlCoordinates, to: SqlCoordinates): SQL<number> {
  return sql<number>`(${sql.raw(String(2 * EARTH_RADIUS_METERS))} * asin(sqrt(least(1,
    sin(radians(${to.lat} - ${from.lat}) / 2) ^ 2 +
    cos(radians(${from.lat})) * cos(radians(${to.lat})) * sin(radians(${to.lng} - ${from.lng}) / 2) ^ 2
  ))))`;
}

/** Lets an index discard distant rows without reading them. */
export function buildBoundingBoxCondition(
  columns: SqlCoordinates,
  box: Record<keyof BoundingBox, SQLWrapper | number>,
): SQL {
  return sql`${columns.lat} BETWEEN ${box.minLat} AND ${box.maxLat}
    AND ${columns.lng} BETWEEN ${box.minLng} AND ${box.maxLng}`;
}

/** True within `radiusMeters` of `center`: an indexable bounding box, then the exact distance. */
export function buildRadiusCondition(
  columns: SqlCoordinates,
  center: Coordinates,
  radiusMeters: number,
): SQL {
  const box = calculateBoundingBox(center, radiusMeters);
  return sql`(${buildBoundingBoxCondition(columns, box)}
    AND ${buildDistanceSql(center, columns)} <= ${radiusMeters})`;
}
