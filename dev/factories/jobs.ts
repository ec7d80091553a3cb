import { randomUUID } from 'node:crypto';
import { applications, jobs, type ApplicationRow, type JobRow } from '@/drizzle/schema/jobs';
import type { CandidateRow, OfficeRow } from '@/drizzle/schema/profiles';
import type { Context } from '@/server/core/context';
import { getSingleRow } from '@/server/core/database';
import { CURRENCY_BY_COUNTRY } from '@/shared/rules/country';

export function insertJob(
  { db, clock }: Context,
  office: OfficeRow,
  values: Partial<JobRow> = {},
): Promise<JobRow> {
  return db
    .insert(jobs)
    .values({
      id: randomUUID(),
      officeId: office.id,
      title: 'Hygienist, 4 days a week',
      profession: 'hygienist',
      salaryMinCents: 5400,
      salaryMaxCents: 6200,
      salaryPeriod: 'hour',
      currency: CURRENCY_BY_COUNTRY[office.country],
      schedule: 'full_time',
      description:
        'Monday to Thursday, with 60-minute recalls and your own operatory. Health benefits after three months, and a yearly allowance for continuing education.',
      lat: office.lat,
      lng: office.lng,
      createdAt: clock.now(),
      ...values,
    })
    .returning()
    .then(getSingleRow);
}

export function insertApplication(
  { db, clock }: Context,
  job: JobRow,
  candidate: CandidateRow,
  values: Partial<ApplicationRow> = {},
): Promise<ApplicationRow> {
  return db
    .insert(applications)
    .values({
      id: randomUUID(),
      jobId: job.id,
      candidateId: candidate.userId,
      createdAt: clock.now(),
      ...values,
    })
    .returning()
    .then(getSingleRow);
}
