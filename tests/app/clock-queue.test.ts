import { AxiosError } from 'axios';
import { getClockQueue } from '@/lib/clock-queue/clock-queue';
import { flushClockEventQueue } from '@/lib/clock-queue/flush-clock-queue';
import { createMemoryStorage } from './support/render-app';

function createEvent(eventId: string, status = 'queued') {
  return { eventId, status, type: 'clock_in', occurredAt: '2027-01-15T09:00:00-05:00' };
}

function createRequestError(status: number, code: string) {
  return new AxiosError(code, undefined, undefined, undefined, {
    status,
    data: { error: { code } },
  });
}

async function createQueue(events, storage = createMemoryStorage()) {
  const queue = getClockQueue(storage, 'user-1');
  for (const event of events) await queue.addEvent(event);
  return queue;
}

/** A copy of `storage` has the same values and no queue in memory, as after a restart. */
async function restoreQueue(storage, userId = 'user-1') {
  const queue = getClockQueue({ ...storage }, userId);
  await jest.runAllTimersAsync();
  return queue;
}

function listSentIds(sendEvent) {
  return sendEvent.mock.calls.map(([{ eventId }]) => eventId);
}

describe('getClockQueue', () => {
  it('restores a draft as a queued event', async () => {
    const storage = createMemoryStorage();
    await createQueue([createEvent('a', 'draft')], storage);

    const queue = await restoreQueue(storage);

    expect(queue.getEvents()).toEqual([createEvent('a')]);
  });

  it('gives another user none of the events', async () => {
    const storage = createMemoryStorage();
    await createQueue([createEvent('a')], storage);

    const queue = await restoreQueue(storage, 'user-2');

    expect(queue.getEvents()).toEqual([]);
  });

  it('keeps stored events ahead of a new one after a failed read', async () => {
    const storage = createMemoryStorage();
    await createQueue([createEvent('a')], storage);
    const getItem = jest.fn(storage.getItem).mockRejectedValueOnce(new Error('read failed'));

    const queue = await createQueue([createEvent('b')], { ...storage, getItem });

    expect(queue.getEvents()).toEqual([createEvent('a'), createEvent('b')]);
  });

  it('keeps an event in memory when storage is full', async () => {
    const setItem = () => Promise.reject(new Error('disk full'));

    const queue = await createQueue([createEvent('a')], { ...createMemoryStorage(), setItem });

    expect(queue.getEvents()).toEqual([createEvent('a')]);
  });
});

describe('flushClockEventQueue', () => {
  it('sends each event once and in order during concurrent flushes', async () => {
    const queue = await createQueue([createEvent('a'), createEvent('b')]);
    const sendEvent = jest.fn();

    await Promise.all([1, 2].map(() => flushClockEventQueue(queue, sendEvent)));

    expect(listSentIds(sendEvent)).toEqual(['a', 'b']);
  });

  it('sends nothing that follows a draft', async () => {
    const queue = await createQueue([createEvent('a', 'draft'), createEvent('b')]);
    const sendEvent = jest.fn();

    await flushClockEventQueue(queue, sendEvent);

    expect(sendEvent).not.toHaveBeenCalled();
  });

  it.each([
    [503, 'unavailable'],
    [401, 'unauthenticated'],
    [429, 'rate_limited'],
  ])('stops at a %i and keeps both events queued', async (status, code) => {
    const queue = await createQueue([createEvent('a'), createEvent('b')]);
    const sendEvent = jest.fn().mockRejectedValueOnce(createRequestError(status, code));

    await flushClockEventQueue(queue, sendEvent);

    expect(queue.getEvents()).toMatchObject([{ status: 'queued' }, { status: 'queued' }]);
  });

  it('keeps a refused event with its error and sends the next', async () => {
    const queue = await createQueue([createEvent('a'), createEvent('b')]);
    const sendEvent = jest.fn().mockRejectedValueOnce(createRequestError(409, 'clock_in_too_late'));

    await flushClockEventQueue(queue, sendEvent);

    expect(queue.getEvents()).toMatchObject([
      { eventId: 'a', status: 'refused', error: { code: 'clock_in_too_late' } },
    ]);
  });
});
