import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCredentialText } from '@/components/credentials/use-credential-text';
import { DocumentPage } from '@/components/documents/DocumentPage';
import { ZoomableView } from '@/components/documents/ZoomableView';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { VerifiedCredential } from '@/shared/schemas/credentials';

type DocumentScreenProps = StaticScreenProps<{ credential: VerifiedCredential }>;

export function DocumentScreen({ route }: DocumentScreenProps): ReactNode {
  const { t } = useTranslation();
  const { id, pageCount, expiresOn } = route.params.credential;
  const { title, details } = useCredentialText(route.params.credential);
  const [pageNumber, setPageNumber] = useState(1);

  return (
    <Screen
      title={title}
      isScrollable={false}
      footer={
        <>
          {pageCount > 1 && (
            <Row justify="space-between">
              <IconButton
                icon="arrow-left"
                label={t('credentials.viewer.previousPage')}
                isDisabled={pageNumber === 1}
                onPress={() => setPageNumber(pageNumber - 1)}
              />
              <Text variant="label" aria-live="polite">
                {t('credentials.viewer.page', { page: pageNumber, pageCount })}
              </Text>
              <IconButton
                icon="arrow-right"
                label={t('credentials.viewer.nextPage')}
                isDisabled={pageNumber === pageCount}
                onPress={() => setPageNumber(pageNumber + 1)}
              />
            </Row>
          )}
          <Column>
            <Text variant="cardTitle" align="center">
              {details}
            </Text>
            <Text isMuted align="center">
              {t('credentials.expiresOn', { date: expiresOn })}
            </Text>
          </Column>
        </>
      }
    >
      <ZoomableView key={pageNumber}>
        <DocumentPage credentialId={id} pageNumber={pageNumber} />
      </ZoomableView>
    </Screen>
  );
}
