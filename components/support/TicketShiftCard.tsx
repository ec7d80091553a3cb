import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/i18n/use-format';
import type { Shift } from '@/shared/schemas/shifts';

export function TicketShiftCard({ shift }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  const { formatHourlyRate, formatSchedule } = useFormat();
  const rate = formatHourlyRate(shift.hourlyRate);
  return (
    <Card>
      <CardHeader
        title={shift.office.name}
        subtitle={`${t(`common.professions.${shift.profession}`)} · ${rate} ${shift.currency}`}
      />
      <Row>
        <Icon name="clock" isMuted />
        <Text variant="label">{formatSchedule(shift.startsAt, shift.endsAt)}</Text>
      </Row>
      {shift.notes !== '' && <Text>{shift.notes}</Text>}
    </Card>
  );
}
