import { eq } from 'drizzle-orm';
import type { CandidateRow, OfficeRow } from '@/drizzle/schema/profiles';
import { timeEntries } from '@/drizzle/schema/time-entries';
import { assertVersion } from '@/server/core/check-version';
import type { Context } from '@/server/core/context';
import { notifyUser } from '@/server/notifications/notify-user';
import type { DisputeInput } from '@/shared/schemas/time-entries';
import { assertStatus, lockTimesheet, updateTimesheet } from './change-timesheet';
import { createDisputeNotification, createReplyNotification } from './notifications';
import type { TimesheetRecord } from './timesheet-query';

export function disputeTimeEntry(
  { db, clock }: Context,
  office: OfficeRow,
  id: string,
  { reason, expectedVersion }: DisputeInput,
): Promise<TimesheetRecord> {
  return db.transaction(async (tx) => {
    const record = await lockTimesheet(tx, id, eq(timeEntries.officeId, office.id));
    const { entry } = record;
    if (entry.status === 'disputed' && entry.disputeReason === reason) return record;
    assertVersion(entry, expectedVersion, 'time_entry_changed');
    assertStatus(entry, 'submitted');

    const now = clock.now();
    const disputed = await updateTimesheet(tx, record, {
      status: 'disputed',
      disputedAt: now,
      disputeCause: 'office',
      disputeReason: reason,
    });
    await notifyUser(tx, entry.candidateId, createDisputeNotification(disputed), now);
    return disputed;
  });
}

/** The candidate can edit the reply until the resolution. Only the first one notifies the office. */
export function replyToDispute(
  { db, clock }: Context,
  candidate: CandidateRow,
  id: string,
  reply: string,
): Promise<TimesheetRecord> {
  return db.transaction(async (tx) => {
    const record = await lockTimesheet(tx, id, eq(timeEntries.candidateId, candidate.userId));
    const { entry, office } = record;
    if (entry.disputeReply === reply) return record;
    assertStatus(entry, 'disputed');

    const replied = await updateTimesheet(tx, record, { disputeReply: reply });
    if (entry.disputeReply === null) {
      await notifyUser(tx, office.ownerUserId, createReplyNotification(replied), clock.now());
    }
    return replied;
  });
}
