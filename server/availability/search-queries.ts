// The search's statements are prepared, because planning one takes longer than executing it.
import { and, countDistinct, not, sql, type SQL } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import { availabilityBlocks as blocks } from '@/drizzle/schema/availability';
import { favorites } from '@/drizzle/schema/favorites';
import type { OfficeRow } from '@/drizzle/schema/profiles';
import { definePreparedQuery, getSingleRow, type Database } from '@/server/core/database';
import { NIL_UUID, PAGE_QUERY_LIMIT } from '@/server/core/pagination';
import type { TimeRange } from '@/server/core/time-zone';
import { buildBoundingBoxCondition } from '@/server/geo/distance-sql';
import type { Profession } from '@/shared/enums';
import { SEARCH_RADIUS_METERS } from '@/shared/rules/availability';
import { calculateBoundingBox } from '@/shared/rules/distance';
import { buildAvailableCondition, type Coverage } from './search-conditions';

export interface SearchCriteria {
  office: OfficeRow;
  profession: Profession;
  period: TimeRange;
}

/** A result's position: favorites first, then by `startsAt` and `id`. */
export interface SearchKey {
  isFavorite: boolean;
  startsAt: Date;
  id: string;
}

type PlaceholderValues = Record<string, unknown>;

interface BlockIdsQuery {
  execute(values: PlaceholderValues): Promise<SearchKey[]>;
}

const KEY_BEFORE_FIRST_RESULT: SearchKey = {
  isFavorite: true,
  startsAt: new Date(0),
  id: NIL_UUID,
};

const { placeholder } = sql;
const search = {
  officeId: placeholder('officeId'),
  lat: placeholder('lat'),
  lng: placeholder('lng'),
  profession: placeholder('profession'),
  startsAt: placeholder('startsAt'),
  endsAt: placeholder('endsAt'),
};
const isInBoundingBox = buildBoundingBoxCondition(blocks, {
  minLat: placeholder('minLat'),
  maxLat: placeholder('maxLat'),
  minLng: placeholder('minLng'),
  maxLng: placeholder('maxLng'),
});
const belongsToFavorite = sql`(${blocks.candidateId} = ANY(ARRAY(
  SELECT ${favorites.candidateId} FROM ${favorites} WHERE ${favorites.officeId} = ${search.officeId})))`;

function buildAfterKeyCondition(isFavorite: boolean): SQL {
  return sql`(NOT ${isFavorite}, ${blocks.startsAt}, ${blocks.id}) >
    (NOT ${placeholder('afterIsFavorite')}, ${placeholder('afterStartsAt')}, ${placeholder('afterId')})`;
}

function prepareBlockIdsQuery(db: Database, coverage: Coverage): BlockIdsQuery {
  const isAvailable = buildAvailableCondition(search, coverage);
  const { startsAt, id } = blocks;
  // Read through the candidate index.
  const favoriteBlocks = db
    .select({ isFavorite: sql<boolean>`true`.as('is_favorite'), startsAt, id })
    .from(blocks)
    .where(and(belongsToFavorite, isAvailable, buildAfterKeyCondition(true)));
  // Read in the order of the search index, so that the scan stops after one page.
  const otherBlocks = db
    .select({ isFavorite: sql<boolean>`false`.as('is_favorite'), startsAt, id })
    .from(blocks)
    .where(and(not(belongsToFavorite), isInBoundingBox, isAvailable, buildAfterKeyCondition(false)))
    .orderBy(startsAt, id)
    .limit(PAGE_QUERY_LIMIT);

  return unionAll(favoriteBlocks, otherBlocks)
    .orderBy(sql`is_favorite DESC, starts_at, id`)
    .limit(PAGE_QUERY_LIMIT)
    .prepare(`list_available_block_ids_${coverage}`);
}

const getBlockIdsQueries = definePreparedQuery((db) => ({
  partial: prepareBlockIdsQuery(db, 'partial'),
  full: prepareBlockIdsQuery(db, 'full'),
}));

const getCandidateCountQuery = definePreparedQuery((db) =>
  db
    .select({ candidateCount: countDistinct(blocks.candidateId) })
    .from(blocks)
    .where(and(isInBoundingBox, buildAvailableCondition(search, 'partial')))
    .prepare('count_candidates_in_period'),
);

function getPlaceholderValues({ office, profession, period }: SearchCriteria): PlaceholderValues {
  return {
    officeId: office.id,
    lat: office.lat,
    lng: office.lng,
    profession,
    startsAt: period.startsAt,
    endsAt: period.endsAt,
    ...calculateBoundingBox(office, SEARCH_RADIUS_METERS),
  };
}

/** The ids and sort keys of up to PAGE_QUERY_LIMIT matching blocks that follow `afterKey`. */
export function listAvailableBlockIds(
  db: Database,
  criteria: SearchCriteria,
  coverage: Coverage,
  afterKey = KEY_BEFORE_FIRST_RESULT,
): Promise<SearchKey[]> {
  return getBlockIdsQueries(db)[coverage].execute({
    ...getPlaceholderValues(criteria),
    afterIsFavorite: afterKey.isFavorite,
    afterStartsAt: afterKey.startsAt,
    afterId: afterKey.id,
  });
}

export async function countCandidatesInPeriod(
  db: Database,
  criteria: SearchCriteria,
): Promise<number> {
  const rows = await getCandidateCountQuery(db).execute(getPlaceholderValues(criteria));
  return getSingleRow(rows).candidateCount;
}
