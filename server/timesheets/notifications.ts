import type { NotificationText } from '@/drizzle/schema/notifications';
import { getDateInZone } from '@/server/core/time-zone';
import type { NotificationContent } from '@/server/notifications/notify-user';
import { getFullName } from '@/server/profiles/serialize-candidate';
import type { Language } from '@/shared/enums';
import { FORMATTERS } from '@/shared/format';
import { createLink } from '@/shared/links';
import { PROFESSION_NAMES } from '@/shared/profession-names';
import { convertToDecimal } from '@/shared/rules/money';
import type { TimesheetRecord } from './timesheet-query';

type Recipient = 'candidate' | 'office';

/** The other party and the date: "Harbourfront Dental, Jan 8". */
function describeTimesheet(
  { shift, office, candidate }: TimesheetRecord,
  recipient: Recipient,
  language: Language,
): string {
  const candidateName = candidate
    ? getFullName(candidate)
    : PROFESSION_NAMES[language][shift.profession];
  const name = recipient === 'candidate' ? office.name : candidateName;
  const date = getDateInZone(shift.startsAt, shift.timezone);
  return `${name}, ${FORMATTERS[language].formatDate(date, 'short')}`;
}

/** "Harbourfront Dental, Jan 8 · 7 h 30 min · $450.00 CAD" */
function describeTotals(record: TimesheetRecord, recipient: Recipient, language: Language): string {
  const { formatDuration, formatMoney } = FORMATTERS[language];
  const { entry, shift } = record;
  return [
    describeTimesheet(record, recipient, language),
    formatDuration(entry.workedMinutes ?? 0),
    `${formatMoney(convertToDecimal(entry.payCents ?? 0))} ${shift.currency}`,
  ].join(' · ');
}

function createNotification(
  { entry, office }: TimesheetRecord,
  recipient: Recipient,
  type: string,
  text: NotificationText,
): NotificationContent {
  if (recipient === 'office') {
    return {
      type,
      text,
      link: createLink('Timesheet', entry.id),
      subjectUserId: entry.candidateId,
    };
  }
  const link = createLink('BookingDetail', entry.bookingId);
  return { type, text, link, subjectUserId: office.ownerUserId };
}

export function createApprovalNotification(record: TimesheetRecord): NotificationContent {
  return createNotification(record, 'candidate', 'time_entry_approved', {
    en: { title: 'Your hours are approved', body: describeTotals(record, 'candidate', 'en') },
    fr: { title: 'Vos heures sont approuvées', body: describeTotals(record, 'candidate', 'fr') },
  });
}

export function createAutoApprovalNotification(record: TimesheetRecord): NotificationContent {
  return createNotification(record, 'office', 'time_entry_auto_approved', {
    en: { title: 'Timesheet approved automatically', body: describeTotals(record, 'office', 'en') },
    fr: {
      title: 'Feuille de temps approuvée automatiquement',
      body: describeTotals(record, 'office', 'fr'),
    },
  });
}

export function createDisputeNotification(record: TimesheetRecord): NotificationContent {
  const reason = record.entry.disputeReason;
  return createNotification(record, 'candidate', 'time_entry_disputed', {
    en: {
      title: 'The office disputed your hours',
      body: `${describeTimesheet(record, 'candidate', 'en')}: “${reason}” You can reply before the coordinator decides.`,
    },
    fr: {
      title: 'La clinique conteste vos heures',
      body: `${describeTimesheet(record, 'candidate', 'fr')}\u00a0: «\u00a0${reason}\u00a0» Vous pouvez répondre avant la décision de la coordination.`,
    },
  });
}

export function createReplyNotification(record: TimesheetRecord): NotificationContent {
  const reply = record.entry.disputeReply;
  return createNotification(record, 'office', 'dispute_replied', {
    en: {
      title: 'Reply to your dispute',
      body: `${describeTimesheet(record, 'office', 'en')}: “${reply}”`,
    },
    fr: {
      title: 'Réponse à votre contestation',
      body: `${describeTimesheet(record, 'office', 'fr')}\u00a0: «\u00a0${reply}\u00a0»`,
    },
  });
}

export function createResolutionNotification(
  record: TimesheetRecord,
  recipient: Recipient,
): NotificationContent {
  return createNotification(record, recipient, 'dispute_resolved', {
    en: { title: 'Dispute resolved', body: describeTotals(record, recipient, 'en') },
    fr: { title: 'Litige résolu', body: describeTotals(record, recipient, 'fr') },
  });
}
