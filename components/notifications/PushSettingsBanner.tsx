import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { usePushPermission } from '@/hooks/push';
import { PushPermissionBanner } from './PushPermissionBanner';

/** PushPermissionBanner, or a link to the system settings after a denial. */
export function PushSettingsBanner(): ReactNode {
  const { t } = useTranslation();
  const { status, enableNotifications } = usePushPermission();
  if (status !== 'denied') return <PushPermissionBanner />;

  return (
    <Banner
      icon="bell-off"
      title={t('settings.notificationsOff.title')}
      body={t('settings.notificationsOff.body')}
      onPress={enableNotifications}
    />
  );
}
