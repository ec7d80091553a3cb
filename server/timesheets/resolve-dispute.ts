import { eq } from 'drizzle-orm';
import { auditEvents } from '@/drizzle/schema/audit';
import { shifts } from '@/drizzle/schema/shifts';
import type { UserRow } from '@/drizzle/schema/users';
import { assertVersion } from '@/server/core/check-version';
import type { Context } from '@/server/core/context';
import type { Transaction } from '@/server/core/database';
import { notifyUser } from '@/server/notifications/notify-user';
import type { ResolutionInput } from '@/shared/schemas/time-entries';
import { assertStatus, lockTimesheet, updateTimesheet } from './change-timesheet';
import { createResolutionNotification } from './notifications';
import type { TimesheetRecord } from './timesheet-query';
import {
  calculateEntryTotals,
  copyOriginalTimes,
  hasSameTimes,
  resolveWorkedTimes,
  type WorkedTimes,
} from './worked-times';

/** `note` and `coordinatorId` are null when a task resolves the dispute. */
interface Resolution {
  times: WorkedTimes;
  note: string | null;
  coordinatorId: string | null;
}

async function markResolved(
  tx: Transaction,
  record: TimesheetRecord,
  { times, note, coordinatorId }: Resolution,
  now: Date,
): Promise<TimesheetRecord> {
  const { entry, shift, office } = record;
  const isFirstChange = entry.originalClockInAt === null && !hasSameTimes(entry, times);
  const resolved = await updateTimesheet(tx, record, {
    ...times,
    ...calculateEntryTotals(times, shift.hourlyRateCents),
    ...(isFirstChange && copyOriginalTimes(entry)),
    status: 'resolved',
    version: entry.version + 1,
    resolvedAt: now,
    resolutionNote: note,
  });

  // After this booking has ended, a shift that is in progress belongs to another candidate.
  if (shift.status === 'in_progress' && record.bookingEndReason === null) {
    await tx.update(shifts).set({ status: 'completed' }).where(eq(shifts.id, shift.id));
  }

  await tx.insert(auditEvents).values({
    action: 'dispute_resolved',
    actorUserId: coordinatorId,
    subjectUserId: entry.candidateId,
    recordId: entry.id,
    note,
    createdAt: now,
  });
  await notifyUser(tx, entry.candidateId, createResolutionNotification(resolved, 'candidate'), now);
  await notifyUser(tx, office.ownerUserId, createResolutionNotification(resolved, 'office'), now);
  return resolved;
}

export function resolveDispute(
  { db, clock }: Context,
  coordinator: UserRow,
  id: string,
  { note, expectedVersion, ...input }: ResolutionInput,
): Promise<TimesheetRecord> {
  return db.transaction(async (tx) => {
    const record = await lockTimesheet(tx, id);
    const { entry } = record;
    const breakMinutes = input.breakMinutes ?? entry.breakMinutes;
    const times = resolveWorkedTimes({ ...input, breakMinutes }, record.shift);
    const isRepeat =
      entry.status === 'resolved' && entry.resolutionNote === note && hasSameTimes(entry, times);
    if (isRepeat) return record;

    assertStatus(entry, 'disputed');
    assertVersion(entry, expectedVersion, 'time_entry_changed');
    return markResolved(tx, record, { times, note, coordinatorId: coordinator.id }, clock.now());
  });
}

/** Makes the recorded times final. A missing clock-out becomes the shift's end, as in auto-close. */
export async function resolveDisputeAsSubmitted(
  tx: Transaction,
  id: string,
  now: Date,
): Promise<void> {
  const record = await lockTimesheet(tx, id);
  const { status, clockInAt, clockOutAt, breakMinutes } = record.entry;
  if (status !== 'disputed') return;

  const times = { clockInAt, clockOutAt: clockOutAt ?? record.shift.endsAt, breakMinutes };
  await markResolved(tx, record, { times, note: null, coordinatorId: null }, now);
}
