import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { useConfirmSignOut } from '@/hooks/settings';
import { useUser } from '@/hooks/user';

export function SignOutRow(): ReactNode {
  const { t } = useTranslation();
  const { email } = useUser();
  const confirmSignOut = useConfirmSignOut();
  return (
    <ListRow
      icon="log-out"
      title={t('settings.signOut.label')}
      subtitle={email}
      trailing={null}
      onPress={confirmSignOut}
    />
  );
}
