import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { VerificationBadge } from '@/components/candidates/CandidateBadges';
import { ReliabilityBadge } from '@/components/reliability/ReliabilityBadge';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { Row } from '@/components/ui/Stack';
import { useOpenOfferForm } from '@/hooks/offers';
import { useFormat } from '@/lib/i18n/use-format';
import type { CandidateDetail } from '@/shared/schemas/candidates';

export function FavoriteCard({ candidate }: { candidate: CandidateDetail }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const navigation = useNavigation();
  const openOfferForm = useOpenOfferForm();
  const { id, name, profession, lastShift } = candidate;
  const history = lastShift
    ? t('favorites.lastShift', { date: formatDate(lastShift.startsAt, 'short') })
    : t('favorites.noShiftYet');

  return (
    <Card
      gap="md"
      onPress={() => navigation.navigate('CandidateDetail', { id })}
      footer={
        <Button
          variant="tonal"
          icon={lastShift ? 'repeat' : 'send'}
          label={t(lastShift ? 'favorites.bookAgain' : 'offers.offerShift')}
          onPress={() => openOfferForm(candidate, { lastShift })}
        />
      }
    >
      <CardHeader
        leading={<Avatar name={name} />}
        title={name}
        subtitle={`${t(`common.shortProfessions.${profession}`)} · ${history}`}
      />
      <Row wrap gap="xs">
        <VerificationBadge isVerified={candidate.isVerified} />
        <ReliabilityBadge reliability={candidate.reliability} />
      </Row>
    </Card>
  );
}
