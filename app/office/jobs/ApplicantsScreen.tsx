import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ApplicantCard } from '@/components/jobs/ApplicantCard';
import { JobSummaryCard } from '@/components/jobs/JobSummaryCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { MoreMenu } from '@/components/ui/MoreMenu';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useApplicants } from '@/hooks/applications';
import { useConfirmCloseJob, useOfficeJob } from '@/hooks/jobs';

export function ApplicantsScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const jobId = route.params.id;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const job = useOfficeJob(jobId).data;
  const applicants = useApplicants(jobId);
  const confirmCloseJob = useConfirmCloseJob(jobId);
  const isOpen = job?.status === 'open';

  function handleHired(): void {
    if (isOpen) confirmCloseJob();
  }

  return (
    <Screen
      title={t('jobs.applicants.title')}
      isScrollable={false}
      actions={
        isOpen && (
          <MoreMenu
            items={[
              {
                icon: 'edit-2',
                title: t('jobs.office.edit'),
                onPress: () => navigation.navigate('JobForm', { job }),
              },
              {
                icon: 'lock',
                tone: 'error',
                title: t('jobs.office.close'),
                onPress: confirmCloseJob,
              },
            ]}
          />
        )
      }
    >
      <PagedList
        list={applicants}
        header={job && <JobSummaryCard job={job} />}
        renderItem={(applicant) => <ApplicantCard applicant={applicant} onHired={handleHired} />}
        emptyState={
          <EmptyState
            icons={['users', 'bell', 'file-text']}
            title={t(`jobs.applicants.empty.${job?.status ?? 'open'}.title`)}
            body={t(`jobs.applicants.empty.${job?.status ?? 'open'}.body`)}
          />
        }
      />
    </Screen>
  );
}
