import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Column, Row } from '@/components/ui/Stack';
import { Stat } from '@/components/ui/Stat';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/i18n/use-format';
import type { Shift } from '@/shared/schemas/shifts';

export function ShiftPayCard({ shift }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDuration, formatHourlyRate, formatMoney, formatShortTimeRange } =
    useFormat();
  const { startsAt, endsAt, breakMinutes } = shift;
  const startDate = formatDate(startsAt, 'medium');
  const endDate = formatDate(endsAt, 'medium');
  return (
    <Card variant="brand" gap="md">
      <Row wrap align="flex-start" justify="space-between">
        <Column>
          <Text variant="overline" isMuted>
            {t('feed.detail.estimatedTotal')}
          </Text>
          <Text variant="display">{formatMoney(shift.estimatedTotal)}</Text>
        </Column>
        <Column align="flex-end">
          <Text variant="cardTitle">{formatHourlyRate(shift.hourlyRate)}</Text>
          <Text variant="caption" isMuted>
            {shift.currency}
          </Text>
        </Column>
      </Row>
      <Divider />
      <Row wrap gap="md" align="flex-start">
        <Stat
          label={endDate === startDate ? startDate : `${startDate} – ${endDate}`}
          value={formatShortTimeRange(startsAt, endsAt)}
        />
        <Row wrap gap="md" align="flex-start" style={styles.durations}>
          <Stat
            label={t('feed.detail.unpaidBreak')}
            value={breakMinutes > 0 ? formatDuration(breakMinutes) : t('feed.detail.noBreak')}
          />
          <Stat label={t('feed.detail.paidTime')} value={formatDuration(shift.paidMinutes)} />
        </Row>
      </Row>
    </Card>
  );
}

// The two durations wrap to the next line together.
const styles = StyleSheet.create({ durations: { flexGrow: 2, flexBasis: '60%' } });
