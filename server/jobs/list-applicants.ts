import { and, eq } from 'drizzle-orm';
import { applications } from '@/drizzle/schema/jobs';
import { candidateProfiles, type OfficeRow } from '@/drizzle/schema/profiles';
import { users } from '@/drizzle/schema/users';
import { buildNotBlockedCondition } from '@/server/blocks/check-block';
import type { Context } from '@/server/core/context';
import { PAGE_QUERY_LIMIT, createKeyset, createPage } from '@/server/core/pagination';
import { loadVerifiedCredentials } from '@/server/credentials/load-verified-credentials';
import { serializeCandidateSummary } from '@/server/profiles/serialize-candidate';
import type { Page } from '@/shared/schemas/common';
import type { Applicant } from '@/shared/schemas/jobs';
import { loadOfficeJob } from './office-jobs';
import { serializeApplication } from './serialize-job';

export async function listApplicants(
  context: Context,
  office: OfficeRow,
  jobId: string,
  cursor: string | undefined,
): Promise<Page<Applicant>> {
  const job = await loadOfficeJob(context, office, jobId);
  const keyset = createKeyset([applications.createdAt, applications.id], 'desc', cursor);
  const rows = await context.db
    .select({ application: applications, candidate: candidateProfiles, email: users.email })
    .from(applications)
    .innerJoin(candidateProfiles, eq(candidateProfiles.userId, applications.candidateId))
    .innerJoin(users, eq(users.id, applications.candidateId))
    .where(
      and(
        eq(applications.jobId, job.id),
        buildNotBlockedCondition(applications.candidateId, office.id),
        keyset.condition,
      ),
    )
    .orderBy(...keyset.order)
    .limit(PAGE_QUERY_LIMIT);
  const credentials = await loadVerifiedCredentials(
    context.db,
    rows.map(({ candidate }) => candidate.userId),
  );

  return createPage(
    rows,
    ({ application }) => [application.createdAt, application.id],
    ({ application, candidate, email }) => ({
      ...serializeApplication(application, office),
      candidate: serializeCandidateSummary(candidate, office, 'full'),
      contact: ['withdrawn', 'rejected'].includes(application.status)
        ? null
        : { email, phone: candidate.phone },
      credentials: credentials.get(candidate.userId) ?? [],
    }),
  );
}
