import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/i18n/use-format';
import type { CoordinatorTicketDetail } from '@/shared/schemas/support';

function ReportedMessages({ ticket }: { ticket: CoordinatorTicketDetail }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormat();
  const { author, reportedUser, reportedMessages } = ticket;
  return (
    <Section title={t('support.ticket.messages')}>
      <Card gap="md">
        {reportedMessages.length === 0 && <Text isMuted>{t('support.ticket.noMessages')}</Text>}
        {reportedMessages.map(({ id, senderUserId, text, createdAt }) => (
          <Column key={id}>
            <Row wrap justify="space-between" gap="xxs">
              <Text variant="label" color={senderUserId === author.id ? 'info' : 'warning'}>
                {senderUserId === author.id ? author.name : reportedUser?.name}
              </Text>
              <Text variant="caption" isMuted>
                {formatDate(createdAt, 'short')} · {formatTime(createdAt)}
              </Text>
            </Row>
            <Text>{text}</Text>
          </Column>
        ))}
      </Card>
    </Section>
  );
}

/** The text of a reported job or conversation. Renders nothing for any other ticket. */
export function ReportedContent({ ticket }: { ticket: CoordinatorTicketDetail }): ReactNode {
  const { t } = useTranslation();
  if (ticket.subjectType === 'conversation') return <ReportedMessages ticket={ticket} />;
  if (!ticket.reportedJob) return null;
  return (
    <Section title={t('support.ticket.job')}>
      <Card>
        <Text variant="cardTitle">{ticket.reportedJob.title}</Text>
        <Text>{ticket.reportedJob.description}</Text>
      </Card>
    </Section>
  );
}
