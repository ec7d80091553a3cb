import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { usePushPermission } from '@/hooks/push';

/** Null while the phone allows notifications. */
export function NotificationPermissionBanner(): ReactNode {
  const { t } = useTranslation();
  const { status, enableNotifications } = usePushPermission();
  if (status === undefined || status === 'granted') return null;

  return (
    <Banner
      icon="bell-off"
      title={t('settings.notificationsOff.title')}
      body={t(`settings.notificationsOff.${status}`)}
      onPress={enableNotifications}
    />
  );
}
