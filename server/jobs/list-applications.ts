import { and, eq } from 'drizzle-orm';
import { applications, jobs } from '@/drizzle/schema/jobs';
import { offices, type CandidateRow } from '@/drizzle/schema/profiles';
import { buildNotBlockedCondition } from '@/server/blocks/check-block';
import type { Context } from '@/server/core/context';
import { PAGE_QUERY_LIMIT, createKeyset, createPage } from '@/server/core/pagination';
import type { Page } from '@/shared/schemas/common';
import type { CandidateApplication } from '@/shared/schemas/jobs';
import { serializeApplication, serializeCandidateJob } from './serialize-job';

export async function listApplications(
  { db }: Context,
  candidate: CandidateRow,
  cursor: string | undefined,
): Promise<Page<CandidateApplication>> {
  const keyset = createKeyset([applications.createdAt, applications.id], 'desc', cursor);
  const rows = await db
    .select({ application: applications, job: jobs, office: offices })
    .from(applications)
    .innerJoin(jobs, eq(jobs.id, applications.jobId))
    .innerJoin(offices, eq(offices.id, jobs.officeId))
    .where(
      and(
        eq(applications.candidateId, candidate.userId),
        buildNotBlockedCondition(candidate.userId, jobs.officeId),
        keyset.condition,
      ),
    )
    .orderBy(...keyset.order)
    .limit(PAGE_QUERY_LIMIT);
  return createPage(
    rows,
    ({ application }) => [application.createdAt, application.id],
    (row) => ({
      ...serializeApplication(row.application, row.office),
      job: serializeCandidateJob(row, candidate),
    }),
  );
}
