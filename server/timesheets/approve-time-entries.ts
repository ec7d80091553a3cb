import { and, asc, eq, inArray, lte } from 'drizzle-orm';
import type { OfficeRow } from '@/drizzle/schema/profiles';
import { timeEntries } from '@/drizzle/schema/time-entries';
import { assertVersion } from '@/server/core/check-version';
import type { Context } from '@/server/core/context';
import type { Transaction } from '@/server/core/database';
import { notifyUser } from '@/server/notifications/notify-user';
import { AUTO_APPROVAL_DELAY_MS } from '@/shared/rules/deadlines';
import { addMilliseconds } from '@/shared/rules/time';
import type { BulkApprovalInput, BulkApprovalResult } from '@/shared/schemas/time-entries';
import { assertStatus, lockTimesheet, updateTimesheet } from './change-timesheet';
import { createApprovalNotification, createAutoApprovalNotification } from './notifications';
import type { TimesheetRecord } from './timesheet-query';

async function markApproved(
  tx: Transaction,
  record: TimesheetRecord,
  approver: 'office' | 'task',
  now: Date,
): Promise<TimesheetRecord> {
  await notifyUser(tx, record.entry.candidateId, createApprovalNotification(record), now);
  return updateTimesheet(tx, record, {
    status: 'approved',
    approvedAt: now,
    isAutoApproved: approver === 'task',
  });
}

export function approveTimeEntry(
  { db, clock }: Context,
  office: OfficeRow,
  id: string,
  expectedVersion: number,
): Promise<TimesheetRecord> {
  return db.transaction(async (tx) => {
    const record = await lockTimesheet(tx, id, eq(timeEntries.officeId, office.id));
    assertVersion(record.entry, expectedVersion, 'time_entry_changed');
    if (record.entry.status === 'approved') return record;

    assertStatus(record.entry, 'submitted');
    return markApproved(tx, record, 'office', clock.now());
  });
}

/**
 * Approves the listed entries that have no flag and still have the version that the office saw.
 * Each has its own transaction, so that no two shift locks are held at once.
 */
export async function approveUnflaggedTimeEntries(
  { db, clock }: Context,
  office: OfficeRow,
  { entries }: BulkApprovalInput,
): Promise<BulkApprovalResult> {
  const expectedVersions = new Map(entries.map(({ id, expectedVersion }) => [id, expectedVersion]));
  const requestedIds = [...expectedVersions.keys()];
  const ownEntries = await db
    .select({ id: timeEntries.id })
    .from(timeEntries)
    .where(and(inArray(timeEntries.id, requestedIds), eq(timeEntries.officeId, office.id)));

  const approvedIds: string[] = [];
  for (const { id } of ownEntries) {
    const isApproved = await db.transaction(async (tx) => {
      const record = await lockTimesheet(tx, id);
      const { version, flags, status } = record.entry;
      if (version !== expectedVersions.get(id) || flags.length > 0) return false;
      if (status !== 'submitted') return status === 'approved';
      await markApproved(tx, record, 'office', clock.now());
      return true;
    });
    if (isApproved) approvedIds.push(id);
  }
  return { approvedIds, skippedIds: requestedIds.filter((id) => !approvedIds.includes(id)) };
}

export async function autoApproveTimeEntries({ db, clock }: Context): Promise<void> {
  const now = clock.now();
  const cutoff = addMilliseconds(now, -AUTO_APPROVAL_DELAY_MS);
  const dueEntries = await db
    .select({ id: timeEntries.id })
    .from(timeEntries)
    .where(and(eq(timeEntries.status, 'submitted'), lte(timeEntries.submittedAt, cutoff)))
    .orderBy(asc(timeEntries.submittedAt));

  for (const { id } of dueEntries) {
    await db.transaction(async (tx) => {
      const record = await lockTimesheet(tx, id);
      // A decision or a correction can commit between the selection and the lock.
      const { status, submittedAt } = record.entry;
      if (status !== 'submitted' || !submittedAt || submittedAt > cutoff) return;

      await markApproved(tx, record, 'task', now);
      await notifyUser(tx, record.office.ownerUserId, createAutoApprovalNotification(record), now);
    });
  }
}
