import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UserCard } from '@/components/coordinator/UserCard';
import { ReportedContent } from '@/components/support/ReportedContent';
import { TicketActions } from '@/components/support/TicketActions';
import { TicketCard } from '@/components/support/TicketCard';
import { TicketOutcome } from '@/components/support/TicketOutcome';
import { TicketShiftCard } from '@/components/support/TicketShiftCard';
import { QueryFallback, QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useCoordinatorTicket } from '@/hooks/support';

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
      <QueryView query={query} skeleton="rows">
        {(ticket) => (
          <>
            <TicketCard ticket={ticket} />
            {ticket.status !== 'open' && <TicketOutcome ticket={ticket} />}
            <ReportedContent
              ticket={ticket}
              fallback={<QueryFallback query={query} skeleton="rows" />}
            />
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
        )}
      </QueryView>
    </Screen>
  );
}
