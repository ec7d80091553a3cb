import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import type { CandidateReliability } from '@/shared/schemas/reliability';

/** "24 of 25 shifts", or "New". */
export function ReliabilityBadge({
  reliability,
}: {
  reliability: CandidateReliability;
}): ReactNode {
  const { t } = useTranslation();
  const { isNew, workedShiftCount, lateCancellationCount, noShowCount } = reliability;
  if (isNew) return <Badge icon="star" label={t('reliability.new')} />;

  const totalCount = workedShiftCount + lateCancellationCount + noShowCount;
  return (
    <Badge
      icon="check"
      label={t('reliability.summary', { workedCount: workedShiftCount, totalCount })}
    />
  );
}
