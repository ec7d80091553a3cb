import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { Row } from '@/components/ui/Stack';
import { useDistanceUnit } from '@/hooks/user';
import { useFormat } from '@/lib/i18n/use-format';
import type { CandidateJob } from '@/shared/schemas/jobs';
import { APPLICATION_STATUS_STYLES, ApplicationStatusBadge } from './ApplicationStatusBadge';
import { SalaryRange } from './SalaryRange';

export function CandidateJobCard({ job }: { job: CandidateJob }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDistance } = useFormat();
  const navigation = useNavigation();
  const { office, application } = job;
  const distance = formatDistance(job.distanceMeters, useDistanceUnit());

  return (
    <Card
      tone={application ? APPLICATION_STATUS_STYLES[application.status].tone : undefined}
      onPress={() => navigation.navigate('JobDetail', { id: job.id })}
    >
      <CardHeader
        title={job.title}
        subtitle={`${office.name} · ${office.city} · ${distance}`}
        trailing={application && <ApplicationStatusBadge status={application.status} />}
      />
      <SalaryRange job={job} />
      <Row wrap>
        <Badge icon="clock" label={t(`jobs.schedules.${job.schedule}`)} />
        <Badge
          icon="calendar"
          label={t('jobs.postedOn', { date: formatDate(job.createdAt, 'short') })}
        />
        {job.status === 'closed' && <Badge icon="lock" label={t('jobs.office.closed')} />}
      </Row>
    </Card>
  );
}
