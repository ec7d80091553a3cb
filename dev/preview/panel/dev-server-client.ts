import type { Coordinates } from '@/shared/rules/distance';
import { create } from 'axios';
import { useEffect, useState } from 'react';
import type { DevControls, DevServerState } from '@/dev/server/control-routes';
import type { TestLogin } from '@/dev/test-logins';
import { getDeviceState, updateDeviceState } from '../device-state';

const POLL_INTERVAL_MS = 1000;

const http = create({ baseURL: `${getDeviceState().apiBaseUrl}/dev` });

/** Polls the dev server, and keeps this tab's clock equal to its clock. Undefined while it is down. */
export function useDevServerState(): DevServerState | undefined {
  const [state, setState] = useState<DevServerState>();

  useEffect(() => {
    async function pollState(): Promise<void> {
      const response = await http.get<DevServerState>('/state').catch(() => undefined);
      setState(response?.data);
      if (response) updateDeviceState({ clockOffsetMs: response.data.clockOffsetMs });
    }
    void pollState();
    const timer = setInterval(() => void pollState(), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  const latestPush = JSON.stringify(state?.pushes[0]);
  useEffect(() => {
    window.dispatchEvent(new Event('push-received'));
  }, [latestPush]);

  return state;
}

export async function updateControls(
  { emails, pushes, ...controls }: DevServerState,
  changes: Partial<DevControls>,
): Promise<void> {
  await http.put('/controls', { ...controls, ...changes });
}

export async function runScheduledTasks(): Promise<void> {
  await http.put('/task-run');
}

export async function signInAs(login: TestLogin): Promise<void> {
  const { data } = await http.post<{ token: string }>('/sign-in', login);
  updateDeviceState({ token: data.token });
  window.addEventListener('pagehide', () => sessionStorage.removeItem('query-cache'));
  window.location.assign('/');
}

export async function getWorkCoordinates(): Promise<Coordinates> {
  const headers = { Authorization: `Bearer ${getDeviceState().token}` };
  return (await http.get<Coordinates>('/work-coordinates', { headers })).data;
}
