import { and, eq } from 'drizzle-orm';
import { bookings } from '@/drizzle/schema/bookings';
import { jobs } from '@/drizzle/schema/jobs';
import { candidateProfiles, offices } from '@/drizzle/schema/profiles';
import { shifts } from '@/drizzle/schema/shifts';
import type { UserRow } from '@/drizzle/schema/users';
import type { Queryable } from '@/server/core/database';
import { NotFoundError } from '@/server/core/errors';
import { buildNotPrivateCondition } from '@/server/shifts/shift-conditions';
import type { ReportSubjectType, Role } from '@/shared/enums';
import type { ReportSubject } from '@/shared/schemas/support';

interface SubjectColumns {
  subjectUserId: string | null;
  subjectShiftId?: string;
}

const REPORTABLE_TYPES: Record<Role, ReportSubjectType[]> = {
  candidate: ['shift', 'job', 'office', 'conversation'],
  office: ['candidate', 'conversation'],
  coordinator: [],
};

function selectSubject(
  db: Queryable,
  reporter: UserRow,
  { type, id }: ReportSubject,
): Promise<SubjectColumns[]> {
  switch (type) {
    case 'shift':
      return db
        .select({ subjectUserId: offices.ownerUserId, subjectShiftId: shifts.id })
        .from(shifts)
        .innerJoin(offices, eq(offices.id, shifts.officeId))
        .where(and(eq(shifts.id, id), buildNotPrivateCondition(shifts, reporter.id)));
    case 'job':
      return db
        .select({ subjectUserId: offices.ownerUserId })
        .from(jobs)
        .innerJoin(offices, eq(offices.id, jobs.officeId))
        .where(eq(jobs.id, id));
    case 'office':
      return db
        .select({ subjectUserId: offices.ownerUserId })
        .from(offices)
        .where(eq(offices.id, id));
    case 'candidate':
      return db
        .select({ subjectUserId: candidateProfiles.userId })
        .from(candidateProfiles)
        .where(eq(candidateProfiles.userId, id));
    case 'conversation': {
      const [reporterId, subjectUserId] =
        reporter.role === 'office'
          ? [offices.ownerUserId, bookings.candidateId]
          : [bookings.candidateId, offices.ownerUserId];
      return db
        .select({ subjectUserId, subjectShiftId: bookings.shiftId })
        .from(bookings)
        .innerJoin(offices, eq(offices.id, bookings.officeId))
        .where(and(eq(bookings.id, id), eq(reporterId, reporter.id)));
    }
  }
}

/** Throws 404 for a subject that is hidden from the reporter. A block does not prevent a report. */
export async function resolveReportSubject(
  db: Queryable,
  reporter: UserRow,
  subject: ReportSubject,
): Promise<SubjectColumns> {
  const isReportable = REPORTABLE_TYPES[reporter.role].includes(subject.type);
  const [columns] = isReportable ? await selectSubject(db, reporter, subject) : [];
  if (!columns) throw new NotFoundError(subject.type, subject.id);
  return columns;
}
