import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import type { Timesheet } from '@/shared/schemas/time-entries';
import { DisputeStatements } from './DisputeStatements';

/** Null for an entry that was never disputed. */
export function DisputeSection({ timesheet }: { timesheet: Timesheet }): ReactNode {
  const { t } = useTranslation();
  const { disputeCause, bookingEndReason } = timesheet;
  if (disputeCause === null) return null;

  return (
    <Section title={t('timesheets.statements.title')}>
      {bookingEndReason && (
        <Banner icon="info" body={t(`timesheets.bookingEndReasons.${bookingEndReason}`)} />
      )}
      <Card>
        <DisputeStatements entry={timesheet} />
      </Card>
    </Section>
  );
}
