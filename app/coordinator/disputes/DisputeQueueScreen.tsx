import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DisputeCard } from '@/components/disputes/DisputeCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useQueueOverline } from '@/hooks/queues';
import { useTimesheets } from '@/hooks/timesheets';

export function DisputeQueueScreen(): ReactNode {
  const { t } = useTranslation();
  const overline = useQueueOverline('disputes');
  const list = useTimesheets(['disputed']);
  return (
    <Screen overline={overline} title={t('common.tabs.DisputeQueue')} isScrollable={false}>
      <PagedList
        list={list}
        skeleton="rows"
        renderItem={(timesheet) => <DisputeCard timesheet={timesheet} />}
        emptyState={
          <EmptyState
            icons={['check-circle', 'clock', 'message-square']}
            tone="success"
            title={t('timesheets.queue.emptyTitle')}
            body={t('timesheets.queue.emptyBody')}
          />
        }
      />
    </Screen>
  );
}
