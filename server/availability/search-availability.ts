import type { OfficeRow } from '@/drizzle/schema/profiles';
import type { Context } from '@/server/core/context';
import type { Database } from '@/server/core/database';
import { createPage, decodeCursor } from '@/server/core/pagination';
import { resolveDateRange, type TimeRange } from '@/server/core/time-zone';
import { loadOwnShift } from '@/server/shifts/load-office-shift';
import { listDates } from '@/shared/rules/calendar';
import type {
  AvailabilityCounts,
  AvailabilityCountsQuery,
  AvailabilitySearchQuery,
  AvailableBlock,
} from '@/shared/schemas/availability';
import type { Page } from '@/shared/schemas/common';
import { loadAvailableBlocks } from './load-available-blocks';
import type { Coverage } from './search-conditions';
import {
  countCandidatesInPeriod,
  listAvailableBlockIds,
  type SearchCriteria,
  type SearchKey,
} from './search-queries';

/** Precedes the cursor of a page that ends on a favorite's block. */
const FAVORITE_CURSOR_PREFIX = 'favorite.';

function decodeSearchCursor(cursor: string): SearchKey {
  const [startsAt, id] = decodeCursor(cursor.replace(FAVORITE_CURSOR_PREFIX, ''));
  return { isFavorite: cursor.startsWith(FAVORITE_CURSOR_PREFIX), startsAt, id };
}

/** The part of the range that follows `now`. It is empty for a range in the past. */
function excludePast({ startsAt, endsAt }: TimeRange, now: Date): TimeRange {
  return { startsAt: startsAt < now ? now : startsAt, endsAt: endsAt < now ? now : endsAt };
}

async function loadResultPage(
  db: Database,
  criteria: SearchCriteria,
  coverage: Coverage,
  cursor: string | undefined,
): Promise<Page<AvailableBlock>> {
  const afterKey = cursor === undefined ? undefined : decodeSearchCursor(cursor);
  const { items: keys, nextCursor } = createPage(
    await listAvailableBlockIds(db, criteria, coverage, afterKey),
    ({ startsAt, id }) => [startsAt, id],
    (key) => key,
  );
  const blockIds = keys.map(({ id }) => id);
  const cursorPrefix = keys.at(-1)?.isFavorite ? FAVORITE_CURSOR_PREFIX : '';
  return {
    items: await loadAvailableBlocks(db, criteria, blockIds),
    nextCursor: nextCursor && cursorPrefix + nextCursor,
  };
}

/** Broadcast blocks near the office with unbooked time on the dates, in the office's zone. */
export function searchAvailability(
  { db, clock }: Context,
  office: OfficeRow,
  { profession, startDate, endDate, cursor }: AvailabilitySearchQuery,
): Promise<Page<AvailableBlock>> {
  const period = excludePast(resolveDateRange(startDate, endDate, office.timezone), clock.now());
  return loadResultPage(db, { office, profession, period }, 'partial', cursor);
}

/** Broadcast blocks near the office whose unbooked time contains the whole shift. */
export async function searchShiftAvailability(
  { db }: Context,
  office: OfficeRow,
  shiftId: string,
  cursor: string | undefined,
): Promise<Page<AvailableBlock>> {
  const shift = await loadOwnShift(db, office, shiftId);
  return loadResultPage(
    db,
    { office, profession: shift.profession, period: shift },
    'full',
    cursor,
  );
}

/** The number of candidates that searchAvailability finds on `startDate` and each of the next 6 dates. */
export async function countWeekAvailability(
  { db, clock }: Context,
  office: OfficeRow,
  { profession, startDate }: AvailabilityCountsQuery,
): Promise<AvailabilityCounts> {
  const entries = listDates(startDate, 7).map(async (date) => {
    const period = excludePast(resolveDateRange(date, date, office.timezone), clock.now());
    return [date, await countCandidatesInPeriod(db, { office, profession, period })] as const;
  });
  return Object.fromEntries(await Promise.all(entries));
}
