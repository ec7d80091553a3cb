import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TicketCard } from '@/components/support/TicketCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useOwnTickets } from '@/hooks/support';

export function SupportTicketsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tickets = useOwnTickets();
  return (
    <Screen title={t('support.own.title')} isScrollable={false}>
      <PagedList
        list={tickets}
        skeleton="rows"
        renderItem={(ticket) => (
          <TicketCard
            ticket={ticket}
            onPress={() => navigation.navigate('SupportTicket', { id: ticket.id })}
          />
        )}
        emptyState={
          <EmptyState
            icons={['message-square', 'life-buoy', 'send']}
            title={t('support.own.emptyTitle')}
            body={t('support.own.emptyBody')}
            action={{ label: t('support.own.emptyAction'), onPress: () => navigation.goBack() }}
          />
        }
      />
    </Screen>
  );
}
