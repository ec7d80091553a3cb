import type { TimeEntryFlag } from '@/shared/enums';
import { getLocationFlags } from '@/shared/rules/clock';
import { calculatePayCents, convertToCents, convertToDecimal } from '@/shared/rules/money';
import { calculateWorkedMinutes } from '@/shared/rules/time';
import type { Booking } from '@/shared/schemas/bookings';
import type { LocalClockEvent } from './clock-queue';

export const BOOKING_PHASES = ['upcoming', 'in_progress', 'past'] as const;
export type BookingPhase = (typeof BOOKING_PHASES)[number];

export interface WorkSummary {
  clockInAt: string;
  clockOutAt: string;
  workedMinutes: number;
  pay: string;
}

/** A booking as it will be once the server has the phone's queued events. */
export interface TrackedBooking extends Booking {
  phase: BookingPhase;
  clockInAt: string | undefined;
  clockInFlags: TimeEntryFlag[];
  /** Undefined before the clock-out. */
  summary: WorkSummary | undefined;
  hasUnsentEvents: boolean;
}

function summarizeWork(booking: Booking, clockInAt: string, clockOutAt: string): WorkSummary {
  const { breakMinutes, hourlyRate } = booking.timeEntry ?? booking.shift;
  const workedMinutes = calculateWorkedMinutes(clockInAt, clockOutAt, breakMinutes);
  const payCents = calculatePayCents(workedMinutes, convertToCents(hourlyRate));
  return { clockInAt, clockOutAt, workedMinutes, pay: convertToDecimal(payCents) };
}

export function trackBooking(booking: Booking, events: LocalClockEvent[]): TrackedBooking {
  const { id, timeEntry, endReason } = booking;
  const queuedEvents = events.filter(
    (event) => event.bookingId === id && event.status === 'queued',
  );
  const queuedClockIn = queuedEvents.find(({ type }) => type === 'clock_in');
  const queuedClockOut = queuedEvents.find(({ type }) => type === 'clock_out');
  const clockInAt = timeEntry?.clockInAt ?? queuedClockIn?.occurredAt;
  const clockOutAt = queuedClockOut?.occurredAt ?? timeEntry?.clockOutAt;
  const summary =
    clockInAt && clockOutAt ? summarizeWork(booking, clockInAt, clockOutAt) : undefined;

  function getPhase(): BookingPhase {
    if (summary) return 'past';
    // A booking can end while its clock-in is queued. The candidate still has to clock out.
    if (clockInAt) return 'in_progress';
    return endReason ? 'past' : 'upcoming';
  }

  return {
    ...booking,
    phase: getPhase(),
    clockInAt,
    clockInFlags: timeEntry?.flags ?? getLocationFlags(queuedClockIn?.position?.distanceMeters),
    summary,
    hasUnsentEvents: queuedEvents.length > 0,
  };
}
