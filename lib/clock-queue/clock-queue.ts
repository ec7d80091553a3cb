import type { KeyValueStorage } from '@/lib/device/storage';
import type { ClockEventType } from '@/shared/enums';
import type { Coordinates } from '@/shared/rules/distance';
import type { ErrorDetail } from '@/shared/schemas/field-errors';
import type { Office } from '@/shared/schemas/profiles';

/** A tap on Clock in or Clock out that the server has not accepted yet. */
export interface LocalClockEvent {
  eventId: string;
  bookingId: string;
  shiftId: string;
  office: Pick<Office, 'name' | 'lat' | 'lng' | 'coordinatesConfirmed'>;
  type: ClockEventType;
  /** The phone's time of the tap, with the office's offset. */
  occurredAt: string;
  /** A draft awaits its confirmation, its position or its reason. */
  status: 'draft' | 'queued' | 'refused';
  needsConfirmation: boolean;
  position?: Coordinates & { distanceMeters: number };
  reason?: string;
  /** The error of the latest attempt to send the event. */
  error?: Pick<ErrorDetail, 'code' | 'params'>;
}

/**
 * One user's unsent clock events, in tap order. A change is visible to subscribers at once, and its
 * promise resolves after the write to storage.
 */
export interface ClockQueue {
  getEvents: () => LocalClockEvent[];
  subscribe: (listener: () => void) => () => void;
  addEvent: (event: LocalClockEvent) => Promise<void>;
  updateEvent: (eventId: string, changes: Partial<LocalClockEvent>) => Promise<void>;
  removeEvent: (eventId: string) => Promise<void>;
}

const queuesByStorage = new WeakMap<KeyValueStorage, Map<string, ClockQueue>>();

/** A draft from an earlier launch is queued as it is: a new position would not be the tap's. */
function parseStoredEvents(json: string | null): LocalClockEvent[] {
  return (JSON.parse(json ?? '[]') as LocalClockEvent[]).map((event) =>
    event.status === 'draft' ? { ...event, status: 'queued' } : event,
  );
}

function createClockQueue(storage: KeyValueStorage, userId: string): ClockQueue {
  const storageKey = `clock-events:${userId}`;
  const listeners = new Set<() => void>();
  let events: LocalClockEvent[] = [];
  let isRestored = false;
  let lastWrite = Promise.resolve();

  function publishEvents(nextEvents: LocalClockEvent[]): void {
    events = nextEvents;
    for (const listener of listeners) listener();
  }

  /** Never writes before a read has succeeded, so that stored events are not overwritten. */
  async function synchronizeStorage(): Promise<void> {
    if (!isRestored) {
      const storedEvents = parseStoredEvents(await storage.getItem(storageKey));
      isRestored = true;
      if (storedEvents.length > 0) publishEvents([...storedEvents, ...events]);
    }
    if (events.length === 0) await storage.removeItem(storageKey);
    else await storage.setItem(storageKey, JSON.stringify(events));
  }

  function saveEvents(nextEvents: LocalClockEvent[]): Promise<void> {
    publishEvents(nextEvents);
    // After a storage failure the events are still sent from memory, and the next change retries.
    lastWrite = lastWrite.then(synchronizeStorage).catch(() => {});
    return lastWrite;
  }

  // The first synchronization restores the stored events.
  void saveEvents([]);
  return {
    getEvents: () => events,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    addEvent: (event) => saveEvents([...events, event]),
    updateEvent: (eventId, changes) =>
      saveEvents(
        events.map((event) => (event.eventId === eventId ? { ...event, ...changes } : event)),
      ),
    removeEvent: (eventId) => saveEvents(events.filter((event) => event.eventId !== eventId)),
  };
}

/** The user's queue. It outlives screens and sessions, and no other user reads it. */
export function getClockQueue(storage: KeyValueStorage, userId: string): ClockQueue {
  const queuesByUserId = queuesByStorage.get(storage) ?? new Map<string, ClockQueue>();
  const queue = queuesByUserId.get(userId) ?? createClockQueue(storage, userId);
  queuesByStorage.set(storage, queuesByUserId.set(userId, queue));
  return queue;
}
