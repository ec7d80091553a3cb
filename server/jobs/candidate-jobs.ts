import { and, eq, isNotNull, or, type SQL } from 'drizzle-orm';
import { applications, jobs } from '@/drizzle/schema/jobs';
import { offices, type CandidateRow } from '@/drizzle/schema/profiles';
import { buildNotBlockedCondition } from '@/server/blocks/check-block';
import type { Context } from '@/server/core/context';
import type { Queryable } from '@/server/core/database';
import { NotFoundError } from '@/server/core/errors';
import { PAGE_QUERY_LIMIT, createKeyset, createPage } from '@/server/core/pagination';
import { buildRadiusCondition } from '@/server/geo/distance-sql';
import { METERS_PER_UNIT } from '@/shared/rules/distance';
import type { Page } from '@/shared/schemas/common';
import type { CandidateJob, JobFeedQuery } from '@/shared/schemas/jobs';
import { serializeCandidateJob, type CandidateJobRow } from './serialize-job';

const isListed = and(eq(jobs.status, 'open'), eq(offices.isActive, true));

function selectCandidateJobs(
  db: Queryable,
  candidateId: string,
  condition: SQL | undefined,
  order: SQL[] = [],
): Promise<CandidateJobRow[]> {
  return db
    .select({ job: jobs, office: offices, application: applications })
    .from(jobs)
    .innerJoin(offices, eq(offices.id, jobs.officeId))
    .leftJoin(
      applications,
      and(eq(applications.jobId, jobs.id), eq(applications.candidateId, candidateId)),
    )
    .where(and(condition, buildNotBlockedCondition(candidateId, jobs.officeId)))
    .orderBy(...order)
    .limit(PAGE_QUERY_LIMIT);
}

/** Newest first. */
export async function listJobFeed(
  { db }: Context,
  candidate: CandidateRow,
  query: JobFeedQuery,
): Promise<Page<CandidateJob>> {
  const { profession = candidate.profession, radius = candidate.radius, schedule, cursor } = query;
  const keyset = createKeyset([jobs.createdAt, jobs.id], 'desc', cursor);
  const isMatch = and(
    isListed,
    eq(jobs.profession, profession),
    buildRadiusCondition(jobs, candidate, radius * METERS_PER_UNIT[candidate.radiusUnit]),
    schedule && eq(jobs.schedule, schedule),
    keyset.condition,
  );
  const rows = await selectCandidateJobs(db, candidate.userId, isMatch, keyset.order);
  return createPage(
    rows,
    ({ job }) => [job.createdAt, job.id],
    (row) => serializeCandidateJob(row, candidate),
  );
}

/** A closed job stays visible to those who applied to it. */
export async function loadCandidateJob(
  db: Queryable,
  candidateId: string,
  jobId: string,
): Promise<CandidateJobRow> {
  const [row] = await selectCandidateJobs(
    db,
    candidateId,
    and(eq(jobs.id, jobId), or(isListed, isNotNull(applications.id))),
  );
  if (!row) throw new NotFoundError('job', jobId);
  return row;
}
