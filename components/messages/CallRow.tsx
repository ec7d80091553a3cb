import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { useOpenUrl } from '@/hooks/links';
import { useUser } from '@/hooks/user';
import { formatPhoneNumber } from '@/shared/rules/phone';

export function CallRow({ phone }: { phone: string }): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const isCandidate = useUser().role === 'candidate';
  return (
    <ListRow
      icon="phone"
      title={isCandidate ? t('messages.callOffice') : t('messages.callCandidate')}
      subtitle={formatPhoneNumber(phone)}
      onPress={() => openUrl(`tel:${phone}`)}
    />
  );
}
