// The simulated device of one browser tab. The dev panel and the browser tests change it.
import type { LocationResult } from '@/lib/device/location';
import type { Language } from '@/shared/enums';
import { DEV_PORTS } from '../ports';

export interface DeviceState {
  apiBaseUrl: string;
  token: string | null;
  signedOutTokens: string[];
  isOnline: boolean;
  clockOffsetMs: number;
  location: LocationResult;
  pushPermission: 'undetermined' | 'granted' | 'denied';
  /** Overrides the language of the visible screen. */
  language?: Language;
}

const STORAGE_KEY = 'device-state';
const CHANGE_EVENT = 'device-state-change';

const DEFAULT_STATE: DeviceState = {
  apiBaseUrl: `http://127.0.0.1:${DEV_PORTS.previewApi}`,
  token: null,
  signedOutTokens: [],
  isOnline: true,
  clockOffsetMs: 0,
  location: { status: 'denied' },
  pushPermission: 'granted',
};

export function getDeviceState(): DeviceState {
  return {
    ...DEFAULT_STATE,
    ...(JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? '{}') as Partial<DeviceState>),
  };
}

export function updateDeviceState(changes: Partial<DeviceState>): void {
  sessionStorage.setItem(STORAGE_KEY, JSON.stringify({ ...getDeviceState(), ...changes }));
  window.dispatchEvent(new Event(CHANGE_EVENT));
}

export function subscribeToDeviceState(listener: () => void): () => void {
  window.addEventListener(CHANGE_EVENT, listener);
  return () => window.removeEventListener(CHANGE_EVENT, listener);
}
