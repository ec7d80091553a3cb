import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OfficeJobCard } from '@/components/jobs/OfficeJobCard';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useOfficeJobs } from '@/hooks/jobs';
import { useOffice } from '@/hooks/user';
import { JOB_STATUSES, type JobStatus } from '@/shared/enums';

export function OfficeJobsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const office = useOffice();
  const [status, setStatus] = useState<JobStatus>('open');
  const officeJobs = useOfficeJobs(status);
  const statusOptions = JOB_STATUSES.map((value) => ({
    value,
    label: t(`jobs.statuses.${value}`),
  }));

  function openJobForm(): void {
    // The form returns to this screen, where the new job is in the open list.
    setStatus('open');
    navigation.navigate('JobForm', {});
  }

  return (
    <Screen
      title={t('jobs.title')}
      overline={office.name}
      isScrollable={false}
      footer={
        <Button size="large" icon="plus" label={t('jobs.office.post')} onPress={openJobForm} />
      }
    >
      <PagedList
        list={officeJobs}
        header={<SegmentedControl options={statusOptions} value={status} onChange={setStatus} />}
        renderItem={(job) => <OfficeJobCard job={job} />}
        emptyState={
          <EmptyState
            icons={
              status === 'open'
                ? ['briefcase', 'user-plus', 'award']
                : ['archive', 'briefcase', 'users']
            }
            title={t(`jobs.office.empty.${status}.title`)}
            body={t(`jobs.office.empty.${status}.body`)}
          />
        }
      />
    </Screen>
  );
}
