import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOfficeReliability } from '@/hooks/reliability';
import { ReliabilityCard } from './ReliabilityCard';

function describeApprovalTime(t: TFunction, minutes: number | null): string {
  if (minutes === null) return t('reliability.approvalTime.none');
  if (minutes < 60) return t('reliability.approvalTime.underAnHour');
  const hours = Math.round(minutes / 60);
  if (hours < 48) return t('reliability.approvalTime.hours', { count: hours });
  return t('reliability.approvalTime.days', { count: Math.round(hours / 24) });
}

/** Supplementary content: it renders nothing until its own request succeeds. */
export function OfficeReliabilityCard({ officeId }: { officeId: string }): ReactNode {
  const { t } = useTranslation();
  const reliability = useOfficeReliability(officeId).data;
  if (!reliability) return null;

  return (
    <ReliabilityCard
      title={t('reliability.officeTitle')}
      isNew={reliability.isNew}
      metrics={[
        {
          icon: 'check-circle',
          label: t('reliability.completed.label'),
          definition: t('reliability.completed.definition'),
          value: String(reliability.completedShiftCount),
        },
        {
          icon: 'clock',
          label: t('reliability.lateCancellations.label'),
          definition: t('reliability.lateCancellations.definition'),
          value: String(reliability.lateCancellationCount),
        },
        {
          icon: 'check-square',
          label: t('reliability.approvalTime.label'),
          definition: t('reliability.approvalTime.definition'),
          value: describeApprovalTime(t, reliability.medianApprovalMinutes),
        },
      ]}
    />
  );
}
