// What a change of an office's address or coordinates does to its shifts and jobs.
import { and, eq, inArray, sql } from 'drizzle-orm';
import { jobs } from '@/drizzle/schema/jobs';
import type { OfficeRow } from '@/drizzle/schema/profiles';
import { shifts, type ShiftRow } from '@/drizzle/schema/shifts';
import type { Transaction } from '@/server/core/database';
import { ConflictError } from '@/server/core/errors';
import type { TimeRange } from '@/server/core/time-zone';
import { normalizeSearchText } from '@/shared/rules/search-text';
import type { OfficeAddressValues } from '@/shared/schemas/profiles';
import { reinterpretTimeRange } from './reinterpret-time-range';

interface Relocation {
  previous: OfficeRow;
  office: OfficeRow;
}

interface RescheduledShift {
  shift: ShiftRow;
  timeRange: TimeRange;
}

const ADDRESS_FIELDS = ['address', 'city', 'region', 'country', 'postalCode'] as const;

/** A correction of case, accents or punctuation is not an address change. */
export function isSameAddress(first: OfficeAddressValues, second: OfficeAddressValues): boolean {
  return ADDRESS_FIELDS.every(
    (field) => normalizeSearchText(first[field]) === normalizeSearchText(second[field]),
  );
}

/** The locks make a concurrent Accept finish first, or see the incremented version. */
function lockUnfinishedShifts(tx: Transaction, officeId: string): Promise<ShiftRow[]> {
  return tx
    .select()
    .from(shifts)
    .where(
      and(eq(shifts.officeId, officeId), inArray(shifts.status, ['open', 'filled', 'in_progress'])),
    )
    .orderBy(shifts.id)
    .for('no key update');
}

/** A shift keeps the local times that the office entered. Lists those whose instants change. */
function listRescheduledShifts(
  unfinishedShifts: ShiftRow[],
  { previous, office }: Relocation,
): RescheduledShift[] {
  if (previous.timezone === office.timezone) return [];
  return unfinishedShifts
    .map((shift) => ({
      shift,
      timeRange: reinterpretTimeRange(shift, previous.timezone, office.timezone),
    }))
    .filter(({ shift, timeRange }) => timeRange.startsAt.getTime() !== shift.startsAt.getTime());
}

/** Open shifts and jobs are priced in the currency of the previous country. */
async function assertNoOpenPostings(tx: Transaction, { id, country }: OfficeRow): Promise<void> {
  const shiftCount = await tx.$count(
    shifts,
    and(eq(shifts.officeId, id), eq(shifts.status, 'open')),
  );
  const jobCount = await tx.$count(jobs, and(eq(jobs.officeId, id), eq(jobs.status, 'open')));
  if (shiftCount + jobCount > 0) {
    throw new ConflictError(
      'country_has_postings',
      `country (${country}) cannot change while shifts (${shiftCount}) or jobs (${jobCount}) are open`,
    );
  }
}

/** The caller holds the office's lock. Finished shifts keep their coordinates and zone. */
export async function relocateOffice(tx: Transaction, relocation: Relocation): Promise<void> {
  const { previous, office } = relocation;
  const { lat, lng, timezone } = office;
  const hasNewAddress = !isSameAddress(previous, office);
  if (!hasNewAddress && previous.lat === lat && previous.lng === lng) return;

  const unfinishedShifts = await lockUnfinishedShifts(tx, office.id);
  const rescheduledShifts = listRescheduledShifts(unfinishedShifts, relocation);
  if (hasNewAddress && unfinishedShifts.some((shift) => shift.status !== 'open')) {
    throw new ConflictError(
      'address_has_bookings',
      'address cannot change while a shift is booked',
    );
  }
  if (rescheduledShifts.some(({ shift }) => shift.status !== 'open')) {
    throw new ConflictError(
      'timezone_has_bookings',
      `timezone (${previous.timezone}) cannot change to ${office.timezone} while a shift is booked`,
    );
  }
  if (previous.country !== office.country) await assertNoOpenPostings(tx, previous);

  const shiftIds = unfinishedShifts.map((shift) => shift.id);
  await tx
    .update(shifts)
    .set({ lat, lng, timezone, version: hasNewAddress ? sql`${shifts.version} + 1` : undefined })
    .where(inArray(shifts.id, shiftIds));
  for (const { shift, timeRange } of rescheduledShifts) {
    await tx
      .update(shifts)
      .set({ ...timeRange, version: shift.version + 1 })
      .where(eq(shifts.id, shift.id));
  }
  await tx.update(jobs).set({ lat, lng }).where(eq(jobs.officeId, office.id));
}
