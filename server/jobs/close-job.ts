import { and, eq, inArray } from 'drizzle-orm';
import { applications, jobs } from '@/drizzle/schema/jobs';
import type { OfficeRow } from '@/drizzle/schema/profiles';
import { buildNotBlockedCondition } from '@/server/blocks/check-block';
import type { Context } from '@/server/core/context';
import type { Transaction } from '@/server/core/database';
import { notifyUser } from '@/server/notifications/notify-user';
import type { OfficeJob } from '@/shared/schemas/jobs';
import { createJobClosedNotification } from './notifications';
import { loadOfficeJob } from './office-jobs';

/** Closes the office's job `jobId`, or all of its open jobs, and tells the waiting applicants. */
export async function closeOpenJobs(
  tx: Transaction,
  office: OfficeRow,
  now: Date,
  jobId?: string,
): Promise<void> {
  const closedJobs = await tx
    .update(jobs)
    .set({ status: 'closed' })
    .where(
      and(
        eq(jobs.officeId, office.id),
        eq(jobs.status, 'open'),
        jobId ? eq(jobs.id, jobId) : undefined,
      ),
    )
    .returning();

  for (const job of closedJobs) {
    const waitingApplications = await tx
      .select()
      .from(applications)
      .where(
        and(
          eq(applications.jobId, job.id),
          inArray(applications.status, ['applied', 'shortlisted']),
          buildNotBlockedCondition(applications.candidateId, office.id),
        ),
      );
    for (const { candidateId } of waitingApplications) {
      await notifyUser(tx, candidateId, createJobClosedNotification({ job, office }), now);
    }
  }
}

export async function closeJob(
  context: Context,
  office: OfficeRow,
  jobId: string,
): Promise<OfficeJob> {
  await context.db.transaction((tx) => closeOpenJobs(tx, office, context.clock.now(), jobId));
  return loadOfficeJob(context, office, jobId);
}
