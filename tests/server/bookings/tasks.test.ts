import { describe, expect, it } from 'vitest';
import { createBookingScenario, createTimestamp } from '@/tests/support/booking-scenario';
import { setUpTestServer } from '@/tests/support/test-server';

const server = setUpTestServer();
const START = createTimestamp('09:00');

describe('shift reminder', () => {
  it.each([
    ['06:59', 0],
    ['07:00', 1],
    ['09:00', 1],
    ['09:01', 0],
  ])('at %s on the day before is sent %i times', async (time, expectedCount) => {
    const { runTasksAt, countNotifications } = await createBookingScenario(server);

    await Promise.all([1, 2].map(() => runTasksAt(createTimestamp(time, 14))));

    expect((await countNotifications('shift_reminder')).candidate).toBe(expectedCount);
  });

  it('is not sent for a cancelled shift', async () => {
    const { office, shift, runTasksAt, countNotifications } = await createBookingScenario(server);
    await office.api.post(`/shifts/${shift.id}/cancel`).expect(200);

    await runTasksAt(createTimestamp('07:00', 14));

    expect((await countNotifications('shift_reminder')).candidate).toBe(0);
  });
});

describe('overdue clock-in notification', () => {
  it.each([
    ['09:14:59', 0],
    ['09:15:00', 1],
  ])('at %s is sent %i times to each side', async (time, count) => {
    const { runTasksAt, countNotifications } = await createBookingScenario(server);

    await runTasksAt(createTimestamp(time));
    await runTasksAt(createTimestamp(time));

    const counts = await countNotifications('clock_in_overdue');
    expect(counts).toEqual({ candidate: count, office: count });
  });

  it('is not sent after a clock-in', async () => {
    const { sendLiveEvent, runTasksAt, countNotifications } = await createBookingScenario(server);
    await sendLiveEvent('clock_in', START);

    await runTasksAt(createTimestamp('09:15'));

    expect(await countNotifications('clock_in_overdue')).toEqual({ candidate: 0, office: 0 });
  });
});

describe('shift without a clock-in', () => {
  it.each([
    ['20:59:59', 'filled', null],
    ['21:00:00', 'cancelled', 'no_clock_in'],
  ])('at %s is %s', async (time, status, reason) => {
    const { runTasksAt, getBooking } = await createBookingScenario(server);

    await runTasksAt(createTimestamp(time));

    expect(await getBooking()).toMatchObject({
      endReason: reason,
      shift: { status, cancelReason: reason },
    });
  });

  it('notifies each side once when two instances run the task', async () => {
    const { runTasksAt, countNotifications } = await createBookingScenario(server);

    await Promise.all([1, 2].map(() => runTasksAt(createTimestamp('21:00'))));

    expect(await countNotifications('no_clock_in')).toEqual({ candidate: 1, office: 1 });
  });
});

describe('entry without a clock-out', () => {
  it.each([
    ['17:29', 0],
    ['17:30', 1],
  ])('at %s has %i reminders', async (time, expectedCount) => {
    const { sendLiveEvent, runTasksAt, countNotifications } = await createBookingScenario(server);
    await sendLiveEvent('clock_in', START);

    await runTasksAt(createTimestamp(time));
    await runTasksAt(createTimestamp(time));

    expect((await countNotifications('clock_out_overdue')).candidate).toBe(expectedCount);
  });

  it('is still open one second before auto-close', async () => {
    const { sendLiveEvent, runTasksAt, getBooking } = await createBookingScenario(server);
    await sendLiveEvent('clock_in', START);

    await runTasksAt(createTimestamp('20:59:59'));

    expect((await getBooking()).timeEntry.status).toBe('open');
  });
});
