import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CandidateFacts } from '@/components/candidates/CandidateFacts';
import { FavoriteButton } from '@/components/favorites/FavoriteButton';
import { LastShiftCard } from '@/components/favorites/LastShiftCard';
import { useModerationItems } from '@/components/moderation/use-moderation-items';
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
import { useCandidate } from '@/hooks/candidates';
import type { AvailableBlock } from '@/shared/schemas/availability';
import type { CandidateReference } from '@/shared/schemas/shifts';

function CandidateMenu({ candidate }: { candidate: CandidateReference }): ReactNode {
  const navigation = useNavigation();
  const { createReportItem, createBlockItem } = useModerationItems();
  return (
    <MoreMenu
      items={[
        createReportItem('candidate', candidate),
        createBlockItem(candidate, () => navigation.goBack()),
      ]}
    />
  );
}

/** `block` is the search result that opened the screen. A new shift is prefilled from it. */
export function CandidateDetailScreen({
  route,
}: StaticScreenProps<{ id: string; block?: AvailableBlock }>): ReactNode {
  const { t } = useTranslation();
  const { id, block } = route.params;
  const query = useCandidate(id, block);
  const [isOfferSheetOpen, setIsOfferSheetOpen] = useState(false);

  return (
    <Screen
      title={t('availability.candidate.title')}
      actions={query.data && <CandidateMenu candidate={query.data} />}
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
