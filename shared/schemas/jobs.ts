import { z } from 'zod';
import {
  APPLICATION_STATUSES,
  JOB_SCHEDULES,
  JOB_STATUSES,
  PROFESSIONS,
  SALARY_PERIODS,
  type ApplicationStatus,
  type Currency,
  type JobSchedule,
  type JobStatus,
  type Profession,
  type SalaryPeriod,
} from '@/shared/enums';
import { createAmountSchema, createRequiredTextSchema, idSchema, pageQuerySchema } from './common';
import type { VerifiedCredential } from './credentials';
import { addFieldError } from './field-errors';
import type { CandidateSummary, Office } from './profiles';

const MAX_SALARY_DOLLARS = 2_000_000;
/** An amount on the wrong side of this limit was typed for the other salary period. */
const MAX_HOURLY_SALARY_CENTS = 100_000;

/** Salaries are in cents after parsing. */
export const jobTermsSchema = z
  .object({
    title: createRequiredTextSchema(100),
    profession: z.enum(PROFESSIONS),
    salaryMin: createAmountSchema(MAX_SALARY_DOLLARS),
    salaryMax: createAmountSchema(MAX_SALARY_DOLLARS),
    salaryPeriod: z.enum(SALARY_PERIODS),
    schedule: z.enum(JOB_SCHEDULES),
    description: createRequiredTextSchema(5000),
  })
  .superRefine(({ salaryMin, salaryMax, salaryPeriod }, context) => {
    if (salaryMax < salaryMin) {
      const message = `salaryMax (${salaryMax} cents) must be at least salaryMin (${salaryMin} cents)`;
      addFieldError(context, { code: 'salary_range_inverted', message }, 'salaryMax');
    }
    if (salaryPeriod === 'hour' && salaryMax > MAX_HOURLY_SALARY_CENTS) {
      const message = `salaryMax (${salaryMax} cents) must be at most ${MAX_HOURLY_SALARY_CENTS} for salaryPeriod hour`;
      addFieldError(context, { code: 'salary_not_hourly', message }, 'salaryMax');
    }
    if (salaryPeriod === 'year' && salaryMin < MAX_HOURLY_SALARY_CENTS) {
      const message = `salaryMin (${salaryMin} cents) must be at least ${MAX_HOURLY_SALARY_CENTS} for salaryPeriod year`;
      addFieldError(context, { code: 'salary_not_yearly', message }, 'salaryMin');
    }
  });

export const postJobSchema = jobTermsSchema.safeExtend({ id: idSchema });

/** An omitted `profession` or `radius` is the candidate's own. `radius` is in their unit. */
export const jobFeedQuerySchema = pageQuerySchema.extend({
  profession: z.enum(PROFESSIONS).optional(),
  radius: z.coerce.number().int().min(1).max(500).optional(),
  schedule: z.enum(JOB_SCHEDULES).optional(),
});

export const officeJobsQuerySchema = pageQuerySchema.extend({
  status: z.enum(JOB_STATUSES).optional(),
});
export const applySchema = z.object({ id: idSchema });
export const applicationStatusSchema = z.object({ status: z.enum(APPLICATION_STATUSES) });

export type JobFormValues = z.input<typeof postJobSchema>;
export type JobTerms = z.output<typeof jobTermsSchema>;
export type JobFeedQuery = z.output<typeof jobFeedQuerySchema>;
export type OfficeJobsQuery = z.output<typeof officeJobsQuerySchema>;

export interface Job {
  id: string;
  officeId: string;
  office: Office;
  title: string;
  profession: Profession;
  salaryMin: string;
  salaryMax: string;
  salaryPeriod: SalaryPeriod;
  currency: Currency;
  schedule: JobSchedule;
  description: string;
  status: JobStatus;
  createdAt: string;
}

export interface OfficeJob extends Job {
  /** Withdrawn applications are not counted. */
  applicantCount: number;
  newApplicantCount: number;
}

export interface CandidateJob extends Job {
  distanceMeters: number;
  application: Application | null;
}

export interface Application {
  id: string;
  jobId: string;
  candidateId: string;
  status: ApplicationStatus;
  createdAt: string;
}

export interface CandidateApplication extends Application {
  job: CandidateJob;
}

export interface Applicant extends Application {
  candidate: CandidateSummary;
  /** Null once the application is withdrawn or rejected. */
  contact: { email: string; phone: string | null } | null;
  credentials: VerifiedCredential[];
}
