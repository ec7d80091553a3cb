import { and, eq } from 'drizzle-orm';
import { jobs } from '@/drizzle/schema/jobs';
import type { OfficeRow } from '@/drizzle/schema/profiles';
import type { Context } from '@/server/core/context';
import { ConflictError } from '@/server/core/errors';
import { assertProfileActive, lockOffice } from '@/server/profiles/lock-profile';
import { CURRENCY_BY_COUNTRY } from '@/shared/rules/country';
import type { JobTerms, OfficeJob } from '@/shared/schemas/jobs';
import { loadOfficeJob } from './office-jobs';

export async function postJob(
  context: Context,
  officeId: string,
  { salaryMin, salaryMax, ...input }: JobTerms & { id: string },
): Promise<OfficeJob> {
  const office = await context.db.transaction(async (tx) => {
    const lockedOffice = await lockOffice(tx, officeId);
    assertProfileActive(lockedOffice);
    await tx
      .insert(jobs)
      .values({
        ...input,
        officeId,
        salaryMinCents: salaryMin,
        salaryMaxCents: salaryMax,
        currency: CURRENCY_BY_COUNTRY[lockedOffice.country],
        lat: lockedOffice.lat,
        lng: lockedOffice.lng,
        createdAt: context.clock.now(),
      })
      .onConflictDoNothing();
    return lockedOffice;
  });
  return loadOfficeJob(context, office, input.id);
}

export async function editJob(
  context: Context,
  office: OfficeRow,
  jobId: string,
  { salaryMin, salaryMax, ...terms }: JobTerms,
): Promise<OfficeJob> {
  const { rowCount } = await context.db
    .update(jobs)
    .set({ ...terms, salaryMinCents: salaryMin, salaryMaxCents: salaryMax })
    .where(and(eq(jobs.id, jobId), eq(jobs.officeId, office.id), eq(jobs.status, 'open')));
  const job = await loadOfficeJob(context, office, jobId);
  if (rowCount === 0) throw new ConflictError('job_closed', `job (${jobId}) is closed`);
  return job;
}
