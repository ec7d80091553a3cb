import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TicketCard } from '@/components/support/TicketCard';
import { TicketOutcome } from '@/components/support/TicketOutcome';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useOwnTicket } from '@/hooks/support';

export function SupportTicketScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { t } = useTranslation();
  const query = useOwnTicket(route.params.id);
  return (
    <Screen title={t('support.ticket.title')} onRefresh={query.refetch}>
      <QueryView query={query} skeleton="rows">
        {(ticket) => (
          <>
            <TicketCard ticket={ticket} />
            <TicketOutcome ticket={ticket} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
