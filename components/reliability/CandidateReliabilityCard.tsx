import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CandidateReliability } from '@/shared/schemas/reliability';
import { ReliabilityCard } from './ReliabilityCard';

export function CandidateReliabilityCard({
  reliability,
}: {
  reliability: CandidateReliability;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <ReliabilityCard
      title={t('reliability.title')}
      isNew={reliability.isNew}
      metrics={[
        {
          icon: 'check-circle',
          label: t('reliability.worked.label'),
          definition: t('reliability.worked.definition'),
          value: String(reliability.workedShiftCount),
        },
        {
          icon: 'clock',
          label: t('reliability.lateCancellations.label'),
          definition: t('reliability.lateCancellations.definition'),
          value: String(reliability.lateCancellationCount),
        },
        {
          icon: 'user-x',
          label: t('reliability.noShows.label'),
          definition: t('reliability.noShows.definition'),
          value: String(reliability.noShowCount),
        },
      ]}
    />
  );
}
