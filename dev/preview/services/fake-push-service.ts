import type { PushService } from '@/lib/device/push';
import { getDeviceState, updateDeviceState } from '../device-state';

/** Listens on `window` for 'push-received', and for 'push-opened' with the link as its `detail`. */
export const fakePushService: PushService = {
  async configure() {},
  getPermission: async () => getDeviceState().pushPermission,
  requestPermission: async () => updateDeviceState({ pushPermission: 'granted' }),
  getToken: async () => 'preview-push-token',
  consumeLaunchLink: () => undefined,
  subscribe({ onReceived, onOpened }) {
    const handleOpened = (event: Event): void => onOpened((event as CustomEvent<string>).detail);
    window.addEventListener('push-received', onReceived);
    window.addEventListener('push-opened', handleOpened);
    return () => {
      window.removeEventListener('push-received', onReceived);
      window.removeEventListener('push-opened', handleOpened);
    };
  },
};
