import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import type { VerifiedCredential } from '@/shared/schemas/credentials';
import { useCredentialText } from './use-credential-text';

interface VerifiedCredentialRowProps {
  credential: VerifiedCredential;
  canOpenFile?: boolean;
}

interface VerifiedCredentialListProps {
  credentials: VerifiedCredential[];
  canOpenFiles?: boolean;
}

function VerifiedCredentialRow({ credential, canOpenFile }: VerifiedCredentialRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title, details } = useCredentialText(credential);
  return (
    <ListRow
      icon="check-circle"
      tone="success"
      title={title}
      subtitle={`${details}\n${t('credentials.verifiedUntil', { date: credential.expiresOn })}`}
      onPress={canOpenFile ? () => navigation.navigate('Document', { credential }) : undefined}
    />
  );
}

export function VerifiedCredentialList({
  credentials,
  canOpenFiles,
}: VerifiedCredentialListProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListGroup>
      {credentials.length === 0 && (
        <ListRow icon="shield-off" title={t('credentials.noneVerified')} />
      )}
      {credentials.map((credential) => (
        <VerifiedCredentialRow
          key={credential.id}
          credential={credential}
          canOpenFile={canOpenFiles}
        />
      ))}
    </ListGroup>
  );
}
