import * as SplashScreen from 'expo-splash-screen';
import { Linking } from 'react-native';
import { systemClock } from '@/shared/clock';
import { readBuildSettings } from './build-settings';
import { deviceCalendar } from './calendar';
import { DeviceDateTimePicker } from './date-time-picker';
import { deviceDocuments } from './documents';
import { deviceHaptics } from './haptics';
import { deviceLocation } from './location';
import { createDeviceMap } from './map';
import { deviceNetwork } from './network';
import { devicePush } from './push';
import type { Services } from './services';
import { deviceShare } from './share';
import { deviceStorage, deviceTokenStore } from './storage';

export function createDeviceServices(): Services {
  const settings = readBuildSettings();
  void SplashScreen.preventAutoHideAsync();
  return {
    apiConfig: { baseURL: settings.apiBaseUrl },
    clock: systemClock,
    tokenStore: deviceTokenStore,
    storage: deviceStorage,
    network: deviceNetwork,
    haptics: deviceHaptics,
    location: deviceLocation,
    documents: deviceDocuments,
    push: devicePush,
    share: deviceShare,
    calendar: deviceCalendar,
    openUrl: (url) => Linking.openURL(url),
    openSystemSettings: () => Linking.openSettings(),
    hideSplashScreen: SplashScreen.hide,
    DateTimePicker: DeviceDateTimePicker,
    Map: createDeviceMap(settings),
  };
}
