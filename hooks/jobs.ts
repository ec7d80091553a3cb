import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { JobStatus } from '@/shared/enums';
import type {
  CandidateApplication,
  CandidateJob,
  JobFeedQuery,
  JobFormValues,
  OfficeJob,
} from '@/shared/schemas/jobs';
import { useApiAction, type ApiAction } from './api-action';
import {
  prependCachedItem,
  updateCachedLists,
  useCachedListItem,
  useCachedListItems,
} from './api-cache';
import { useApiList, useApiQuery, type ApiList, type ApiQuery } from './api-query';

export type JobFilters = Omit<JobFeedQuery, 'cursor'>;

export function useJobFeed(filters: JobFilters): ApiList<CandidateJob> {
  return useApiList('/jobs/feed', { params: filters });
}

export function useCandidateJob(jobId: string): ApiQuery<CandidateJob> {
  const feedJob = useCachedListItem<CandidateJob>('/jobs/feed', jobId);
  const application = useCachedListItems<CandidateApplication>('/applications').find(
    (item) => item.jobId === jobId,
  );
  return useApiQuery(`/jobs/${jobId}`, { placeholder: application?.job ?? feedJob });
}

export function useOfficeJobs(status: JobStatus): ApiList<OfficeJob> {
  return useApiList('/jobs', { params: { status } });
}

export function useOfficeJob(jobId: string): ApiQuery<OfficeJob> {
  return useApiQuery(`/jobs/${jobId}`, {
    placeholder: useCachedListItem<OfficeJob>('/jobs', jobId),
  });
}

/** Returns a function that stores a new or changed job, in the list of its status only. */
function useCacheJob(): (job: OfficeJob) => void {
  const queryClient = useQueryClient();
  return (job) => {
    queryClient.setQueryData([`/jobs/${job.id}`], job);
    updateCachedLists<OfficeJob>(queryClient, '/jobs', (items) =>
      items
        .filter((item) => item.id !== job.id || item.status === job.status)
        .map((item) => (item.id === job.id ? job : item)),
    );
    prependCachedItem(queryClient, '/jobs', job, { status: job.status });
  };
}

export function useSaveJob(mode: 'create' | 'update'): ApiAction<JobFormValues, OfficeJob> {
  const { t } = useTranslation();
  return useApiAction({
    request: (api, values) =>
      mode === 'create'
        ? api.post<OfficeJob>('/jobs', values)
        : api.put<OfficeJob>(`/jobs/${values.id}`, values),
    successMessage: mode === 'create' ? t('jobs.office.posted') : t('jobs.office.saved'),
    onSuccess: useCacheJob(),
  });
}

/** Returns a function that asks whether to close the job, and closes it. */
export function useConfirmCloseJob(jobId: string): () => void {
  const { t } = useTranslation();
  const closeJob = useApiAction({
    request: (api) => api.post<OfficeJob>(`/jobs/${jobId}/close`),
    successMessage: t('jobs.office.closed'),
    onSuccess: useCacheJob(),
  });
  return () =>
    closeJob.confirmAndRun({
      title: t('jobs.office.closeTitle'),
      body: t('jobs.office.closeBody'),
      confirmLabel: t('jobs.office.close'),
      cancelLabel: t('jobs.office.keepOpen'),
      isDestructive: true,
    });
}
