import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useCredentials } from '@/hooks/credentials';
import { getLocalDate } from '@/shared/rules/calendar';
import { findCredentialGaps } from '@/shared/rules/credentials';
import type { Shift } from '@/shared/schemas/shifts';
import { CredentialGapRow } from './CredentialGapRow';

interface CredentialsNeededSheetProps {
  shift: Shift;
  onClose: () => void;
}

/** Names each credential that keeps the candidate from accepting `shift`. */
export function CredentialsNeededSheet({ shift, onClose }: CredentialsNeededSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: credentials } = useCredentials();
  const { profession, office } = shift;
  const date = getLocalDate(shift.startsAt);
  const gaps = credentials
    ? findCredentialGaps(credentials, { profession, region: office.region, date })
    : [];

  function openCredentials(): void {
    onClose();
    navigation.navigate('Credentials');
  }

  return (
    <Sheet
      icon="shield"
      tone="warning"
      title={t('errors.credentials_needed')}
      body={t('credentials.needed.body', { date })}
      onClose={onClose}
      footer={
        <>
          <Button size="large" label={t('credentials.needed.open')} onPress={openCredentials} />
          <Button variant="text" label={t('credentials.needed.dismiss')} onPress={onClose} />
        </>
      }
    >
      {gaps.length > 0 && (
        <ListGroup>
          {gaps.map((gap) => (
            <CredentialGapRow key={gap.type} gap={gap} region={office.region} />
          ))}
        </ListGroup>
      )}
    </Sheet>
  );
}
