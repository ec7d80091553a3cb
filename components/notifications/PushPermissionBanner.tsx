import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { usePushPermission } from '@/hooks/push';
import { useUser } from '@/hooks/user';

/** Gives the reason for notifications before the system's dialog, until the user answers that dialog. */
export function PushPermissionBanner(): ReactNode {
  const { t } = useTranslation();
  const { role } = useUser();
  const { status, enableNotifications } = usePushPermission();
  if (status !== 'undetermined' || role === 'coordinator') return null;
  return (
    <Banner
      icon="bell"
      tone="info"
      title={t('notifications.permission.title')}
      body={t(`notifications.permission.${role}`)}
      onPress={enableNotifications}
    />
  );
}
