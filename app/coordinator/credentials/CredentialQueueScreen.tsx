import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueuedCredentialCard } from '@/components/credential-review/QueuedCredentialCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useCredentialQueue } from '@/hooks/credential-review';
import { useQueueOverline } from '@/hooks/queues';
import { CREDENTIAL_STATUSES, type CredentialStatus } from '@/shared/enums';

export function CredentialQueueScreen(): ReactNode {
  const { t } = useTranslation();
  const [status, setStatus] = useState<CredentialStatus>('pending');
  const queue = useCredentialQueue(status);
  const overline = useQueueOverline('credentials');

  return (
    <Screen title={t('credentials.title')} overline={overline} isScrollable={false}>
      <PagedList
        list={queue}
        skeleton="rows"
        header={
          <SegmentedControl
            options={CREDENTIAL_STATUSES.map((value) => ({
              value,
              label: t(`credentials.statuses.${value}`),
            }))}
            value={status}
            onChange={setStatus}
          />
        }
        renderItem={(credential) => <QueuedCredentialCard credential={credential} />}
        emptyState={
          status === 'pending' ? (
            <EmptyState
              icons={['check-circle', 'award', 'heart']}
              tone="success"
              title={t('credentials.queue.emptyTitle')}
              body={t('credentials.queue.emptyBody')}
            />
          ) : (
            <EmptyState
              icons={['archive', 'award', 'heart']}
              title={t('credentials.queue.emptyArchiveTitle')}
              body={t('credentials.queue.emptyArchiveBody')}
            />
          )
        }
      />
    </Screen>
  );
}
