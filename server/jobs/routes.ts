import { Router } from 'express';
import { requireCandidate, requireOffice, requireParticipant } from '@/server/auth/require-user';
import type { Context } from '@/server/core/context';
import { idParamsSchema, pageQuerySchema } from '@/shared/schemas/common';
import {
  applicationStatusSchema,
  applySchema,
  jobFeedQuerySchema,
  jobTermsSchema,
  officeJobsQuerySchema,
  postJobSchema,
} from '@/shared/schemas/jobs';
import { applyToJob } from './apply-to-job';
import { listJobFeed, loadCandidateJob } from './candidate-jobs';
import { changeApplicationStatus } from './change-application-status';
import { closeJob } from './close-job';
import { listApplicants } from './list-applicants';
import { listApplications } from './list-applications';
import { listOfficeJobs, loadOfficeJob } from './office-jobs';
import { editJob, postJob } from './save-job';
import { serializeCandidateJob } from './serialize-job';

export function createJobRouter(context: Context): Router {
  const router = Router();

  router.post('/jobs', async (request, response) => {
    const office = await requireOffice(context, request);
    response.json(await postJob(context, office.id, postJobSchema.parse(request.body)));
  });

  router.get('/jobs', async (request, response) => {
    const office = await requireOffice(context, request);
    response.json(
      await listOfficeJobs(context, office, officeJobsQuerySchema.parse(request.query)),
    );
  });

  router.get('/jobs/feed', async (request, response) => {
    const candidate = await requireCandidate(context, request);
    response.json(await listJobFeed(context, candidate, jobFeedQuerySchema.parse(request.query)));
  });

  router.get('/jobs/:id', async (request, response) => {
    const caller = await requireParticipant(context, request);
    const { id } = idParamsSchema.parse(request.params);
    response.json(
      caller.role === 'office'
        ? await loadOfficeJob(context, caller.office, id)
        : serializeCandidateJob(
            await loadCandidateJob(context.db, caller.user.id, id),
            caller.candidate,
          ),
    );
  });

  router.put('/jobs/:id', async (request, response) => {
    const office = await requireOffice(context, request);
    const { id } = idParamsSchema.parse(request.params);
    response.json(await editJob(context, office, id, jobTermsSchema.parse(request.body)));
  });

  router.post('/jobs/:id/close', async (request, response) => {
    const office = await requireOffice(context, request);
    const { id } = idParamsSchema.parse(request.params);
    response.json(await closeJob(context, office, id));
  });

  router.post('/jobs/:id/applications', async (request, response) => {
    const candidate = await requireCandidate(context, request);
    const { id: jobId } = idParamsSchema.parse(request.params);
    const { id } = applySchema.parse(request.body);
    response.json(await applyToJob(context, candidate.userId, jobId, id));
  });

  router.get('/jobs/:id/applications', async (request, response) => {
    const office = await requireOffice(context, request);
    const { id } = idParamsSchema.parse(request.params);
    const { cursor } = pageQuerySchema.parse(request.query);
    response.json(await listApplicants(context, office, id, cursor));
  });

  router.get('/applications', async (request, response) => {
    const candidate = await requireCandidate(context, request);
    const { cursor } = pageQuerySchema.parse(request.query);
    response.json(await listApplications(context, candidate, cursor));
  });

  router.patch('/applications/:id', async (request, response) => {
    const caller = await requireParticipant(context, request);
    const { id } = idParamsSchema.parse(request.params);
    const { status } = applicationStatusSchema.parse(request.body);
    response.json(await changeApplicationStatus(context, caller, id, status));
  });

  return router;
}
