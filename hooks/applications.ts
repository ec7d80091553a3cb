import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { ApplicationStatus } from '@/shared/enums';
import type {
  Applicant,
  Application,
  CandidateApplication,
  CandidateJob,
} from '@/shared/schemas/jobs';
import { useApiAction, type ApiAction } from './api-action';
import { updateCachedLists } from './api-cache';
import { useApiList, type ApiList } from './api-query';

export function useApplications(): ApiList<CandidateApplication> {
  return useApiList('/applications');
}

export function useApplicants(jobId: string): ApiList<Applicant> {
  return useApiList(`/jobs/${jobId}/applications`);
}

/** Returns a function that stores the candidate's application in every cached copy of `job`. */
function useCacheApplication(job: CandidateJob): (application: Application) => void {
  const queryClient = useQueryClient();
  return (application) => {
    const updatedJob = { ...job, application };
    queryClient.setQueryData([`/jobs/${job.id}`], updatedJob);
    updateCachedLists<CandidateJob>(queryClient, '/jobs/feed', (items) =>
      items.map((item) => (item.id === job.id ? updatedJob : item)),
    );
    updateCachedLists<CandidateApplication>(queryClient, '/applications', (items) =>
      items.map((item) => (item.jobId === job.id ? { ...application, job: updatedJob } : item)),
    );
  };
}

/** The action's input is the id of the new application. */
export function useApplyToJob(job: CandidateJob): ApiAction<string> {
  const { t } = useTranslation();
  return useApiAction<string, Application>({
    request: (api, id) => api.post(`/jobs/${job.id}/applications`, { id }),
    successMessage: t('jobs.statusChanged.applied'),
    onSuccess: useCacheApplication(job),
  });
}

/** The action's input is the application's id. */
export function useWithdrawApplication(job: CandidateJob): ApiAction<string> {
  const { t } = useTranslation();
  return useApiAction<string, Application>({
    request: (api, id) => api.patch(`/applications/${id}`, { status: 'withdrawn' }),
    successMessage: t('jobs.statusChanged.withdrawn'),
    onSuccess: useCacheApplication(job),
  });
}

export function useDecideApplication({ id, jobId }: Applicant): ApiAction<ApplicationStatus> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useApiAction<ApplicationStatus, Application>({
    request: (api, status) => api.patch(`/applications/${id}`, { status }),
    successMessage: ({ status }) => t(`jobs.statusChanged.${status}`),
    onSuccess: ({ status }) =>
      updateCachedLists<Applicant>(queryClient, `/jobs/${jobId}/applications`, (items) =>
        items.map((item) => (item.id === id ? { ...item, status } : item)),
      ),
  });
}
