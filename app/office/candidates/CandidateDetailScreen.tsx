import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CandidateFacts } from '@/components/candidates/CandidateFacts';
import { FavoriteButton } from '@/components/favorites/FavoriteButton';
import { LastShiftCard } from '@/components/favorites/LastShiftCard';
import { OfferSheet } from '@/components/offers/OfferSheet';
import { CandidateOverview } from '@/components/profiles/CandidateOverview';
import { CandidateReliabilityCard } from '@/components/reliability/CandidateReliabilityCard';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { MoreMenu } from '@/components/ui/MoreMenu';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Row } from '@/components/ui/Stack';
import { useConfirmBlock } from '@/hooks/blocks';
import { useCachedAvailableBlock, useCandidate } from '@/hooks/candidates';
import type { CandidateReference } from '@/shared/schemas/shifts';

function CandidateMenu({ id, name }: CandidateReference): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmBlock = useConfirmBlock();
  return (
    <MoreMenu
      items={[
        {
          icon: 'flag',
          title: t('availability.candidate.report'),
          onPress: () =>
            navigation.navigate('Report', {
              subjectType: 'candidate',
              subjectId: id,
              subjectName: name,
            }),
        },
        {
          icon: 'slash',
          tone: 'error',
          title: t('availability.candidate.block'),
          onPress: () => confirmBlock({ id, name }, () => navigation.goBack()),
        },
      ]}
    />
  );
}

/** `blockId` is the search result that opened the screen. A new shift is prefilled from it. */
export function CandidateDetailScreen({
  route,
}: StaticScreenProps<{ id: string; blockId?: string }>): ReactNode {
  const { t } = useTranslation();
  const { id, blockId } = route.params;
  const block = useCachedAvailableBlock(blockId);
  const query = useCandidate(id, block);
  const [isOfferSheetOpen, setIsOfferSheetOpen] = useState(false);

  return (
    <Screen
      title={t('availability.candidate.title')}
      actions={query.data && <CandidateMenu id={id} name={query.data.name} />}
      onRefresh={query.refetch}
      footer={
        query.data && (
          <Row gap="md">
            <FavoriteButton candidateId={id} />
            <Button
              fill
              size="large"
              icon="send"
              label={t('offers.offerShift')}
              onPress={() => setIsOfferSheetOpen(true)}
            />
          </Row>
        )
      }
    >
      <QueryView query={query}>
        {(candidate) => (
          <>
            <Card variant="brand" gap="md">
              <CandidateOverview candidate={candidate} />
            </Card>
            <CandidateFacts isVerified={candidate.isVerified} block={block} />
            <CandidateReliabilityCard reliability={candidate.reliability} />
            {candidate.lastShift && (
              <Section title={t('favorites.lastShiftTitle')}>
                <LastShiftCard candidate={candidate} lastShift={candidate.lastShift} />
              </Section>
            )}
            {isOfferSheetOpen && (
              <OfferSheet
                candidate={candidate}
                block={block}
                onClose={() => setIsOfferSheetOpen(false)}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
