import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReliabilityBadge } from '@/components/reliability/ReliabilityBadge';
import { Badge } from '@/components/ui/Badge';
import type { CandidateListing } from '@/shared/schemas/candidates';

export function VerificationBadge({ isVerified }: { isVerified: boolean }): ReactNode {
  const { t } = useTranslation();
  return isVerified ? (
    <Badge icon="shield" tone="success" label={t('availability.candidate.verified')} />
  ) : (
    <Badge icon="shield-off" tone="warning" label={t('availability.candidate.notVerified')} />
  );
}

/** The children of a wrapping Row. */
export function CandidateBadges({ candidate }: { candidate: CandidateListing }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <VerificationBadge isVerified={candidate.isVerified} />
      {candidate.isFavorite && <Badge icon="heart" tone="info" label={t('favorites.badge')} />}
      <ReliabilityBadge reliability={candidate.reliability} />
    </>
  );
}
