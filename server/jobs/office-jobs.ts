import { and, eq, ne, type SQL } from 'drizzle-orm';
import { applications, jobs, type JobRow } from '@/drizzle/schema/jobs';
import type { OfficeRow } from '@/drizzle/schema/profiles';
import { buildNotBlockedCondition } from '@/server/blocks/check-block';
import type { Context } from '@/server/core/context';
import { NotFoundError } from '@/server/core/errors';
import { PAGE_QUERY_LIMIT, createKeyset, createPage } from '@/server/core/pagination';
import type { Page } from '@/shared/schemas/common';
import type { OfficeJob, OfficeJobsQuery } from '@/shared/schemas/jobs';
import { serializeJob } from './serialize-job';

interface OfficeJobRow {
  job: JobRow;
  applicantCount: number;
  newApplicantCount: number;
}

function selectOfficeJobs(
  { db }: Context,
  office: OfficeRow,
  condition: SQL | undefined,
  order: SQL[] = [],
): Promise<OfficeJobRow[]> {
  const isVisibleApplication = and(
    eq(applications.jobId, jobs.id),
    buildNotBlockedCondition(applications.candidateId, office.id),
  );
  return db
    .select({
      job: jobs,
      applicantCount: db.$count(
        applications,
        and(isVisibleApplication, ne(applications.status, 'withdrawn')),
      ),
      newApplicantCount: db.$count(
        applications,
        and(isVisibleApplication, eq(applications.status, 'applied')),
      ),
    })
    .from(jobs)
    .where(and(eq(jobs.officeId, office.id), condition))
    .orderBy(...order)
    .limit(PAGE_QUERY_LIMIT);
}

function serializeOfficeJob({ job, ...counts }: OfficeJobRow, office: OfficeRow): OfficeJob {
  return { ...serializeJob({ job, office }), ...counts };
}

export async function listOfficeJobs(
  context: Context,
  office: OfficeRow,
  { status, cursor }: OfficeJobsQuery,
): Promise<Page<OfficeJob>> {
  const keyset = createKeyset([jobs.createdAt, jobs.id], 'desc', cursor);
  const rows = await selectOfficeJobs(
    context,
    office,
    and(status && eq(jobs.status, status), keyset.condition),
    keyset.order,
  );
  return createPage(
    rows,
    ({ job }) => [job.createdAt, job.id],
    (row) => serializeOfficeJob(row, office),
  );
}

export async function loadOfficeJob(
  context: Context,
  office: OfficeRow,
  jobId: string,
): Promise<OfficeJob> {
  const [row] = await selectOfficeJobs(context, office, eq(jobs.id, jobId));
  if (!row) throw new NotFoundError('job', jobId);
  return serializeOfficeJob(row, office);
}
