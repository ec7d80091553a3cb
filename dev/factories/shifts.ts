import { randomUUID } from 'node:crypto';
import type { OfficeRow } from '@/drizzle/schema/profiles';
import { shifts, type ShiftRow } from '@/drizzle/schema/shifts';
import type { Context } from '@/server/core/context';
import { getSingleRow } from '@/server/core/database';
import { getDateInZone, resolveTimeRange } from '@/server/core/time-zone';
import { addDays, getIsoWeekday } from '@/shared/rules/calendar';
import { CURRENCY_BY_COUNTRY } from '@/shared/rules/country';

export type ShiftValues = Partial<ShiftRow & { date: string; startTime: string; endTime: string }>;

/** Default: an open, already alerted hygienist shift in 4 days, 09:00 to 17:00, break 30, at 60.00. */
export function insertShift(
  { db, clock }: Context,
  office: OfficeRow,
  values: ShiftValues = {},
): Promise<ShiftRow> {
  const now = clock.now();
  const {
    date = addDays(getDateInZone(now, office.timezone), 4),
    startTime = '09:00',
    endTime = '17:00',
    ...columns
  } = values;
  return db
    .insert(shifts)
    .values({
      postingId: randomUUID(),
      fanOutId: randomUUID(),
      officeId: office.id,
      profession: 'hygienist',
      ...resolveTimeRange({ date, startTime, endTime }, office.timezone),
      timezone: office.timezone,
      weekday: getIsoWeekday(date),
      breakMinutes: 30,
      hourlyRateCents: 6000,
      currency: CURRENCY_BY_COUNTRY[office.country],
      lat: office.lat,
      lng: office.lng,
      alertedAt: now,
      createdAt: now,
      ...columns,
    })
    .returning()
    .then(getSingleRow);
}
