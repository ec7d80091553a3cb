import type { Services } from '@/lib/device/services';
import { i18n } from '@/lib/i18n';
import { AxiosError, getAdapter, type AxiosAdapter } from 'axios';
import { getDeviceState, subscribeToDeviceState, updateDeviceState } from '../device-state';
import { downloadFile } from './download-file';
import { fakeCalendar } from './fake-calendar';
import { fakeDocuments } from './fake-documents';
import { fakePushService } from './fake-push-service';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeMap } from './FakeMap';

const sendUnlessOffline: AxiosAdapter = (config) =>
  getDeviceState().isOnline
    ? getAdapter('xhr')(config)
    : Promise.reject(
        new AxiosError('deviceState.isOnline is false', AxiosError.ERR_NETWORK, config),
      );

subscribeToDeviceState(() => {
  const { language } = getDeviceState();
  if (language && language !== i18n.language) void i18n.changeLanguage(language);
});

/** State lives in sessionStorage, so that two tabs hold two users. */
export const previewServices: Services = {
  apiConfig: { baseURL: getDeviceState().apiBaseUrl, adapter: sendUnlessOffline },
  clock: { now: () => new Date(Date.now() + getDeviceState().clockOffsetMs) },
  tokenStore: {
    readToken: async () => getDeviceState().token,
    writeToken: async (token) => updateDeviceState({ token }),
    deleteToken: async () => updateDeviceState({ token: null }),
    readSignedOutTokens: async () => getDeviceState().signedOutTokens,
    writeSignedOutTokens: async (signedOutTokens) => updateDeviceState({ signedOutTokens }),
  },
  storage: {
    getItem: async (key) => sessionStorage.getItem(key),
    setItem: async (key, value) => sessionStorage.setItem(key, value),
    removeItem: async (key) => sessionStorage.removeItem(key),
  },
  network: {
    subscribe(listener) {
      listener(getDeviceState().isOnline);
      return subscribeToDeviceState(() => listener(getDeviceState().isOnline));
    },
  },
  haptics: { playSuccess() {}, playError() {} },
  location: { getCurrentLocation: async () => getDeviceState().location },
  documents: fakeDocuments,
  push: fakePushService,
  share: {
    shareTextFile: async ({ name, mimeType, content }) => downloadFile(name, mimeType, content),
  },
  calendar: fakeCalendar,
  openUrl: async (url) => void window.open(url),
  openSystemSettings: async () => updateDeviceState({ pushPermission: 'granted' }),
  hideSplashScreen() {},
  DateTimePicker: FakeDateTimePicker,
  Map: FakeMap,
};
