import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CandidateJobCard } from '@/components/jobs/CandidateJobCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useApplications } from '@/hooks/applications';

export function ApplicationsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const applications = useApplications();
  return (
    <Screen title={t('jobs.applications.title')} isScrollable={false}>
      <PagedList
        list={applications}
        renderItem={({ job }) => <CandidateJobCard job={job} />}
        emptyState={
          <EmptyState
            icons={['send', 'briefcase', 'star']}
            title={t('jobs.applications.emptyTitle')}
            body={t('jobs.applications.emptyBody')}
            action={{ label: t('jobs.applications.browse'), onPress: () => navigation.goBack() }}
          />
        }
      />
    </Screen>
  );
}
