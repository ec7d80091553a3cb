import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { VerifiedCredentialList } from '@/components/credentials/VerifiedCredentialList';
import { FavoriteButton } from '@/components/favorites/FavoriteButton';
import { ContactRows } from '@/components/messages/ContactRows';
import { EmailRow } from '@/components/messages/EmailRow';
import { CandidateOverview } from '@/components/profiles/CandidateOverview';
import { CandidateReliabilityCard } from '@/components/reliability/CandidateReliabilityCard';
import { TimeEntryStatusBadge } from '@/components/timesheets/TimeEntryStatusBadge';
import { Card } from '@/components/ui/Card';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Column, Row } from '@/components/ui/Stack';
import { useFormat } from '@/lib/i18n/use-format';
import type { BookedCandidateDetails, OfficeBooking } from '@/shared/schemas/shifts';
import type { TimeEntry } from '@/shared/schemas/time-entries';

interface BookingSectionProps {
  booking: OfficeBooking;
  details: BookedCandidateDetails | null;
}

function TimesheetRow({ entry }: { entry: TimeEntry }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatTime, formatShortTimeRange } = useFormat();
  return (
    <ListGroup>
      <ListRow
        icon="check-square"
        tone="info"
        title={t('shifts.detail.timesheet')}
        subtitle={
          entry.clockOutAt && entry.pay
            ? `${formatShortTimeRange(entry.clockInAt, entry.clockOutAt)} · ${formatMoney(entry.pay)}`
            : t('shifts.clockedInAt', { time: formatTime(entry.clockInAt) })
        }
        trailing={entry.clockOutAt ? <TimeEntryStatusBadge status={entry.status} /> : undefined}
        onPress={() => navigation.navigate('Timesheet', { id: entry.id })}
      />
    </ListGroup>
  );
}

/** The booked candidate's time entry, profile, contact details, credentials and reliability. */
export function BookingSection({ booking, details }: BookingSectionProps): ReactNode {
  const { t } = useTranslation();
  const { candidate, timeEntry, endReason } = booking;
  const contact = details?.contact;
  const isUpcoming = !timeEntry && !endReason;
  return (
    <>
      {timeEntry && <TimesheetRow entry={timeEntry} />}
      {candidate && (
        <Section
          title={isUpcoming ? t('shifts.detail.bookedCandidate') : t('shifts.detail.candidate')}
        >
          <Card>
            <Row align="flex-start">
              <Column fill gap="sm">
                <CandidateOverview candidate={candidate} />
              </Column>
              <FavoriteButton candidateId={candidate.id} />
            </Row>
          </Card>
          <ContactRows bookingId={booking.id} phone={contact?.phone}>
            {contact && <EmailRow email={contact.email} />}
          </ContactRows>
        </Section>
      )}
      {details && (
        <Section title={t('shifts.detail.credentials')}>
          <VerifiedCredentialList
            credentials={details.credentials}
            canOpenFiles={Boolean(contact)}
          />
        </Section>
      )}
      {details && <CandidateReliabilityCard reliability={details.reliability} />}
    </>
  );
}
