import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ApplicationCard } from '@/components/jobs/ApplicationCard';
import { ApplyFooter } from '@/components/jobs/ApplyFooter';
import { JobSummaryCard } from '@/components/jobs/JobSummaryCard';
import { useModerationItems } from '@/components/moderation/use-moderation-items';
import { OfficeFacts } from '@/components/profiles/OfficeFacts';
import { OfficeLocationCard } from '@/components/profiles/OfficeLocationCard';
import { Card } from '@/components/ui/Card';
import { MoreMenu } from '@/components/ui/MoreMenu';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useCandidateJob } from '@/hooks/jobs';
import type { CandidateJob } from '@/shared/schemas/jobs';

function canApply({ status, application }: CandidateJob): boolean {
  return status === 'open' && (application === null || application.status === 'withdrawn');
}

function JobMenu({ job }: { job: CandidateJob }): ReactNode {
  const navigation = useNavigation();
  const { createReportItem, createBlockItem } = useModerationItems();
  return (
    <MoreMenu
      items={[
        createReportItem('job', { id: job.id, name: job.title }),
        createBlockItem(job.office, () => navigation.goBack()),
      ]}
    />
  );
}

export function JobDetailScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { t } = useTranslation();
  const jobQuery = useCandidateJob(route.params.id);
  const { data } = jobQuery;
  return (
    <Screen
      title={t('jobs.job')}
      actions={data && <JobMenu job={data} />}
      footer={data && canApply(data) && <ApplyFooter job={data} />}
      onRefresh={jobQuery.refetch}
    >
      <QueryView query={jobQuery}>
        {(job) => (
          <>
            <JobSummaryCard job={job} />
            {job.application && <ApplicationCard job={job} application={job.application} />}
            <Card>
              <Text role="heading" variant="overline" isMuted>
                {t('jobs.detail.about')}
              </Text>
              <Text selectable>{job.description}</Text>
              <OfficeFacts office={job.office} />
            </Card>
            <OfficeLocationCard office={job.office} distanceMeters={job.distanceMeters} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
