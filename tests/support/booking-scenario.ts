import { randomUUID } from 'node:crypto';
import type { OfficeValues } from '@/dev/factories/accounts';
import type { ShiftValues } from '@/dev/factories/shifts';
import type { ClockEventType } from '@/shared/enums';
import type { Instant } from '@/shared/rules/time';
import type { TestHarness } from './test-harness';

/** A Toronto timestamp for "HH:mm" or "HH:mm:ss" in January 2027. The default shift is on day 15. */
export function createTimestamp(time: string, dayOfMonth = 15) {
  return `2027-01-${dayOfMonth}T${time.padEnd(8, ':00')}-05:00`;
}

/** A booked shift, by default on Jan 15 from 09:00 to 17:00 with a 30-minute break, at 60.00. */
export async function createBookingScenario(
  server: TestHarness,
  shiftValues: ShiftValues = {},
  officeValues: OfficeValues = {},
) {
  const office = await server.createOffice(officeValues);
  const candidate = await server.createVerifiedCandidate();
  const { shift, booking } = await server.createBookedShift(office, candidate, {
    date: '2027-01-15',
    ...shiftValues,
  });

  /** Sends an event from the office's position, at the server's current time. */
  function sendEvent(type: ClockEventType, occurredAt: Instant, body = {}) {
    return candidate.api.post('/time-entries').send({
      eventId: randomUUID(),
      shiftId: shift.id,
      type,
      occurredAt,
      sentAt: server.clock.now(),
      lat: office.lat,
      lng: office.lng,
      ...body,
    });
  }

  return {
    office,
    candidate,
    shift,
    booking,
    sendEvent,
    /** Sets the server's clock to `occurredAt`, and sends the event without delay. */
    sendLiveEvent(type: ClockEventType, occurredAt: Instant, body = {}) {
      server.clock.set(occurredAt);
      return sendEvent(type, occurredAt, body);
    },
    runTasksAt(instant: Instant) {
      server.clock.set(instant);
      return server.runTasks();
    },
    async getBooking() {
      return (await candidate.api.get(`/bookings/${booking.id}`).expect(200)).body;
    },
    /** The number of notifications of `type` that each side has. */
    async countNotifications(type: string) {
      const countFor = async (account) =>
        (await server.listNotifications(account)).filter((row) => row.type === type).length;
      return { candidate: await countFor(candidate), office: await countFor(office) };
    },
  };
}
