import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/i18n/use-format';
import type { AvailableBlock } from '@/shared/schemas/availability';
import { CandidateBadges } from './CandidateBadges';
import { useFormatFreeTimes } from './use-format-free-times';

interface AvailableBlockCardProps {
  block: AvailableBlock;
  /** The date that the card is listed under. */
  listDate?: string;
  onOffer: () => void;
  isOffering?: boolean;
}

export function AvailableBlockCard({
  block,
  listDate,
  onOffer,
  isOffering,
}: AvailableBlockCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatApproximateDistance } = useFormat();
  const formatFreeTimes = useFormatFreeTimes();
  const navigation = useNavigation();
  const { candidate, note } = block;
  const distance = formatApproximateDistance(candidate);

  return (
    <Card
      onPress={() => navigation.navigate('CandidateDetail', { id: candidate.id, block })}
      footer={
        <Row>
          <Row fill wrap gap="xs">
            <CandidateBadges candidate={candidate} />
          </Row>
          <Button
            variant="tonal"
            label={t('offers.offer')}
            isLoading={isOffering}
            onPress={onOffer}
          />
        </Row>
      }
    >
      <CardHeader
        leading={<Avatar name={candidate.name} />}
        title={candidate.name}
        subtitle={`${formatFreeTimes(block, listDate)} · ${distance}`}
      />
      {note !== null && <Text>{t('availability.candidate.note', { note })}</Text>}
    </Card>
  );
}
