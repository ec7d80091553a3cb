import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useOfficeJobs } from '@/hooks/jobs';

export function DashboardJobs(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openJobs = useOfficeJobs('open').data;
  if (!openJobs) return null;

  return (
    <Section title={t('jobs.office.section')}>
      <ListGroup>
        {openJobs.map((job) => (
          <ListRow
            key={job.id}
            icon="briefcase"
            tone="info"
            title={job.title}
            subtitle={t('jobs.office.applicantCount', { count: job.applicantCount })}
            onPress={() => navigation.navigate('Applicants', { id: job.id })}
          />
        ))}
        <ListRow
          icon="plus"
          title={t('jobs.office.post')}
          onPress={() => navigation.navigate('JobForm', {})}
        />
      </ListGroup>
    </Section>
  );
}
