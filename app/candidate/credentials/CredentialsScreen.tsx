import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CredentialGapRow } from '@/components/credentials/CredentialGapRow';
import { CredentialSections } from '@/components/credentials/CredentialSections';
import { ExpiryBanner } from '@/components/credentials/ExpiryBanner';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Row } from '@/components/ui/Stack';
import { useCredentialGaps, useCredentials } from '@/hooks/credentials';
import { findActionableGap, type CredentialGap } from '@/shared/rules/credentials';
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
        title={t('credentials.prompt.title')}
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
  if (gaps.length === 0) return null;
  if (findActionableGap(gaps)) {
    return <Banner icon="shield" tone="info" title={t('credentials.prompt.title')} />;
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
  const actionableGap = findActionableGap(gaps);
  const hasGaps = gaps.length > 0;
  const isUnderReview = hasGaps && !actionableGap;
  const nextType = actionableGap?.type ?? 'license';
  return (
    <Row wrap>
      {hasGaps && (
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
        icon={hasGaps ? undefined : 'plus'}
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
              <ExpiryBanner credentials={credentials} />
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
