import { useTranslation } from 'react-i18next';
import type { QueueName, QueueOverview } from '@/shared/schemas/queues';
import { useApiQuery, type ApiQuery } from './api-query';

export function useQueueOverview(): ApiQuery<QueueOverview> {
  return useApiQuery('/coordinator/queues');
}

/** "3 waiting", for the header of a queue's tab. */
export function useQueueOverline(queueName: QueueName): string {
  const { t } = useTranslation();
  const count = useQueueOverview().data?.[queueName].count;
  return count ? t('coordinator.queueCount', { count }) : t('coordinator.roles.coordinator');
}
