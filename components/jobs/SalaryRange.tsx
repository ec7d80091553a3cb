import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/i18n/use-format';
import type { TextVariant } from '@/lib/theme/tokens';
import type { Job } from '@/shared/schemas/jobs';

export function SalaryRange({
  job,
  variant = 'title',
}: {
  job: Job;
  variant?: TextVariant;
}): ReactNode {
  const { t } = useTranslation();
  const { formatShortMoney } = useFormat();
  const amounts =
    job.salaryMin === job.salaryMax ? [job.salaryMin] : [job.salaryMin, job.salaryMax];
  return (
    <Row wrap gap="xs" align="baseline">
      <Text variant={variant}>{amounts.map(formatShortMoney).join(' – ')}</Text>
      <Text variant="caption" isMuted>
        {t(`jobs.salaryUnit.${job.salaryPeriod}`, { currency: job.currency })}
      </Text>
    </Row>
  );
}
