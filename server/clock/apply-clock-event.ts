// What a clock event changes in a time entry. Null means that the entry stays as it is: the
// earliest tap of each type counts, and a correction takes precedence over a tap.
import type { TimeEntryRow } from '@/drizzle/schema/time-entries';
import type { LockedBooking } from '@/server/bookings/lock-booking';
import { ConflictError } from '@/server/core/errors';
import { formatTimestamp } from '@/server/core/time-zone';
import { serializeShift } from '@/server/shifts/serialize-shift';
import type { TimeEntryFlag } from '@/shared/enums';
import { getClockInWindowState } from '@/shared/rules/clock';
import { isFinalEntry } from '@/shared/rules/corrections';
import { AUTO_CLOSE_DELAY_MS } from '@/shared/rules/deadlines';
import type { Coordinates } from '@/shared/rules/distance';
import { addMilliseconds } from '@/shared/rules/time';
import type { EntryChanges } from './save-time-entry';

export interface ResolvedClockEvent {
  occurredAt: Date;
  flags: TimeEntryFlag[];
  position: (Coordinates & { distanceMeters: number }) | undefined;
  reason: string | null;
}

function assertClockInWindow(locked: LockedBooking, occurredAt: Date): void {
  const windowState = getClockInWindowState(locked.shift, occurredAt);
  if (windowState === 'open') return;

  const { clockInOpensAt, clockInClosesAt } = serializeShift(locked);
  const message = `occurredAt (${occurredAt.toISOString()}) must be from ${clockInOpensAt} to ${clockInClosesAt}`;
  throw windowState === 'not_open'
    ? new ConflictError('clock_in_too_early', message, { limit: clockInOpensAt })
    : new ConflictError('clock_in_too_late', message, { limit: clockInClosesAt });
}

function assertClockOutWindow(
  { shift }: LockedBooking,
  entry: TimeEntryRow,
  occurredAt: Date,
): void {
  const autoClosesAt = addMilliseconds(shift.endsAt, AUTO_CLOSE_DELAY_MS);
  if (entry.clockInAt <= occurredAt && occurredAt <= autoClosesAt) return;

  const opensAt = formatTimestamp(entry.clockInAt, shift.timezone);
  const closesAt = formatTimestamp(autoClosesAt, shift.timezone);
  const message = `occurredAt (${occurredAt.toISOString()}) must be from ${opensAt} to ${closesAt}`;
  throw occurredAt < entry.clockInAt
    ? new ConflictError('clock_out_too_early', message, { limit: opensAt })
    : new ConflictError('clock_out_too_late', message, { limit: closesAt });
}

/** An event for a final entry is always applied, so that the dispute shows both times. */
function shouldReplaceTime(entry: TimeEntryRow, recordedAt: Date, occurredAt: Date): boolean {
  return isFinalEntry(entry) || (occurredAt < recordedAt && !entry.flags.includes('edited'));
}

export function applyClockIn(
  locked: LockedBooking,
  { occurredAt, flags, position, reason }: ResolvedClockEvent,
): EntryChanges | null {
  const { booking, shift, office, entry } = locked;
  assertClockInWindow(locked, occurredAt);
  if (entry && !shouldReplaceTime(entry, entry.clockInAt, occurredAt)) return null;

  const changes = {
    clockInAt: occurredAt,
    clockOutAt: entry?.clockOutAt ?? null,
    breakMinutes: entry?.breakMinutes ?? shift.breakMinutes,
    flags: [...(entry?.flags ?? []), ...flags],
    inLat: position?.lat ?? null,
    inLng: position?.lng ?? null,
    inDistanceMeters: position?.distanceMeters ?? null,
    coordinatesConfirmed: office.coordinatesConfirmed,
    reason,
  };
  if (booking.endReason !== 'no_clock_in') return changes;
  // Auto-close is already due. Closing here keeps the restored shift out of shifts_no_overlap,
  // which covers in_progress; a queued clock-out then replaces the automatic one.
  return { ...changes, clockOutAt: shift.endsAt, flags: [...flags, 'auto'] };
}

export function applyClockOut(
  locked: LockedBooking,
  { occurredAt, flags, position, reason }: ResolvedClockEvent,
): EntryChanges | null {
  const { shift, office, entry } = locked;
  if (!entry) throw new ConflictError('clock_in_missing', `shift (${shift.id}) has no clock-in`);
  assertClockOutWindow(locked, entry, occurredAt);
  const recordedAt = entry.flags.includes('auto') ? null : entry.clockOutAt;
  if (recordedAt && !shouldReplaceTime(entry, recordedAt, occurredAt)) return null;

  return {
    clockInAt: entry.clockInAt,
    clockOutAt: occurredAt,
    breakMinutes: entry.breakMinutes,
    flags: [...entry.flags.filter((flag) => flag !== 'auto'), ...flags],
    outLat: position?.lat ?? null,
    outLng: position?.lng ?? null,
    outDistanceMeters: position?.distanceMeters ?? null,
    coordinatesConfirmed: entry.coordinatesConfirmed && office.coordinatesConfirmed,
    clockOutReason: reason,
  };
}
