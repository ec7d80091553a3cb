import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CredentialGapRow } from '@/components/credentials/CredentialGapRow';
import { CredentialSections } from '@/components/credentials/CredentialSections';
import { useExpiryNotice } from '@/components/credentials/use-expiry-notice';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Row } from '@/components/ui/Stack';
import { useCredentialGaps, useCredentials } from '@/hooks/credentials';
import { findPrimaryGap, type CredentialGap } from '@/shared/rules/credentials';
import type { Credential } from '@/shared/schemas/credentials';

interface GapProps {
  gaps: CredentialGap<Credential>[];
}

function EmptyCredentials({ gaps }: GapProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <EmptyState
        icons={['shield', 'award', 'heart']}
        title={t('credentials.prompt.missing')}
        body={t('credentials.list.emptyBody')}
      />
      <ListGroup>
        {gaps.map((gap) => (
          <CredentialGapRow key={gap.type} gap={gap} />
        ))}
      </ListGroup>
    </>
  );
}

function GapBanner({ gaps }: GapProps): ReactNode {
  const { t } = useTranslation();
  const reason = findPrimaryGap(gaps)?.reason;
  if (!reason) return null;
  if (reason !== 'pending') {
    const tone = reason === 'missing' ? 'info' : 'warning';
    return <Banner icon="shield" tone={tone} title={t(`credentials.prompt.${reason}`)} />;
  }
  return (
    <Banner
      icon="clock"
      tone="info"
      title={t('credentials.list.reviewTitle')}
      body={t('credentials.list.reviewBody')}
    />
  );
}

/** Onboarding ends on this screen, so it leads on to the shifts until every card is verified. */
function FooterButtons({ gaps }: GapProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const primaryGap = findPrimaryGap(gaps);
  const isUnderReview = primaryGap?.reason === 'pending';
  const nextType = primaryGap?.type ?? 'license';
  return (
    <Row wrap>
      {primaryGap && (
        <Button
          fill
          size="large"
          variant={isUnderReview ? 'primary' : 'secondary'}
          label={t('credentials.list.browseShifts')}
          onPress={() =>
            navigation.navigate('CandidateTabs', { screen: 'ShiftFeed' }, { pop: true })
          }
        />
      )}
      <Button
        fill
        size="large"
        variant={isUnderReview ? 'secondary' : 'primary'}
        icon={primaryGap ? undefined : 'plus'}
        label={t('credentials.list.add')}
        onPress={() => navigation.navigate('AddCredential', { type: nextType })}
      />
    </Row>
  );
}

export function CredentialsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useCredentials();
  const gaps = useCredentialGaps() ?? [];
  const expiryNotice = useExpiryNotice();

  return (
    <Screen
      title={t('credentials.title')}
      onRefresh={query.refetch}
      footer={<FooterButtons gaps={gaps} />}
    >
      <QueryView query={query} skeleton="rows">
        {(credentials) =>
          credentials.length === 0 ? (
            <EmptyCredentials gaps={gaps} />
          ) : (
            <>
              <GapBanner gaps={gaps} />
              {expiryNotice && <Banner icon="alert-triangle" {...expiryNotice} />}
              <CredentialSections credentials={credentials} gaps={gaps} />
              <Section title={t('credentials.readers.section')}>
                <ListGroup>
                  <ListRow
                    icon="lock"
                    title={t('credentials.readers.title')}
                    subtitle={t('credentials.readers.subtitle')}
                    onPress={() => navigation.navigate('CredentialReaders')}
                  />
                </ListGroup>
              </Section>
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
