import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { Credential } from '@/shared/schemas/credentials';
import { CREDENTIAL_STATUS_STYLES } from './credential-styles';
import { CredentialStatusBadge } from './CredentialStatusBadge';
import { useCredentialText } from './use-credential-text';

interface CredentialCardProps {
  credential: Credential;
  onPress: () => void;
  footer?: ReactNode;
}

export function CredentialCard({ credential, onPress, footer }: CredentialCardProps): ReactNode {
  const { t } = useTranslation();
  const { title, details } = useCredentialText(credential);
  const { status, expiresOn, rejectReason } = credential;
  const expiryKey = status === 'expired' ? 'credentials.expiredOn' : 'credentials.expiresOn';
  return (
    <Card tone={CREDENTIAL_STATUS_STYLES[status].tone} onPress={onPress} footer={footer}>
      <CardHeader
        title={title}
        subtitle={details}
        trailing={<CredentialStatusBadge status={status} />}
      />
      <Row justify="space-between">
        {rejectReason ? (
          <Text>{rejectReason}</Text>
        ) : (
          <Text variant="caption" isMuted>
            {t(expiryKey, { date: expiresOn })}
          </Text>
        )}
        <Icon name="chevron-right" isMuted />
      </Row>
    </Card>
  );
}
