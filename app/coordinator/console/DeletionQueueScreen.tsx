import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeletionRequestCard } from '@/components/privacy/DeletionRequestCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useDeletionRequests } from '@/hooks/privacy';
import { useQueueOverline } from '@/hooks/queues';

export function DeletionQueueScreen(): ReactNode {
  const { t } = useTranslation();
  const requests = useDeletionRequests();
  const overline = useQueueOverline('deletions');
  return (
    <Screen overline={overline} title={t('common.tabs.DeletionQueue')} isScrollable={false}>
      <PagedList
        list={requests}
        renderItem={(request) => <DeletionRequestCard request={request} />}
        footer={
          Boolean(requests.data?.length) && (
            <Text variant="caption" align="center" isMuted>
              {t('privacy.queue.automaticHint')}
            </Text>
          )
        }
        emptyState={
          <EmptyState
            icons={['trash-2', 'check', 'user']}
            tone="success"
            title={t('privacy.queue.emptyTitle')}
            body={t('privacy.queue.emptyBody')}
          />
        }
      />
    </Screen>
  );
}
