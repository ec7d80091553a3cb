// The steps that every decision on a time entry shares: lock, check, update.
import { and, eq, type SQL } from 'drizzle-orm';
import { timeEntries, type TimeEntryRow } from '@/drizzle/schema/time-entries';
import { getSingleRow, type Transaction } from '@/server/core/database';
import { ConflictError, NotFoundError } from '@/server/core/errors';
import { lockShift } from '@/server/shifts/lock-shift';
import type { TimeEntryStatus } from '@/shared/enums';
import type { TimesheetErrorCode } from '@/shared/error-codes/timesheets';
import { loadTimesheet, type TimesheetRecord } from './timesheet-query';

/** Why an operation is refused, by the status that the entry has in place of the expected one. */
const ERROR_CODE_BY_STATUS: Record<TimeEntryStatus, TimesheetErrorCode> = {
  open: 'time_entry_not_submitted',
  submitted: 'time_entry_not_disputed',
  approved: 'time_entry_already_approved',
  disputed: 'time_entry_already_disputed',
  resolved: 'dispute_already_resolved',
};

/** Locks the shift and then the entry. Throws 404 unless the entry meets `accessCondition`. */
export async function lockTimesheet(
  tx: Transaction,
  id: string,
  accessCondition?: SQL,
): Promise<TimesheetRecord> {
  const hasId = eq(timeEntries.id, id);
  const [entry] = await tx
    .select({ shiftId: timeEntries.shiftId })
    .from(timeEntries)
    .where(and(hasId, accessCondition));
  if (!entry) throw new NotFoundError('time entry', id);

  await lockShift(tx, entry.shiftId);
  await tx.select({ id: timeEntries.id }).from(timeEntries).where(hasId).for('no key update');
  return loadTimesheet(tx, id, accessCondition);
}

export function assertStatus({ status }: TimeEntryRow, expected: 'submitted' | 'disputed'): void {
  if (status !== expected) {
    throw new ConflictError(ERROR_CODE_BY_STATUS[status], `status (${status}) must be ${expected}`);
  }
}

export async function updateTimesheet(
  tx: Transaction,
  record: TimesheetRecord,
  changes: Partial<TimeEntryRow>,
): Promise<TimesheetRecord> {
  const entry = await tx
    .update(timeEntries)
    .set(changes)
    .where(eq(timeEntries.id, record.entry.id))
    .returning()
    .then(getSingleRow);
  return { ...record, entry };
}
