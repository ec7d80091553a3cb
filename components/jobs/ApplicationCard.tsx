import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { useWithdrawApplication } from '@/hooks/applications';
import { useFormat } from '@/lib/i18n/use-format';
import { canChangeApplicationStatus } from '@/shared/rules/applications';
import type { Application, CandidateJob } from '@/shared/schemas/jobs';
import { APPLICATION_STATUS_STYLES, ApplicationStatusBadge } from './ApplicationStatusBadge';

/** The candidate's application to `job`, with Withdraw while that is possible. */
export function ApplicationCard({
  job,
  application,
}: {
  job: CandidateJob;
  application: Application;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const withdrawApplication = useWithdrawApplication(job);

  function confirmWithdrawal(): void {
    const confirmation = {
      title: t('jobs.detail.withdrawTitle'),
      body: t('jobs.detail.withdrawBody', { name: job.office.name }),
      confirmLabel: t('jobs.detail.withdrawConfirm'),
      isDestructive: true,
    };
    withdrawApplication.confirmAndRun(confirmation, application.id);
  }

  return (
    <Card
      tone={APPLICATION_STATUS_STYLES[application.status].tone}
      footer={
        canChangeApplicationStatus('candidate', application.status, 'withdrawn') && (
          <Button
            variant="secondary"
            label={t('jobs.detail.withdraw')}
            isLoading={withdrawApplication.isPending}
            onPress={confirmWithdrawal}
          />
        )
      }
    >
      <CardHeader
        title={t('jobs.detail.yourApplication')}
        subtitle={t('jobs.detail.sentOn', { date: formatDate(application.createdAt, 'withYear') })}
        trailing={<ApplicationStatusBadge status={application.status} />}
      />
    </Card>
  );
}
