import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Heading } from '@/components/ui/Heading';
import { Row } from '@/components/ui/Stack';
import { Stat } from '@/components/ui/Stat';
import { useFormat } from '@/lib/i18n/use-format';
import type { Job } from '@/shared/schemas/jobs';
import { SalaryRange } from './SalaryRange';

/** A job's title and terms, at the top of its screen for either role. */
export function JobSummaryCard({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  return (
    <>
      <Heading overline={job.office.name} title={job.title} />
      {job.status === 'closed' && <Banner icon="lock" body={t('jobs.detail.closed')} />}
      <Card variant="brand" gap="md">
        <SalaryRange job={job} variant="screenTitle" />
        <Divider />
        <Row wrap>
          <Stat
            label={t('jobs.fields.profession')}
            value={t(`common.shortProfessions.${job.profession}`)}
          />
          <Stat label={t('jobs.fields.schedule')} value={t(`jobs.schedules.${job.schedule}`)} />
          <Stat label={t('jobs.posted')} value={formatDate(job.createdAt, 'short')} />
        </Row>
      </Card>
    </>
  );
}
