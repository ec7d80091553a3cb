import { useSyncExternalStore } from 'react';
import {
  getClockQueue,
  type ClockQueue,
  type LocalClockEvent,
} from '@/lib/clock-queue/clock-queue';
import { useServices } from '@/lib/device/services';
import { useUser } from './user';

export function useClockQueue(): ClockQueue {
  return getClockQueue(useServices().storage, useUser().id);
}

export function useLocalClockEvents(): LocalClockEvent[] {
  const { subscribe, getEvents } = useClockQueue();
  return useSyncExternalStore(subscribe, getEvents);
}
