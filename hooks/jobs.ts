import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { ApplicationStatus, JobStatus } from '@/shared/enums';
import type {
  Applicant,
  Application,
  CandidateApplication,
  CandidateJob,
  JobFeedQuery,
  JobFormValues,
  OfficeJob,
} from '@/shared/schemas/jobs';
import { useApiAction, type ApiAction } from './api-action';
import {
  updateCachedLists,
  useApiList,
  useApiQuery,
  useCachedListItem,
  useCachedListItems,
  type ApiList,
  type ApiQuery,
} from './api-query';
import { useFeedback } from './feedback';

export type JobFilters = Omit<JobFeedQuery, 'cursor'>;

export function useJobFeed(filters: JobFilters): ApiList<CandidateJob> {
  return useApiList('/jobs/feed', { params: filters });
}

export function useApplications(): ApiList<CandidateApplication> {
  return useApiList('/applications');
}

export function useCandidateJob(jobId: string): ApiQuery<CandidateJob> {
  const feedJob = useCachedListItem<CandidateJob>('/jobs/feed', jobId);
  const application = useCachedListItems<CandidateApplication>('/applications').find(
    (item) => item.jobId === jobId,
  );
  return useApiQuery(`/jobs/${jobId}`, { placeholder: application?.job ?? feedJob });
}

/** `apply` takes the new application's id, and `withdraw` the existing one's. */
export function useApplicationActions(
  job: CandidateJob,
): Record<'apply' | 'withdraw', ApiAction<string, Application>> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const sharedOptions = {
    successMessage: ({ status }: Application) => t(`jobs.statusChanged.${status}`),
    onSuccess: (application: Application) =>
      void queryClient.setQueryData([`/jobs/${job.id}`], { ...job, application }),
  };
  return {
    apply: useApiAction({
      ...sharedOptions,
      request: (api, id) => api.post(`/jobs/${job.id}/applications`, { id }),
    }),
    withdraw: useApiAction({
      ...sharedOptions,
      request: (api, id) => api.patch(`/applications/${id}`, { status: 'withdrawn' }),
    }),
  };
}

export function useOfficeJobs(status: JobStatus): ApiList<OfficeJob> {
  return useApiList('/jobs', { params: { status } });
}

export function useOfficeJob(jobId: string): ApiQuery<OfficeJob> {
  return useApiQuery(`/jobs/${jobId}`, {
    placeholder: useCachedListItem<OfficeJob>('/jobs', jobId),
  });
}

export function useApplicants(jobId: string): ApiList<Applicant> {
  return useApiList(`/jobs/${jobId}/applications`);
}

export function useSaveJob(isNew: boolean): ApiAction<JobFormValues, OfficeJob> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useApiAction({
    request: (api, values) =>
      isNew
        ? api.post<OfficeJob>('/jobs', values)
        : api.put<OfficeJob>(`/jobs/${values.id}`, values),
    successMessage: isNew ? t('jobs.office.posted') : t('jobs.office.saved'),
    onSuccess: (job) => void queryClient.setQueryData([`/jobs/${job.id}`], job),
  });
}

/** Returns a function that asks whether to close the job, and closes it. */
export function useConfirmCloseJob(jobId: string): () => Promise<void> {
  const { t } = useTranslation();
  const { requestConfirmation } = useFeedback();
  const closeJob = useApiAction({
    request: (api) => api.post(`/jobs/${jobId}/close`),
    successMessage: t('jobs.office.closed'),
  });
  return async () => {
    const isConfirmed = await requestConfirmation({
      title: t('jobs.office.closeTitle'),
      body: t('jobs.office.closeBody'),
      confirmLabel: t('jobs.office.close'),
      cancelLabel: t('jobs.office.keepOpen'),
      isDestructive: true,
    });
    if (isConfirmed) closeJob.run();
  };
}

export function useDecideApplication({
  id,
  jobId,
}: Applicant): ApiAction<ApplicationStatus, Application> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useApiAction({
    request: (api, status) => api.patch<Application>(`/applications/${id}`, { status }),
    successMessage: ({ status }) => t(`jobs.statusChanged.${status}`),
    onSuccess: ({ status }) =>
      updateCachedLists<Applicant>(queryClient, `/jobs/${jobId}/applications`, (items) =>
        items.map((item) => (item.id === id ? { ...item, status } : item)),
      ),
  });
}
