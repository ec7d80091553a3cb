import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { OfficeJob } from '@/shared/schemas/jobs';
import { SalaryRange } from './SalaryRange';

export function OfficeJobCard({ job }: { job: OfficeJob }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasNewApplicants = job.status === 'open' && job.newApplicantCount > 0;
  return (
    <Card
      tone={hasNewApplicants ? 'info' : undefined}
      onPress={() => navigation.navigate('Applicants', { id: job.id })}
    >
      <CardHeader
        title={job.title}
        subtitle={`${t(`common.professions.${job.profession}`)} · ${t(`jobs.schedules.${job.schedule}`)}`}
        trailing={
          hasNewApplicants && (
            <Badge
              icon="user-plus"
              tone="info"
              label={t('jobs.office.newCount', { count: job.newApplicantCount })}
            />
          )
        }
      />
      <SalaryRange job={job} />
      <Divider />
      <Row>
        <Icon name="users" isMuted />
        <Column fill>
          <Text isMuted>{t('jobs.office.applicantCount', { count: job.applicantCount })}</Text>
        </Column>
        <Icon name="chevron-right" size="large" isMuted />
      </Row>
    </Card>
  );
}
