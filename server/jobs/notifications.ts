import type { CandidateRow } from '@/drizzle/schema/profiles';
import type { NotificationContent } from '@/server/notifications/notify-user';
import { getFullName } from '@/server/profiles/serialize-candidate';
import type { ApplicationStatus, Language } from '@/shared/enums';
import { createLink } from '@/shared/links';
import type { JobWithOffice } from './serialize-job';

type Titles = Record<Language, string>;

const STATUS_TITLES: Record<ApplicationStatus, Titles> = {
  applied: { en: 'New application', fr: 'Nouvelle candidature' },
  withdrawn: { en: 'Application withdrawn', fr: 'Candidature retirée' },
  shortlisted: { en: 'You’re on the shortlist', fr: 'Votre candidature est présélectionnée' },
  rejected: { en: 'Your application wasn’t selected', fr: 'Votre candidature n’a pas été retenue' },
  hired: { en: 'You got the job', fr: 'Vous avez obtenu le poste' },
};

function createCandidateNotification(
  type: string,
  titles: Titles,
  { job, office }: JobWithOffice,
): NotificationContent {
  const body = `${job.title} · ${office.name}`;
  return {
    type,
    text: { en: { title: titles.en, body }, fr: { title: titles.fr, body } },
    link: createLink('JobDetail', job.id),
    subjectUserId: office.ownerUserId,
  };
}

/** For the office, when a candidate applies or withdraws. */
export function createApplicantNotification(
  status: ApplicationStatus,
  { job }: JobWithOffice,
  candidate: CandidateRow,
): NotificationContent {
  const titles = STATUS_TITLES[status];
  const body = `${getFullName(candidate)} · ${job.title}`;
  return {
    type: `application_${status}`,
    text: { en: { title: titles.en, body }, fr: { title: titles.fr, body } },
    link: createLink('Applicants', job.id),
    subjectUserId: candidate.userId,
  };
}

export function createDecisionNotification(
  status: ApplicationStatus,
  row: JobWithOffice,
): NotificationContent {
  return createCandidateNotification(`application_${status}`, STATUS_TITLES[status], row);
}

export function createJobClosedNotification(row: JobWithOffice): NotificationContent {
  const titles = {
    en: 'A job you applied to has closed',
    fr: 'Un poste auquel vous avez postulé est fermé',
  };
  return createCandidateNotification('job_closed', titles, row);
}
