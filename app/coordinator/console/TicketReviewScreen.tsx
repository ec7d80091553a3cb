import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UserCard } from '@/components/coordinator/UserCard';
import { ReportedContent } from '@/components/support/ReportedContent';
import { TicketActions } from '@/components/support/TicketActions';
import { TicketCard } from '@/components/support/TicketCard';
import { TicketOutcome } from '@/components/support/TicketOutcome';
import { TicketShiftCard } from '@/components/support/TicketShiftCard';
import { QueryFallback, StaleDataBanner } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import type { ApiQuery } from '@/hooks/api-query';
import { useCoordinatorTicket } from '@/hooks/support';
import type { CoordinatorTicket, CoordinatorTicketDetail } from '@/shared/schemas/support';

interface TicketContentProps {
  ticket: CoordinatorTicket | CoordinatorTicketDetail;
  query: ApiQuery<unknown>;
}

/** Only the detail has a reported job or conversation, so the query's state replaces that part. */
function TicketContent({ ticket, query }: TicketContentProps): ReactNode {
  const { t } = useTranslation();
  const hasDetail = 'reportedMessages' in ticket;
  const isContentMissing =
    !hasDetail && (ticket.subjectType === 'job' || ticket.subjectType === 'conversation');

  return (
    <>
      {!isContentMissing && <StaleDataBanner query={query} />}
      <TicketCard ticket={ticket} />
      {ticket.status !== 'open' && <TicketOutcome ticket={ticket} />}
      {isContentMissing && <QueryFallback query={query} skeleton="rows" />}
      {hasDetail && <ReportedContent ticket={ticket} />}
      <Section title={t('support.ticket.author')}>
        <UserCard user={ticket.author} />
      </Section>
      {ticket.reportedUser && (
        <Section title={t('support.ticket.reportedUser')}>
          <UserCard user={ticket.reportedUser} />
        </Section>
      )}
      {ticket.shift && (
        <Section title={t('support.ticket.shift')}>
          <TicketShiftCard shift={ticket.shift} />
        </Section>
      )}
    </>
  );
}

export function TicketReviewScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useCoordinatorTicket(route.params.id);
  return (
    <Screen
      title={t('support.ticket.title')}
      onRefresh={query.refetch}
      footer={
        query.data?.status === 'open' && (
          <TicketActions ticket={query.data} size="large" onSuccess={() => navigation.goBack()} />
        )
      }
    >
      {query.data ? (
        <TicketContent ticket={query.data} query={query} />
      ) : (
        <QueryFallback query={query} skeleton="rows" />
      )}
    </Screen>
  );
}
