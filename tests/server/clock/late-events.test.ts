import { describe, expect, it } from 'vitest';
import { timeEntries } from '@/drizzle/schema/time-entries';
import { markShiftCancelled } from '@/server/shifts/transitions';
import { createBookingScenario, createTimestamp } from '@/tests/support/booking-scenario';
import { setUpTestServer } from '@/tests/support/test-server';

const server = setUpTestServer();
const START = createTimestamp('09:00');
const END = createTimestamp('17:00');
const AUTO_CLOSE_TIME = createTimestamp('21:00');

function cancelShift(shift, cancelReason) {
  return server.db.transaction((tx) =>
    markShiftCancelled(tx, shift.id, cancelReason, server.clock.now()),
  );
}

describe('after no_clock_in', () => {
  it('queued events restore the booking', async () => {
    const { candidate, sendEvent, runTasksAt, getBooking } = await createBookingScenario(server);
    await runTasksAt(AUTO_CLOSE_TIME);

    await sendEvent('clock_in', START).expect(200);
    await sendEvent('clock_out', createTimestamp('17:10')).expect(200);

    expect(await getBooking()).toMatchObject({
      endReason: null,
      shift: { status: 'completed', cancelReason: null, candidateId: candidate.userId },
      timeEntry: { status: 'submitted', workedMinutes: 460, flags: ['offline'] },
    });
  });

  it('a clock-in succeeds although the candidate holds an overlapping shift', async () => {
    const { office, candidate, sendEvent, runTasksAt } = await createBookingScenario(server);
    await runTasksAt(AUTO_CLOSE_TIME);
    const overlappingTimes = { date: '2027-01-15', startTime: '16:00', endTime: '23:00' };
    await server.createBookedShift(office, candidate, overlappingTimes);

    await sendEvent('clock_in', START).expect(200);
  });
});

describe.each([
  ['office', 'office_cancelled'],
  ['no_show', 'no_show'],
])('after a cancellation with the reason %s', (cancelReason, endReason) => {
  it('events make a disputed entry and reverse nothing', async () => {
    const { shift, sendLiveEvent, getBooking } = await createBookingScenario(server);
    await cancelShift(shift, cancelReason);

    await sendLiveEvent('clock_in', START).expect(200);
    await sendLiveEvent('clock_out', END).expect(200);

    expect(await getBooking()).toMatchObject({
      endReason,
      shift: { status: 'cancelled', cancelReason },
      timeEntry: { status: 'disputed', disputeCause: 'booking_ended', workedMinutes: 450 },
    });
  });

  it('auto-close leaves the entry disputed', async () => {
    const { shift, sendLiveEvent, runTasksAt, getBooking } = await createBookingScenario(server);
    await cancelShift(shift, cancelReason);
    await sendLiveEvent('clock_in', START);

    await runTasksAt(AUTO_CLOSE_TIME);

    expect((await getBooking()).timeEntry).toMatchObject({ status: 'disputed', clockOutAt: END });
  });
});

describe.each(['approved', 'resolved'] as const)('for an entry with the status %s', (status) => {
  async function createFinalEntry() {
    const scenario = await createBookingScenario(server);
    await scenario.sendLiveEvent('clock_in', START);
    await scenario.runTasksAt(AUTO_CLOSE_TIME);
    await server.db.update(timeEntries).set({ status });
    return scenario;
  }

  it('a queued clock-out opens a dispute with both times', async () => {
    const { sendEvent } = await createFinalEntry();

    const { body } = await sendEvent('clock_out', createTimestamp('17:40'));

    expect(body).toMatchObject({
      status: 'disputed',
      disputeCause: 'changed_after_approval',
      clockOutAt: createTimestamp('17:40'),
      original: { clockOutAt: END },
      autoApprovesAt: null,
    });
  });

  it('both sides are notified of the dispute', async () => {
    const { sendEvent, countNotifications } = await createFinalEntry();

    await sendEvent('clock_out', createTimestamp('17:40'));

    expect(await countNotifications('time_entry_escalated')).toEqual({ candidate: 1, office: 1 });
  });
});
