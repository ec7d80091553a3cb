import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { useFormat } from '@/lib/i18n/use-format';
import type { AvailableBlock } from '@/shared/schemas/availability';
import { useFormatFreeTimes } from './use-format-free-times';

interface CandidateFactsProps {
  isVerified: boolean;
  block?: AvailableBlock;
}

export function CandidateFacts({ isVerified, block }: CandidateFactsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const formatFreeTimes = useFormatFreeTimes();
  const status = isVerified ? 'verified' : 'notVerified';
  return (
    <ListGroup>
      {block && (
        <ListRow
          icon="calendar"
          tone="info"
          title={t('availability.candidate.availableOn', {
            date: formatDate(block.startsAt, 'long'),
          })}
          subtitle={[formatFreeTimes(block), block.note].filter(Boolean).join(' · ')}
        />
      )}
      <ListRow
        icon={isVerified ? 'shield' : 'shield-off'}
        tone={isVerified ? 'success' : 'warning'}
        title={t(`availability.candidate.${status}`)}
        subtitle={t(`availability.candidate.${status}Body`)}
      />
    </ListGroup>
  );
}
