import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useApplyToJob } from '@/hooks/applications';
import type { CandidateJob } from '@/shared/schemas/jobs';

export function ApplyFooter({ job }: { job: CandidateJob }): ReactNode {
  const { t } = useTranslation();
  const applyToJob = useApplyToJob(job);
  return (
    <>
      <Text variant="caption" align="center" isMuted maxFontSizeMultiplier={1.5}>
        {t('jobs.detail.shares')}
      </Text>
      <Button
        size="large"
        label={job.application ? t('jobs.detail.applyAgain') : t('jobs.detail.apply')}
        isLoading={applyToJob.isPending}
        onPress={() => applyToJob.run(randomUUID())}
      />
    </>
  );
}
