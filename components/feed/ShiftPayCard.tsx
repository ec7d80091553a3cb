import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Column, Row } from '@/components/ui/Stack';
import { Stat } from '@/components/ui/Stat';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/i18n/use-format';
import { getLocalDate } from '@/shared/rules/calendar';
import type { Shift } from '@/shared/schemas/shifts';

export function ShiftPayCard({ shift }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDuration, formatMoney, formatShortTimeRange } = useFormat();
  const { startsAt, endsAt, breakMinutes } = shift;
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
          <Text variant="cardTitle">
            {t('common.hourlyRate', { amount: formatMoney(shift.hourlyRate) })}
          </Text>
          <Text variant="caption" isMuted>
            {shift.currency}
          </Text>
        </Column>
      </Row>
      <Divider />
      <Row wrap gap="md" align="flex-start">
        <Stat
          label={formatDate(startsAt, 'medium')}
          value={formatShortTimeRange(startsAt, endsAt)}
        />
        <Stat
          label={t('feed.detail.unpaidBreak')}
          value={breakMinutes > 0 ? formatDuration(breakMinutes) : t('feed.detail.noBreak')}
        />
        <Stat label={t('feed.detail.paidTime')} value={formatDuration(shift.paidMinutes)} />
      </Row>
      {getLocalDate(endsAt) !== getLocalDate(startsAt) && (
        <Text variant="caption" isMuted>
          {t('common.endsNextDay')}
        </Text>
      )}
    </Card>
  );
}
