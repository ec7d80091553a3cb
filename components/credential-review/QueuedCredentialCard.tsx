import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import {
  CREDENTIAL_STATUS_STYLES,
  CREDENTIAL_TYPE_ICONS,
} from '@/components/credentials/credential-styles';
import { useCredentialText } from '@/components/credentials/use-credential-text';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { QueuedCredential } from '@/shared/schemas/credentials';
import { ReviewHeader } from './ReviewHeader';

export function QueuedCredentialCard({ credential }: { credential: QueuedCredential }): ReactNode {
  const navigation = useNavigation();
  const { title, details } = useCredentialText(credential);
  const { id, status, type } = credential;
  return (
    <Card
      gap="md"
      tone={CREDENTIAL_STATUS_STYLES[status].tone}
      onPress={() => navigation.navigate('CredentialReview', { id, status })}
    >
      <ReviewHeader credential={credential} subtitle={title} />
      <Row>
        <Icon name={CREDENTIAL_TYPE_ICONS[type]} isMuted />
        <Column fill>
          <Text variant="label">{details}</Text>
        </Column>
        <Icon name="chevron-right" size="large" isMuted />
      </Row>
    </Card>
  );
}
