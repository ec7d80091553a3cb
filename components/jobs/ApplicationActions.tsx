import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { Text } from '@/components/ui/Text';
import { useFeedback } from '@/hooks/feedback';
import { useApplicationActions } from '@/hooks/jobs';
import { useFormat } from '@/lib/i18n/use-format';
import { canChangeApplicationStatus } from '@/shared/rules/applications';
import type { Application, CandidateJob } from '@/shared/schemas/jobs';
import { APPLICATION_STATUS_STYLES, ApplicationStatusBadge } from './ApplicationStatusBadge';

export function ApplyFooter({ job }: { job: CandidateJob }): ReactNode {
  const { t } = useTranslation();
  const { apply } = useApplicationActions(job);
  return (
    <>
      <Text variant="caption" align="center" isMuted maxFontSizeMultiplier={1.5}>
        {t('jobs.detail.shares')}
      </Text>
      <Button
        size="large"
        label={job.application ? t('jobs.detail.applyAgain') : t('jobs.detail.apply')}
        isLoading={apply.isPending}
        onPress={() => apply.run(randomUUID())}
      />
    </>
  );
}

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
  const { requestConfirmation } = useFeedback();
  const { withdraw } = useApplicationActions(job);

  async function confirmWithdrawal(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('jobs.detail.withdrawTitle'),
      body: t('jobs.detail.withdrawBody', { name: job.office.name }),
      confirmLabel: t('jobs.detail.withdrawConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) withdraw.run(application.id);
  }

  return (
    <Card
      tone={APPLICATION_STATUS_STYLES[application.status].tone}
      footer={
        canChangeApplicationStatus('candidate', application.status, 'withdrawn') && (
          <Button
            variant="secondary"
            label={t('jobs.detail.withdraw')}
            isLoading={withdraw.isPending}
            onPress={confirmWithdrawal}
          />
        )
      }
    >
      <CardHeader
        title={t('jobs.detail.yourApplication')}
        subtitle={formatDate(application.createdAt, 'withYear')}
        trailing={<ApplicationStatusBadge status={application.status} />}
      />
    </Card>
  );
}
