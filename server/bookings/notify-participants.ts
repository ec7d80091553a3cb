import type { Transaction } from '@/server/core/database';
import { formatTimestamp } from '@/server/core/time-zone';
import { notifyUser, type NotificationContent } from '@/server/notifications/notify-user';
import { getFullName } from '@/server/profiles/serialize-candidate';
import { describeShiftTime } from '@/server/shifts/describe-shift';
import type { Language } from '@/shared/enums';
import { FORMATTERS } from '@/shared/format';
import { createLink } from '@/shared/links';
import { getCancelDeadline } from '@/shared/rules/deadlines';
import type { LockedBooking } from './lock-booking';

interface TextParams {
  candidateName: string;
  officeName: string;
  shiftTime: string;
  cancelDeadlineTime: string;
}

type TextTemplates = Record<Language, (params: TextParams) => { title: string; body: string }>;

/** A notification about a booking. A participant without text templates does not receive it. */
export interface BookingNotification {
  type: string;
  /** Deduplicates with the key "TYPE:BOOKING_ID". */
  isOncePerBooking?: boolean;
  candidate?: TextTemplates;
  office?: TextTemplates;
}

const DELETED_CANDIDATE_NAMES: Record<Language, string> = {
  en: 'The candidate',
  fr: 'La personne prévue',
};

function getTextParams(locked: LockedBooking, language: Language): TextParams {
  const { shift, office, candidate } = locked;
  const cancelDeadlineAt = formatTimestamp(getCancelDeadline(shift.startsAt), shift.timezone);
  return {
    candidateName: candidate ? getFullName(candidate) : DELETED_CANDIDATE_NAMES[language],
    officeName: office.name,
    shiftTime: describeShiftTime(shift, language),
    cancelDeadlineTime: FORMATTERS[language].formatTime(cancelDeadlineAt),
  };
}

function renderText(templates: TextTemplates, locked: LockedBooking): NotificationContent['text'] {
  return {
    en: templates.en(getTextParams(locked, 'en')),
    fr: templates.fr(getTextParams(locked, 'fr')),
  };
}

export async function notifyParticipants(
  tx: Transaction,
  locked: LockedBooking,
  notification: BookingNotification,
  now: Date,
): Promise<void> {
  const { booking, shift, office, entry } = locked;
  const { type, isOncePerBooking } = notification;
  const deduplicationKey = isOncePerBooking ? `${type}:${booking.id}` : null;

  if (notification.candidate) {
    const text = renderText(notification.candidate, locked);
    const link = createLink('BookingDetail', booking.id);
    await notifyUser(tx, booking.candidateId, { type, text, link, deduplicationKey }, now);
  }
  if (notification.office) {
    const text = renderText(notification.office, locked);
    const link = entry ? createLink('Timesheet', entry.id) : createLink('OfficeShift', shift.id);
    const content = { type, text, link, deduplicationKey, subjectUserId: booking.candidateId };
    await notifyUser(tx, office.ownerUserId, content, now);
  }
}
