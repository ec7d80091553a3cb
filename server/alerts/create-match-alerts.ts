import { and, eq, gt, inArray, isNull, min, type SQL } from 'drizzle-orm';
import { notifications } from '@/drizzle/schema/notifications';
import { offices } from '@/drizzle/schema/profiles';
import { shifts } from '@/drizzle/schema/shifts';
import type { Context } from '@/server/core/context';
import type { Transaction } from '@/server/core/database';
import { enqueueTask } from '@/server/core/task-queue';
import { insertMatchAlerts } from './insert-match-alerts';
import { listAlertRecipients } from './list-alert-recipients';
import { createMatchAlert, getMatchAlertKey } from './notifications';

function buildPendingCondition(now: Date): SQL | undefined {
  return and(
    eq(shifts.status, 'open'),
    isNull(shifts.alertedAt),
    isNull(shifts.privateUntil),
    gt(shifts.startsAt, now),
  );
}

async function runFanOut(tx: Transaction, fanOutId: string, now: Date): Promise<void> {
  // Shifts are locked in id order, as in Accept. A second instance waits, then finds none pending.
  const records = await tx
    .select({ shift: shifts, office: offices })
    .from(shifts)
    .innerJoin(offices, eq(offices.id, shifts.officeId))
    .where(
      and(eq(shifts.fanOutId, fanOutId), eq(offices.isActive, true), buildPendingCondition(now)),
    )
    .orderBy(shifts.id)
    .for('no key update', { of: shifts });
  const [firstRecord] = records.sort(
    (a, b) => a.shift.startsAt.getTime() - b.shift.startsAt.getTime(),
  );
  if (!firstRecord) return;

  const recipients = await listAlertRecipients(tx, firstRecord.shift, now);
  const content = createMatchAlert(firstRecord, records.length);
  const insertedCount = await insertMatchAlerts(tx, recipients, content, now);
  if (insertedCount > 0) await enqueueTask(tx, 'deliverNotifications');

  const shiftIds = records.map(({ shift }) => shift.id);
  const alertedCount = tx.$count(
    notifications,
    eq(notifications.deduplicationKey, getMatchAlertKey(fanOutId)),
  );
  await tx.update(shifts).set({ alertedAt: now, alertedCount }).where(inArray(shifts.id, shiftIds));
}

/**
 * Writes the alerts of each posting or reopening that has none yet, soonest shift first.
 * A fan-out is one transaction, so an interrupted one is repeated whole by the next run.
 */
export async function createMatchAlerts({ db, clock }: Context): Promise<void> {
  const fanOuts = await db
    .select({ fanOutId: shifts.fanOutId })
    .from(shifts)
    .where(buildPendingCondition(clock.now()))
    .groupBy(shifts.fanOutId)
    .orderBy(min(shifts.startsAt));
  for (const { fanOutId } of fanOuts) {
    await db.transaction((tx) => runFanOut(tx, fanOutId, clock.now()));
  }
}
