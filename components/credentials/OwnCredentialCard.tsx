import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useRemoveCredential } from '@/hooks/credentials';
import type { Credential } from '@/shared/schemas/credentials';
import { getRenewalPrefill, getReplacementPrefill } from './credential-prefill';
import { CredentialCard } from './CredentialCard';
import { useCredentialText } from './use-credential-text';

interface OwnCredentialCardProps {
  credential: Credential;
  needsRenewal: boolean;
}

/** A candidate's card, with a sheet to renew it, upload it again or remove it. */
export function OwnCredentialCard({ credential, needsRenewal }: OwnCredentialCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title, details } = useCredentialText(credential);
  const removeCredential = useRemoveCredential(credential.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isReplaceable = credential.status === 'pending' || credential.status === 'rejected';
  const formAction = isReplaceable ? 'uploadAgain' : 'renew';
  const formLabel = t(`credentials.actions.${formAction}`);

  function openForm(): void {
    setIsSheetOpen(false);
    navigation.navigate(
      'AddCredential',
      isReplaceable ? getReplacementPrefill(credential) : getRenewalPrefill(credential),
    );
  }

  function confirmRemoval(): void {
    setIsSheetOpen(false);
    removeCredential.confirmAndRun({
      title: t('credentials.list.removeTitle'),
      body: t('credentials.list.removeBody'),
      confirmLabel: t('credentials.actions.remove'),
      isDestructive: true,
    });
  }

  return (
    <>
      <CredentialCard
        credential={credential}
        onPress={() => setIsSheetOpen(true)}
        footer={
          (needsRenewal || credential.status === 'rejected') && (
            <Button variant="secondary" label={formLabel} onPress={openForm} />
          )
        }
      />
      {isSheetOpen && (
        <Sheet title={title} body={details} onClose={() => setIsSheetOpen(false)}>
          <ListGroup>
            <ListRow
              icon={isReplaceable ? 'upload' : 'refresh-cw'}
              tone="info"
              title={formLabel}
              subtitle={t(`credentials.list.${formAction}Hint`)}
              onPress={openForm}
            />
            <ListRow
              icon="trash-2"
              tone="error"
              title={t('credentials.actions.remove')}
              onPress={confirmRemoval}
            />
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}
