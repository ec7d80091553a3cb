import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CandidateJobCard } from '@/components/jobs/CandidateJobCard';
import { JobFilterSheet } from '@/components/jobs/JobFilterSheet';
import { ChipGroup } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useJobFeed, type JobFilters } from '@/hooks/jobs';
import { useCandidateProfile } from '@/hooks/user';
import { JOB_SCHEDULES } from '@/shared/enums';

export function JobFeedScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useCandidateProfile();
  const [filters, setFilters] = useState<JobFilters>({});
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const jobFeed = useJobFeed(filters);
  const { profession = profile.profession, radius = profile.radius } = filters;
  const scheduleOptions = [
    { value: undefined, label: t('jobs.feed.all') },
    ...JOB_SCHEDULES.map((value) => ({ value, label: t(`jobs.schedules.${value}`) })),
  ];

  return (
    <Screen
      title={t('jobs.title')}
      overline={t('feed.overline', {
        profession: t(`common.shortProfessions.${profession}`),
        radius,
        unit: profile.radiusUnit,
      })}
      isScrollable={false}
      actions={
        <IconButton
          icon="sliders"
          label={t('jobs.feed.filters')}
          isActive={profession !== profile.profession || radius !== profile.radius}
          onPress={() => setIsFilterSheetOpen(true)}
        />
      }
    >
      <PagedList
        list={jobFeed}
        renderItem={(job) => <CandidateJobCard job={job} />}
        header={
          <>
            <ListGroup>
              <ListRow
                icon="send"
                tone="info"
                title={t('jobs.applications.title')}
                onPress={() => navigation.navigate('Applications')}
              />
            </ListGroup>
            <ChipGroup
              options={scheduleOptions}
              value={filters.schedule}
              onChange={(schedule) => setFilters({ ...filters, schedule })}
            />
          </>
        }
        emptyState={
          <EmptyState
            icons={['briefcase', 'map-pin', 'search']}
            title={t('jobs.feed.emptyTitle')}
            body={t('jobs.feed.emptyBody')}
            action={{
              label: t('jobs.feed.changeFilters'),
              onPress: () => setIsFilterSheetOpen(true),
            }}
          />
        }
      />
      {isFilterSheetOpen && (
        <JobFilterSheet
          filters={filters}
          onChange={setFilters}
          onClose={() => setIsFilterSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
