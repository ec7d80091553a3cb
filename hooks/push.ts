import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import type { PushPermission } from '@/lib/device/push';
import { useServices } from '@/lib/device/services';
import { useOpenAppLink } from './links';
import { useIsOnline } from './network';
import { useSession } from './session';

interface PushPermissionState {
  /** Undefined until the device answers. */
  status: PushPermission | undefined;
  /** Shows the system's dialog, or opens the system settings after a denial. */
  enableNotifications: () => void;
}

/** The status is read again when the app returns to the foreground. */
export function usePushPermission(): PushPermissionState {
  const services = useServices();
  const { data: status, refetch } = useQuery({
    queryKey: ['push-permission'],
    queryFn: () => services.push.getPermission(),
    networkMode: 'always',
  });

  function enableNotifications(): void {
    const request =
      status === 'denied' ? services.openSystemSettings() : services.push.requestPermission();
    void request.then(() => refetch());
  }

  return { status, enableNotifications };
}

function usePushTokenRegistration(): void {
  const { push } = useServices();
  const { api } = useSession();
  const { status } = usePushPermission();
  const isOnline = useIsOnline();

  useEffect(() => {
    async function registerToken(): Promise<void> {
      const token = await push.getToken();
      if (token) await api.put('/me/push-token', { token });
    }
    // A failed registration is repeated at the next reconnect or launch.
    if (status === 'granted' && isOnline) registerToken().catch(() => {});
  }, [status, isOnline, push, api]);
}

/** Registers the device, opens tapped notifications, and refetches queries when one arrives. */
export function usePushNotifications(): void {
  const { t } = useTranslation();
  const { push } = useServices();
  const queryClient = useQueryClient();
  const openAppLink = useOpenAppLink();
  const openLink = useEffectEvent((link: string) => openAppLink(link));
  const channelName = t('notifications.channelName');
  usePushTokenRegistration();

  useEffect(() => void push.configure(channelName), [push, channelName]);

  useEffect(() => {
    const launchLink = push.consumeLaunchLink();
    // The root navigator accepts actions after its own effects, which run after this one.
    if (launchLink) queueMicrotask(() => openLink(launchLink));
    return push.subscribe({
      onReceived: () => void queryClient.invalidateQueries(),
      onOpened: (link) => {
        // The linked screen may already be open, with data from before the notification.
        void queryClient.invalidateQueries();
        openLink(link);
      },
    });
  }, [push, queryClient]);
}
