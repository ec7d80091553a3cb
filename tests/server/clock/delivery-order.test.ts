import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { timeEntries } from '@/drizzle/schema/time-entries';
import { MINUTE_MS, addMilliseconds } from '@/shared/rules/time';
import { createBookingScenario, createTimestamp } from '@/tests/support/booking-scenario';
import { TEST_START_TIME } from '@/tests/support/test-environment';
import { setUpTestServer } from '@/tests/support/test-server';

const server = setUpTestServer();
const BREAK_MINUTES = 30;

// Minutes count from the 09:00 start. The ranges reach past auto-close and past auto-approval.
const delayArbitrary = fc.oneof(fc.nat(10), fc.nat(14 * 60), fc.nat(6 * 24 * 60));
const deliveryDelaysArbitrary = fc.array(delayArbitrary, { minLength: 1, maxLength: 3 });
const planArbitrary = fc.record({
  inMinute: fc.integer({ min: -30, max: 240 }),
  durationMinutes: fc.nat(480),
  inDelays: deliveryDelaysArbitrary,
  outDelays: deliveryDelaysArbitrary,
  taskMinutes: fc.array(delayArbitrary, { minLength: 1, maxLength: 4 }),
});

/** Lists deliveries and task runs by time. The phone sends the clock-out after the clock-in. */
function listSteps({ inMinute, durationMinutes, inDelays, outDelays, taskMinutes }) {
  const outMinute = inMinute + durationMinutes;
  const firstInDeliveryMinute = inMinute + Math.min(...inDelays);
  const clockIn = { type: 'clock_in', minute: inMinute, eventId: randomUUID() };
  const clockOut = { type: 'clock_out', minute: outMinute, eventId: randomUUID() };
  return [
    ...inDelays.map((delay) => ({ event: clockIn, minute: inMinute + delay })),
    ...taskMinutes.map((minute) => ({ minute })),
    ...outDelays.map((delay) => ({
      event: clockOut,
      minute: Math.max(outMinute, firstInDeliveryMinute) + delay,
    })),
  ].sort((first, second) => first.minute - second.minute);
}

function convertToInstant(minute: number) {
  return addMilliseconds(createTimestamp('09:00'), minute * MINUTE_MS);
}

it('ends with one entry and the tapped minutes for any delivery schedule', async () => {
  const property = fc.asyncProperty(planArbitrary, async (plan) => {
    server.clock.set(TEST_START_TIME);
    const { shift, sendEvent, getBooking } = await createBookingScenario(server);

    for (const { minute, event } of listSteps(plan)) {
      server.clock.set(convertToInstant(minute));
      if (event) {
        const { type, eventId } = event;
        await sendEvent(type, convertToInstant(event.minute), { eventId }).expect(200);
      } else {
        await server.runTasks();
      }
    }

    const booking = await getBooking();
    expect(await server.db.$count(timeEntries, eq(timeEntries.shiftId, shift.id))).toBe(1);
    expect(booking.timeEntry.workedMinutes).toBe(Math.max(0, plan.durationMinutes - BREAK_MINUTES));
    expect(booking.timeEntry.flags).not.toContain('auto');
    expect(booking.shift.status).toBe('completed');
  });

  await fc.assert(property, { seed: 20270115, numRuns: 60 });
}, 180_000);
