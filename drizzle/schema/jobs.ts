import { sql } from 'drizzle-orm';
import {
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { APPLICATION_STATUSES, JOB_SCHEDULES, JOB_STATUSES, SALARY_PERIODS } from '@/shared/enums';
import { INSTANT, currencyEnum, professionEnum } from './columns';
import { candidateProfiles, offices } from './profiles';

export const salaryPeriodEnum = pgEnum('salary_period', SALARY_PERIODS);
export const jobScheduleEnum = pgEnum('job_schedule', JOB_SCHEDULES);
export const jobStatusEnum = pgEnum('job_status', JOB_STATUSES);
export const applicationStatusEnum = pgEnum('application_status', APPLICATION_STATUSES);

export const jobs = pgTable(
  'jobs',
  {
    id: uuid().primaryKey(),
    officeId: uuid()
      .notNull()
      .references(() => offices.id),
    title: text().notNull(),
    profession: professionEnum().notNull(),
    salaryMinCents: integer().notNull(),
    salaryMaxCents: integer().notNull(),
    salaryPeriod: salaryPeriodEnum().notNull(),
    currency: currencyEnum().notNull(),
    schedule: jobScheduleEnum().notNull(),
    description: text().notNull(),
    status: jobStatusEnum().notNull().default('open'),
    /** Copied from the office, so that the job list filters inside one index. */
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    createdAt: timestamp(INSTANT).notNull(),
  },
  (table) => [
    index('jobs_feed_index')
      .on(table.profession, table.createdAt, table.id, table.lat, table.lng)
      .where(sql`status = 'open'`),
    index('jobs_office_index').on(table.officeId, table.createdAt, table.id),
  ],
);

export const applications = pgTable(
  'applications',
  {
    id: uuid().primaryKey(),
    jobId: uuid()
      .notNull()
      .references(() => jobs.id, { onDelete: 'cascade' }),
    candidateId: uuid()
      .notNull()
      .references(() => candidateProfiles.userId, { onDelete: 'cascade' }),
    status: applicationStatusEnum().notNull().default('applied'),
    createdAt: timestamp(INSTANT).notNull(),
  },
  (table) => [
    uniqueIndex('applications_job_candidate_index').on(table.jobId, table.candidateId),
    index('applications_candidate_index').on(table.candidateId, table.createdAt, table.id),
  ],
);

export type JobRow = typeof jobs.$inferSelect;
export type ApplicationRow = typeof applications.$inferSelect;
