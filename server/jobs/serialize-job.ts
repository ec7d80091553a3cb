import type { ApplicationRow, JobRow } from '@/drizzle/schema/jobs';
import type { CandidateRow, OfficeRow } from '@/drizzle/schema/profiles';
import { formatTimestamp } from '@/server/core/time-zone';
import { serializeOffice } from '@/server/profiles/serialize-office';
import { calculateDistanceMeters } from '@/shared/rules/distance';
import { convertToDecimal } from '@/shared/rules/money';
import type { Application, CandidateJob, Job } from '@/shared/schemas/jobs';

export interface JobWithOffice {
  job: JobRow;
  office: OfficeRow;
}

export interface CandidateJobRow extends JobWithOffice {
  application: ApplicationRow | null;
}

export function serializeJob({ job, office }: JobWithOffice): Job {
  return {
    id: job.id,
    officeId: office.id,
    office: serializeOffice(office),
    title: job.title,
    profession: job.profession,
    salaryMin: convertToDecimal(job.salaryMinCents),
    salaryMax: convertToDecimal(job.salaryMaxCents),
    salaryPeriod: job.salaryPeriod,
    currency: job.currency,
    schedule: job.schedule,
    description: job.description,
    status: job.status,
    createdAt: formatTimestamp(job.createdAt, office.timezone),
  };
}

export function serializeApplication(application: ApplicationRow, office: OfficeRow): Application {
  return { ...application, createdAt: formatTimestamp(application.createdAt, office.timezone) };
}

export function serializeCandidateJob(
  { job, office, application }: CandidateJobRow,
  candidate: CandidateRow,
): CandidateJob {
  return {
    ...serializeJob({ job, office }),
    distanceMeters: Math.round(calculateDistanceMeters(candidate, office)),
    application: application && serializeApplication(application, office),
  };
}
