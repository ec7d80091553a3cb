import { and, countDistinct, eq, gte, inArray, sql, type SQL } from 'drizzle-orm';
import type { OfficeRow } from '@/drizzle/schema/profiles';
import { shifts } from '@/drizzle/schema/shifts';
import type { Context } from '@/server/core/context';
import { buildRadiusCondition } from '@/server/geo/distance-sql';
import type { Profession } from '@/shared/enums';
import { CURRENCY_BY_COUNTRY } from '@/shared/rules/country';
import { convertToDecimal } from '@/shared/rules/money';
import { DAY_MS, addMilliseconds } from '@/shared/rules/time';
import type { RateGuidance } from '@/shared/schemas/postings';

const RADIUS_METERS = 50_000;
const PERIOD_MS = 90 * DAY_MS;
/** With fewer offices, the range would reveal what one of them pays. */
const MIN_OFFICE_COUNT = 5;

function buildRatePercentileSql(fraction: number): SQL<number> {
  return sql<number>`percentile_disc(${fraction}::float8) WITHIN GROUP (ORDER BY ${shifts.hourlyRateCents})`;
}

/** The middle half of the rates of recent and upcoming filled shifts near the office. */
export async function loadRateGuidance(
  { db, clock }: Context,
  office: OfficeRow,
  profession: Profession,
): Promise<RateGuidance> {
  const currency = CURRENCY_BY_COUNTRY[office.country];
  const [quartiles] = await db
    .select({ low: buildRatePercentileSql(0.25), high: buildRatePercentileSql(0.75) })
    .from(shifts)
    .where(
      and(
        inArray(shifts.status, ['filled', 'in_progress', 'completed']),
        eq(shifts.profession, profession),
        eq(shifts.currency, currency),
        gte(shifts.startsAt, addMilliseconds(clock.now(), -PERIOD_MS)),
        buildRadiusCondition(shifts, office, RADIUS_METERS),
      ),
    )
    .having(gte(countDistinct(shifts.officeId), MIN_OFFICE_COUNT));

  if (!quartiles) return { currency, range: null };
  return {
    currency,
    range: { low: convertToDecimal(quartiles.low), high: convertToDecimal(quartiles.high) },
  };
}
