import { eq } from 'drizzle-orm';
import { bookings } from '@/drizzle/schema/bookings';
import { shiftSkips } from '@/drizzle/schema/feed';
import { notifications } from '@/drizzle/schema/notifications';
import type { ShiftRow } from '@/drizzle/schema/shifts';
import type { Transaction } from '@/server/core/database';
import { getDateInZone } from '@/server/core/time-zone';
import { findMatchingCandidates } from './find-matching-candidates';
import type { AlertRecipient } from './insert-match-alerts';
import { getMatchAlertKey } from './notifications';

/** Those who know of the shift: they held, skipped, declined or were offered it, or were alerted. */
async function findInformedCandidateIds(
  tx: Transaction,
  shift: ShiftRow,
): Promise<Set<string | null>> {
  const skippedBy = tx
    .select({ id: shiftSkips.candidateId })
    .from(shiftSkips)
    .where(eq(shiftSkips.shiftId, shift.id));
  // The dates of a private offer share a fan-out, but can become public at different times.
  const alerted = tx
    .select({ id: notifications.userId })
    .from(notifications)
    .where(eq(notifications.deduplicationKey, getMatchAlertKey(shift.fanOutId)));
  const rows = await tx
    .select({ id: bookings.candidateId })
    .from(bookings)
    .where(eq(bookings.shiftId, shift.id))
    .unionAll(skippedBy)
    .unionAll(alerted);
  return new Set([shift.offeredToId, shift.declinedById, ...rows.map((row) => row.id)]);
}

export async function listAlertRecipients(
  tx: Transaction,
  shift: ShiftRow,
  now: Date,
): Promise<AlertRecipient[]> {
  const informedIds = await findInformedCandidateIds(tx, shift);
  const groups = await findMatchingCandidates(tx, shift);
  return groups.flatMap(({ timezone, candidateIds }) => {
    const localDate = getDateInZone(now, timezone);
    return candidateIds
      .filter((candidateId) => !informedIds.has(candidateId))
      .map((candidateId) => ({ candidateId, localDate }));
  });
}
