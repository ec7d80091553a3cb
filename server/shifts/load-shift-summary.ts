import { and, desc, eq, gt, gte, inArray, lt } from 'drizzle-orm';
import type { OfficeRow } from '@/drizzle/schema/profiles';
import { shifts } from '@/drizzle/schema/shifts';
import type { Context } from '@/server/core/context';
import { getDateInZone, listOffsetTransitions, resolveDateRange } from '@/server/core/time-zone';
import type { ShiftStatus } from '@/shared/enums';
import { addDays } from '@/shared/rules/calendar';
import { MAX_SHIFT_MINUTES, getLatestPostingDate } from '@/shared/rules/posting';
import { MINUTE_MS, addMilliseconds } from '@/shared/rules/time';
import type { OfficeShift, Shift, ShiftSummary } from '@/shared/schemas/shifts';
import { serializeOfficeShifts } from './serialize-office-shifts';
import { serializeShift } from './serialize-shift';

const MAX_WEEK_SHIFT_COUNT = 200;

function countShifts({ db }: Context, office: OfficeRow, statuses: ShiftStatus[]): Promise<number> {
  return db.$count(shifts, and(eq(shifts.officeId, office.id), inArray(shifts.status, statuses)));
}

/** Includes an overnight shift that started yesterday. */
async function listWeekShifts({ db, clock }: Context, office: OfficeRow): Promise<OfficeShift[]> {
  const today = getDateInZone(clock.now(), office.timezone);
  const week = resolveDateRange(today, addDays(today, 6), office.timezone);
  const rows = await db
    .select()
    .from(shifts)
    .where(
      and(
        eq(shifts.officeId, office.id),
        inArray(shifts.status, ['open', 'filled', 'in_progress', 'completed']),
        gte(shifts.startsAt, addMilliseconds(week.startsAt, -MAX_SHIFT_MINUTES * MINUTE_MS)),
        lt(shifts.startsAt, week.endsAt),
        gt(shifts.endsAt, week.startsAt),
      ),
    )
    .orderBy(shifts.startsAt, shifts.id)
    .limit(MAX_WEEK_SHIFT_COUNT);
  return serializeOfficeShifts(db, office, rows);
}

async function findLastPostedShift({ db }: Context, office: OfficeRow): Promise<Shift | null> {
  const [shift] = await db
    .select()
    .from(shifts)
    .where(eq(shifts.officeId, office.id))
    .orderBy(desc(shifts.createdAt), shifts.startsAt)
    .limit(1);
  return shift ? serializeShift({ shift, office }) : null;
}

export async function loadShiftSummary(context: Context, office: OfficeRow): Promise<ShiftSummary> {
  const today = getDateInZone(context.clock.now(), office.timezone);
  const latestEndDate = addDays(getLatestPostingDate(today), 1);
  const postingRange = resolveDateRange(today, latestEndDate, office.timezone);
  return {
    openCount: await countShifts(context, office, ['open']),
    filledCount: await countShifts(context, office, ['filled', 'in_progress']),
    weekShifts: await listWeekShifts(context, office),
    lastPostedShift: await findLastPostedShift(context, office),
    offsetTransitions: listOffsetTransitions(postingRange, office.timezone),
  };
}
