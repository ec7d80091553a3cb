import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createLink } from '@/shared/links';

/** 'undetermined' while the system's permission dialog can still be shown. */
export type PushPermission = 'undetermined' | 'granted' | 'denied';

interface PushListeners {
  /** A notification arrived while the app was in the foreground. */
  onReceived: () => void;
  onOpened: (link: string) => void;
}

export interface PushService {
  /** Enables banners in the foreground, and creates or renames Android's channel. */
  configure(channelName: string): Promise<void>;
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<void>;
  /** Null when the device cannot register, as in a build without push configuration. */
  getToken(): Promise<string | null>;
  /** The link of the notification that launched the app. Each link is returned once. */
  consumeLaunchLink(): string | undefined;
  /** Returns the unsubscribe function. */
  subscribe(listeners: PushListeners): () => void;
}

/** Equals `defaultChannel` of the expo-notifications plugin in app.config.ts. */
const ANDROID_CHANNEL_ID = 'default';

/** Clears the stored response, so that the next sign-in does not open its link again. */
function consumeLink({ notification }: Notifications.NotificationResponse): string {
  Notifications.clearLastNotificationResponse();
  const link = notification.request.content.data?.link;
  return typeof link === 'string' ? link : createLink('Inbox');
}

export const devicePush: PushService = {
  async configure(channelName) {
    Notifications.setNotificationHandler({
      handleNotification: () =>
        Promise.resolve({
          shouldShowBanner: true,
          shouldShowList: true,
          shouldPlaySound: true,
          shouldSetBadge: false,
        }),
    });
    if (Platform.OS !== 'android') return;
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
  },

  async getPermission() {
    const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
    // Android 13 and later report the status 'denied' before the first request.
    return canAskAgain && !granted ? 'undetermined' : 'denied';
  },

  async requestPermission() {
    await Notifications.requestPermissionsAsync();
  },

  getToken: () =>
    Notifications.getDevicePushTokenAsync().then(
      (token) => String(token.data),
      () => null,
    ),

  consumeLaunchLink() {
    const response = Notifications.getLastNotificationResponse();
    return response ? consumeLink(response) : undefined;
  },

  subscribe({ onReceived, onOpened }) {
    const subscriptions = [
      Notifications.addNotificationReceivedListener(onReceived),
      Notifications.addNotificationResponseReceivedListener((response) =>
        onOpened(consumeLink(response)),
      ),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
