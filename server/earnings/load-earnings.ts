import { and, count, eq, gte, isNotNull, lt, sql, sum } from 'drizzle-orm';
import type { CandidateRow } from '@/drizzle/schema/profiles';
import { shifts } from '@/drizzle/schema/shifts';
import { timeEntries } from '@/drizzle/schema/time-entries';
import type { Context } from '@/server/core/context';
import { resolveDateRange } from '@/server/core/time-zone';
import { CHART_PERIOD_COUNT, getPeriod, listChartPeriods } from '@/shared/rules/earnings-periods';
import { convertToDecimal } from '@/shared/rules/money';
import type { Earnings, EarningsQuery } from '@/shared/schemas/earnings';

/** An entry belongs to the period in which its shift starts, in the candidate's home zone. */
export async function loadEarnings(
  { db }: Context,
  { userId, timezone }: CandidateRow,
  { unit, date }: EarningsQuery,
): Promise<Earnings> {
  const periods = listChartPeriods(unit, date);
  const periodStarts = periods.map(
    ({ startDate, endDate }) => resolveDateRange(startDate, endDate, timezone).startsAt,
  );
  const { startsAt, endsAt } = resolveDateRange(
    getPeriod(unit, date, 1 - CHART_PERIOD_COUNT).startDate,
    getPeriod(unit, date, 0).endDate,
    timezone,
  );
  const isOwnEntry = eq(timeEntries.candidateId, userId);

  const rows = await db
    .select({
      // width_bucket returns the 1-based position of the last start that is not after the value.
      periodIndex: sql<number>`width_bucket(
        ${timeEntries.shiftStartsAt}, ${sql.param(periodStarts)}::timestamptz[]
      ) - 1`.as('period_index'),
      currency: shifts.currency,
      payCents: sum(timeEntries.payCents).mapWith(Number),
      pendingPayCents: sql`coalesce(
        sum(${timeEntries.payCents}) FILTER (WHERE ${timeEntries.status} IN ('submitted', 'disputed')), 0
      )`.mapWith(Number),
      workedMinutes: sum(timeEntries.workedMinutes).mapWith(Number),
      shiftCount: count(),
    })
    .from(timeEntries)
    .innerJoin(shifts, eq(shifts.id, timeEntries.shiftId))
    .where(
      and(
        isOwnEntry,
        gte(timeEntries.shiftStartsAt, startsAt),
        lt(timeEntries.shiftStartsAt, endsAt),
        isNotNull(timeEntries.payCents),
      ),
    )
    .groupBy(({ periodIndex, currency }) => [periodIndex, currency])
    .orderBy(shifts.currency);

  const earlierEntries = await db
    .select({ id: timeEntries.id })
    .from(timeEntries)
    .where(and(isOwnEntry, lt(timeEntries.shiftStartsAt, startsAt)))
    .orderBy(timeEntries.shiftStartsAt)
    .limit(1);

  return {
    periods: periods.map((period, index) => ({
      ...period,
      totals: rows
        .filter((row) => row.periodIndex === index)
        .map((row) => ({
          currency: row.currency,
          pay: convertToDecimal(row.payCents),
          pendingPay: convertToDecimal(row.pendingPayCents),
          workedMinutes: row.workedMinutes,
          shiftCount: row.shiftCount,
        })),
    })),
    hasEarlierEntries: earlierEntries.length > 0,
  };
}
