import { and, eq, type SQL } from 'drizzle-orm';
import { shifts, type ShiftRow } from '@/drizzle/schema/shifts';
import type { Transaction } from '@/server/core/database';
import { enqueueTask } from '@/server/core/task-queue';

/** Ends the offers of the open shifts that meet `conditions`. A private shift is then alerted. */
export async function endOffers(
  tx: Transaction,
  conditions: [SQL, ...SQL[]],
  declinedById: string | null = null,
): Promise<ShiftRow[]> {
  const updatedShifts = await tx
    .update(shifts)
    .set({ offeredToId: null, privateUntil: null, declinedById })
    .where(and(eq(shifts.status, 'open'), ...conditions))
    .returning();
  if (updatedShifts.some((shift) => shift.alertedAt === null)) {
    await enqueueTask(tx, 'createMatchAlerts');
  }
  return updatedShifts;
}
