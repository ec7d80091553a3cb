import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { useDeletionDueTime } from '@/hooks/privacy';
import { useUser } from '@/hooks/user';

/** Renders nothing unless the user has a pending deletion request. */
export function DeletionBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deletionRequestedAt } = useUser();
  const dueAt = useDeletionDueTime();
  if (!deletionRequestedAt) return null;

  return (
    <Banner
      icon="trash-2"
      tone="error"
      title={t('privacy.pendingTitle', { dueAt })}
      body={t('privacy.pendingBody')}
      onPress={() => navigation.navigate('DeleteAccount')}
    />
  );
}
