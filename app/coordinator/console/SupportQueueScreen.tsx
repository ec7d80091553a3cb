import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueuedTicketCard } from '@/components/support/QueuedTicketCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useQueueOverline } from '@/hooks/queues';
import { useTicketQueue } from '@/hooks/support';

export function SupportQueueScreen(): ReactNode {
  const { t } = useTranslation();
  const tickets = useTicketQueue();
  const overline = useQueueOverline('supportTickets');
  return (
    <Screen overline={overline} title={t('common.tabs.SupportQueue')} isScrollable={false}>
      <PagedList
        list={tickets}
        renderItem={(ticket) => <QueuedTicketCard ticket={ticket} />}
        emptyState={
          <EmptyState
            icons={['life-buoy', 'check', 'message-square']}
            tone="success"
            title={t('support.queue.emptyTitle')}
            body={t('support.queue.emptyBody')}
          />
        }
      />
    </Screen>
  );
}
