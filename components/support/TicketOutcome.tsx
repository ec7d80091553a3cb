import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useFormatRelativeDay } from '@/hooks/time';
import { useFormat } from '@/lib/i18n/use-format';
import type { SupportTicket } from '@/shared/schemas/support';

/** What the ticket's status means, and the coordinator's answer if it has one. */
export function TicketOutcome({ ticket }: { ticket: SupportTicket }): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const formatRelativeDay = useFormatRelativeDay();
  const { status, answer, closedAt } = ticket;
  return (
    <>
      {status !== 'answered' && (
        <Banner icon="info" tone="info" body={t(`support.outcomes.${status}`)} />
      )}
      {answer !== null && closedAt !== null && (
        <Card variant="brand">
          <Text variant="overline" isMuted>
            {t('support.ticket.answer')}
          </Text>
          <Text variant="input" selectable>
            {answer}
          </Text>
          <Text variant="caption" isMuted>
            {formatRelativeDay(closedAt)} · {formatTime(closedAt)}
          </Text>
        </Card>
      )}
    </>
  );
}
