import { act } from '@testing-library/react-native';
import { AppState, BackHandler, Linking } from 'react-native';

/** Replaces `module.addEventListener`, and returns the set of current listeners of `eventName`. */
function trackListeners(module, eventName) {
  const listeners = new Set<(event?) => unknown>();
  module.addEventListener = (name, listener) => {
    if (name === eventName) listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  return listeners;
}

const backListeners = trackListeners(BackHandler, 'hardwareBackPress');
const appStateListeners = trackListeners(AppState, 'change');
const linkListeners = trackListeners(Linking, 'url');

/** As on Android, the newest listener runs first, and the first that returns true ends the event. */
export async function pressBackButton() {
  await act(async () => [...backListeners].reverse().some((listener) => listener()));
}

export async function changeAppState(state: 'active' | 'background') {
  await act(async () => appStateListeners.forEach((listener) => listener(state)));
}

export async function openLink(url: string) {
  await act(async () => linkListeners.forEach((listener) => listener({ url })));
}
