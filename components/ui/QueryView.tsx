import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApiQuery } from '@/hooks/api-query';
import { useIsOnline } from '@/hooks/network';
import { useToday } from '@/hooks/time';
import { useUser } from '@/hooks/user';
import { getApiError } from '@/lib/api/api-error';
import { translateError } from '@/lib/i18n';
import { useFormat } from '@/lib/i18n/use-format';
import { applyOffsetOf, getLocalDate } from '@/shared/rules/calendar';
import { Banner } from './Banner';
import { EmptyState } from './EmptyState';
import { Skeleton, type SkeletonShape } from './Skeleton';

interface QueryProps<Data> {
  query: ApiQuery<Data>;
  skeleton?: SkeletonShape;
}

/** The state of a query without data: offline, not found, failed or loading. */
export function QueryFallback({ query, skeleton = 'detail' }: QueryProps<unknown>): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const error = query.error && getApiError(query.error);

  if (!isOnline) {
    return (
      <EmptyState
        icons={['wifi-off', 'cloud', 'smartphone']}
        tone="warning"
        title={t('common.offline.emptyTitle')}
        body={t('common.offline.emptyBody')}
      />
    );
  }
  if (error?.code === 'not_found') {
    return (
      <EmptyState
        icons={['eye-off', 'search', 'file']}
        tone="neutral"
        title={t('common.notFound.title')}
        body={t('common.notFound.body')}
      />
    );
  }
  if (error) {
    return (
      <EmptyState
        icons={['alert-triangle', 'cloud-off', 'refresh-cw']}
        tone="error"
        title={t('common.loadFailed')}
        body={translateError(error)}
        action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
      />
    );
  }
  return <Skeleton shape={skeleton} />;
}

/** Says that the data on screen is from the cache, while offline or after a failed refetch. */
export function StaleDataBanner({ query }: { query: ApiQuery<unknown> }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormat();
  const isOnline = useIsOnline();
  const today = useToday();
  const { localTime } = useUser();
  if (query.data === undefined || (isOnline && !query.error)) return null;

  const updatedAt = applyOffsetOf(localTime, new Date(query.dataUpdatedAt));
  const time =
    getLocalDate(updatedAt) === today ? formatTime(updatedAt) : formatDate(updatedAt, 'short');
  const body = query.dataUpdatedAt > 0 ? t('common.offline.cached', { time }) : undefined;
  if (!isOnline) return <Banner icon="wifi-off" title={t('common.offline.title')} body={body} />;
  return (
    <Banner
      icon="refresh-cw"
      title={t('common.refreshFailed')}
      body={body}
      onPress={() => void query.refetch()}
    />
  );
}

/** Renders `children` with the query's data, and every other state itself. */
export function QueryView<Data>({
  query,
  skeleton,
  children,
}: QueryProps<Data> & { children: (data: Data) => ReactNode }): ReactNode {
  if (query.data === undefined) return <QueryFallback query={query} skeleton={skeleton} />;
  return (
    <>
      <StaleDataBanner query={query} />
      {children(query.data)}
    </>
  );
}
