import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, type BadgeStyle } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { Text } from '@/components/ui/Text';
import { useFormatRelativeDay } from '@/hooks/time';
import { useFormat } from '@/lib/i18n/use-format';
import type { SupportTicketStatus } from '@/shared/enums';
import type { SupportTicket } from '@/shared/schemas/support';

interface TicketCardProps {
  ticket: SupportTicket;
  /** Makes the card a list item, with a shortened message. */
  onPress?: () => void;
}

const STATUS_STYLES: Record<SupportTicketStatus, BadgeStyle> = {
  open: { icon: 'clock', tone: 'warning' },
  answered: { icon: 'check-circle', tone: 'success' },
  released: { icon: 'check-circle', tone: 'success' },
  declined: { icon: 'x-circle', tone: 'error' },
  expired: { icon: 'minus-circle', tone: 'neutral' },
};

export function TicketCard({ ticket, onPress }: TicketCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const formatRelativeDay = useFormatRelativeDay();
  const statusStyle = STATUS_STYLES[ticket.status];
  return (
    <Card tone={statusStyle.tone} onPress={onPress}>
      <CardHeader
        title={t(`support.types.${ticket.subjectType ?? ticket.type}`)}
        subtitle={`${formatRelativeDay(ticket.createdAt)} · ${formatTime(ticket.createdAt)}`}
        trailing={<Badge {...statusStyle} label={t(`support.statuses.${ticket.status}`)} />}
      />
      <Text numberOfLines={onPress ? 2 : undefined}>{ticket.message}</Text>
    </Card>
  );
}
