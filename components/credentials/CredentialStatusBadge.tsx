import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { CREDENTIAL_STATUS_STYLES } from './credential-styles';

interface CredentialStatusBadgeProps {
  status: keyof typeof CREDENTIAL_STATUS_STYLES;
}

export function CredentialStatusBadge({ status }: CredentialStatusBadgeProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Badge label={t(`credentials.statuses.${status}`)} {...CREDENTIAL_STATUS_STYLES[status]} />
  );
}
