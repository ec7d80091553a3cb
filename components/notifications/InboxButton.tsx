import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { useBadgeCounts } from '@/hooks/badges';

export function InboxButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { unreadNotifications } = useBadgeCounts();
  return (
    <IconButton
      icon="bell"
      label={t('common.inbox')}
      count={unreadNotifications}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
