import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Section } from '@/components/ui/Section';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { Timesheet } from '@/shared/schemas/time-entries';
import { TimeEntryFlags } from './TimeEntryFlags';
import type { LabelledTimes } from './TimesCaption';
import { useTimeEntryFormat } from './use-time-entry-format';

function TimesRow({ label, ...times }: LabelledTimes): ReactNode {
  const { formatBreak, formatClockRange } = useTimeEntryFormat();
  return (
    <Row>
      <Text isMuted>{label}</Text>
      <Column fill>
        <Text variant="label" align="right">
          {formatClockRange(times)}
        </Text>
        <Text variant="caption" isMuted align="right">
          {formatBreak(times.breakMinutes)}
        </Text>
      </Column>
    </Row>
  );
}

function getCurrentTimesKey({ status, flags }: Timesheet): 'final' | 'edited' | 'recorded' {
  if (status === 'resolved') return 'final';
  return flags.includes('edited') ? 'edited' : 'recorded';
}

/** The scheduled, original and current times for comparison, and the flags that explain them. */
export function TimesSection({ timesheet }: { timesheet: Timesheet }): ReactNode {
  const { t } = useTranslation();
  const { shift, original } = timesheet;
  return (
    <Section title={t('timesheets.times.title')}>
      <Card>
        <TimesRow
          label={t('timesheets.times.scheduled')}
          clockInAt={shift.startsAt}
          clockOutAt={shift.endsAt}
          breakMinutes={shift.breakMinutes}
        />
        <Divider />
        {original && (
          <>
            <TimesRow label={t('timesheets.times.original')} {...original} />
            <Divider />
          </>
        )}
        <TimesRow label={t(`timesheets.times.${getCurrentTimesKey(timesheet)}`)} {...timesheet} />
      </Card>
      <TimeEntryFlags entry={timesheet} />
    </Section>
  );
}
