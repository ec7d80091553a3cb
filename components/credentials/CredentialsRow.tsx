import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { useCredentialGaps } from '@/hooks/credentials';
import { findPrimaryGap } from '@/shared/rules/credentials';
import { CREDENTIAL_STATUS_STYLES } from './credential-styles';
import { CredentialStatusBadge } from './CredentialStatusBadge';
import { useExpiryNotice } from './use-expiry-notice';

export function CredentialsRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const gaps = useCredentialGaps();
  const expiryNotice = useExpiryNotice();
  const status = findPrimaryGap(gaps ?? [])?.reason ?? 'verified';
  return (
    <ListRow
      icon="shield"
      tone={gaps && CREDENTIAL_STATUS_STYLES[status].tone}
      title={t('credentials.title')}
      subtitle={expiryNotice?.title ?? t('credentials.rowSubtitle')}
      trailing={gaps && <CredentialStatusBadge status={status} />}
      onPress={() => navigation.navigate('Credentials')}
    />
  );
}
