import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ClockEventNotices } from '@/components/clock/ClockEventNotices';
import { CorrectionRow } from '@/components/clock/CorrectionRow';
import { OfficeNotesCard } from '@/components/feed/OfficeNotesCard';
import { ShiftPayCard } from '@/components/feed/ShiftPayCard';
import { ContactRows } from '@/components/messages/ContactRows';
import { OfficeLocationCard } from '@/components/profiles/OfficeLocationCard';
import { CandidateTimeEntryCard } from '@/components/timesheets/CandidateTimeEntryCard';
import { Card } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { useAddToCalendar } from '@/hooks/calendar';
import { useNow } from '@/hooks/time';
import { isCancellable } from '@/lib/clock-queue/booking-actions';
import type { TrackedBooking } from '@/lib/clock-queue/track-booking';
import { useFormat } from '@/lib/i18n/use-format';
import { canCorrectTimes } from '@/shared/rules/corrections';
import { CancellationControl } from './CancellationControl';
import { EndReasonBanner } from './EndReasonBanner';

export function BookingDetails({ booking }: { booking: TrackedBooking }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTimeRange } = useFormat();
  const addToCalendar = useAddToCalendar();
  const now = useNow();
  const { id, shift, phase, endReason, timeEntry } = booking;
  const { office, startsAt, endsAt } = shift;
  const schedule = `${formatDate(startsAt, 'medium')} · ${formatTimeRange(startsAt, endsAt)}`;

  return (
    <>
      <Heading
        overline={t(`common.professions.${shift.profession}`)}
        title={office.name}
        body={phase === 'past' ? schedule : undefined}
      />
      <ClockEventNotices bookingId={id} />
      <EndReasonBanner endReason={endReason} />
      {phase !== 'past' && <ShiftPayCard shift={shift} />}
      {timeEntry && <CandidateTimeEntryCard entry={timeEntry} />}
      {phase !== 'upcoming' && canCorrectTimes(booking, now) && !booking.hasUnsentEvents && (
        <ListGroup>
          <CorrectionRow booking={booking} />
        </ListGroup>
      )}
      <OfficeLocationCard office={office} distanceMeters={shift.distanceMeters} />
      <OfficeNotesCard shift={shift} />
      {!office.isDeleted && (
        <ContactRows bookingId={id} phone={office.contactPhone}>
          {phase === 'upcoming' && (
            <ListRow
              icon="calendar"
              title={t('feed.calendar.add')}
              onPress={() => addToCalendar(shift)}
            />
          )}
        </ContactRows>
      )}
      {isCancellable(booking, now) && (
        <Card>
          <CancellationControl booking={booking} />
        </Card>
      )}
    </>
  );
}
