import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { useOpenUrl } from '@/hooks/links';

export function EmailRow({ email }: { email: string }): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  return (
    <ListRow
      icon="mail"
      title={t('messages.sendEmail')}
      subtitle={email}
      onPress={() => openUrl(`mailto:${email}`)}
    />
  );
}
