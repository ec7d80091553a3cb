import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { WaitingBadge } from '@/components/coordinator/WaitingBadge';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/time';
import { useFormat } from '@/lib/i18n/use-format';
import { countMinutesBetween } from '@/shared/rules/time';
import type { Shift } from '@/shared/schemas/shifts';
import type { CoordinatorTicket } from '@/shared/schemas/support';
import { TicketActions } from './TicketActions';

function ShiftCountdown({ shift }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDuration, formatShortTimeRange } = useFormat();
  const { office, startsAt, endsAt } = shift;
  const duration = formatDuration(Math.max(0, countMinutesBetween(useNow(), startsAt)));
  return (
    <Banner
      icon="calendar"
      title={t('support.queue.startsIn', { duration })}
      body={`${office.name} · ${formatDate(startsAt, 'short')}, ${formatShortTimeRange(startsAt, endsAt)}`}
    />
  );
}

export function QueuedTicketCard({ ticket }: { ticket: CoordinatorTicket }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { author, reportedUser, shift } = ticket;
  return (
    <Card
      gap="md"
      onPress={() => navigation.navigate('TicketReview', { id: ticket.id })}
      footer={<TicketActions ticket={ticket} />}
    >
      <CardHeader
        leading={<Avatar name={author.name} />}
        title={author.name}
        subtitle={t(`support.types.${ticket.subjectType ?? ticket.type}`)}
      />
      <Text numberOfLines={3}>{ticket.message}</Text>
      {ticket.type === 'late_cancellation' && shift && <ShiftCountdown shift={shift} />}
      <Row wrap>
        <WaitingBadge since={ticket.createdAt} />
        {reportedUser && (
          <Badge icon="flag" label={t('support.queue.about', { name: reportedUser.name })} />
        )}
      </Row>
    </Card>
  );
}
