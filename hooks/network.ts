import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import type { NetworkService } from '@/lib/device/network';

function subscribeToOnlineState(listener: () => void): () => void {
  return onlineManager.subscribe(listener);
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnlineState, () => onlineManager.isOnline());
}

/** Makes queries refetch on reconnect and on a return to the foreground. */
export function useRefetchTriggers(network: NetworkService): void {
  useEffect(() => network.subscribe((isOnline) => onlineManager.setOnline(isOnline)), [network]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);
}
