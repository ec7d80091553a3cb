import { and, eq } from 'drizzle-orm';
import { applications, jobs } from '@/drizzle/schema/jobs';
import { candidateProfiles, offices } from '@/drizzle/schema/profiles';
import { buildAccountCondition } from '@/server/accounts/account';
import type { Participant } from '@/server/auth/require-user';
import { buildNotBlockedCondition } from '@/server/blocks/check-block';
import type { Context } from '@/server/core/context';
import { ConflictError, HttpError, NotFoundError } from '@/server/core/errors';
import { notifyUser } from '@/server/notifications/notify-user';
import type { ApplicationStatus } from '@/shared/enums';
import { canChangeApplicationStatus } from '@/shared/rules/applications';
import type { Application } from '@/shared/schemas/jobs';
import { createApplicantNotification, createDecisionNotification } from './notifications';
import { serializeApplication } from './serialize-job';

export function changeApplicationStatus(
  { db, clock }: Context,
  caller: Participant,
  applicationId: string,
  status: ApplicationStatus,
): Promise<Application> {
  const ownerColumns = { officeId: jobs.officeId, candidateId: applications.candidateId };

  return db.transaction(async (tx) => {
    const [row] = await tx
      .select({
        application: applications,
        job: jobs,
        office: offices,
        candidate: candidateProfiles,
      })
      .from(applications)
      .innerJoin(jobs, eq(jobs.id, applications.jobId))
      .innerJoin(offices, eq(offices.id, jobs.officeId))
      .innerJoin(candidateProfiles, eq(candidateProfiles.userId, applications.candidateId))
      .where(
        and(
          eq(applications.id, applicationId),
          buildAccountCondition(ownerColumns, caller),
          buildNotBlockedCondition(applications.candidateId, jobs.officeId),
        ),
      )
      .for('no key update', { of: applications });
    if (!row) throw new NotFoundError('application', applicationId);
    if (!canChangeApplicationStatus(caller.role, 'applied', status)) {
      throw new HttpError(403, 'forbidden', `role (${caller.role}) cannot set status (${status})`);
    }

    const { application, office, candidate } = row;
    if (application.status === status) return serializeApplication(application, office);
    if (!canChangeApplicationStatus(caller.role, application.status, status)) {
      throw new ConflictError(
        'application_status_changed',
        `status (${application.status}) cannot become ${status}`,
      );
    }

    await tx.update(applications).set({ status }).where(eq(applications.id, applicationId));
    if (caller.role === 'office') {
      await notifyUser(tx, candidate.userId, createDecisionNotification(status, row), clock.now());
    } else {
      await notifyUser(
        tx,
        office.ownerUserId,
        createApplicantNotification(status, row, candidate),
        clock.now(),
      );
    }
    return serializeApplication({ ...application, status }, office);
  });
}
