import { and, eq } from 'drizzle-orm';
import { applications, jobs } from '@/drizzle/schema/jobs';
import { offices } from '@/drizzle/schema/profiles';
import { buildNotBlockedCondition } from '@/server/blocks/check-block';
import type { Context } from '@/server/core/context';
import { ConflictError, NotFoundError } from '@/server/core/errors';
import { notifyUser } from '@/server/notifications/notify-user';
import { assertProfileActive, lockCandidate } from '@/server/profiles/lock-profile';
import type { Application } from '@/shared/schemas/jobs';
import { createApplicantNotification } from './notifications';
import { serializeApplication } from './serialize-job';

/** A repeat returns the existing application. A new `applicationId` replaces a withdrawn one. */
export function applyToJob(
  { db, clock }: Context,
  candidateId: string,
  jobId: string,
  applicationId: string,
): Promise<Application> {
  return db.transaction(async (tx) => {
    const candidate = await lockCandidate(tx, candidateId);
    assertProfileActive(candidate);
    const [row] = await tx
      .select({ job: jobs, office: offices })
      .from(jobs)
      .innerJoin(offices, eq(offices.id, jobs.officeId))
      .where(and(eq(jobs.id, jobId), buildNotBlockedCondition(candidateId, jobs.officeId)))
      .for('share', { of: jobs });
    if (!row) throw new NotFoundError('job', jobId);

    const isOwnApplication = and(
      eq(applications.jobId, jobId),
      eq(applications.candidateId, candidateId),
    );
    const [existing] = await tx.select().from(applications).where(isOwnApplication);
    if (existing && (existing.status !== 'withdrawn' || existing.id === applicationId)) {
      return serializeApplication(existing, row.office);
    }
    if (row.job.status === 'closed' || !row.office.isActive)
      throw new ConflictError('job_closed', `job (${jobId}) is closed`);

    const now = clock.now();
    await tx.delete(applications).where(isOwnApplication);
    const [application] = await tx
      .insert(applications)
      .values({ id: applicationId, jobId, candidateId, createdAt: now })
      .onConflictDoNothing()
      .returning();
    if (!application) throw new NotFoundError('application', applicationId);
    await notifyUser(
      tx,
      row.office.ownerUserId,
      createApplicantNotification('applied', row, candidate),
      now,
    );
    return serializeApplication(application, row.office);
  });
}
