import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { VerifiedCredentialList } from '@/components/credentials/VerifiedCredentialList';
import { FavoriteButton } from '@/components/favorites/FavoriteButton';
import { ContactRows } from '@/components/messages/ContactRows';
import { CandidateOverview } from '@/components/profiles/CandidateOverview';
import { CandidateReliabilityCard } from '@/components/reliability/CandidateReliabilityCard';
import { TimeEntryStatusBadge } from '@/components/timesheets/TimeEntryStatusBadge';
import { Card } from '@/components/ui/Card';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Column, Row } from '@/components/ui/Stack';
import { useOpenUrl } from '@/hooks/links';
import { useFormat } from '@/lib/i18n/use-format';
import type { BookedCandidateDetails, OfficeBooking } from '@/shared/schemas/shifts';
import type { TimeEntry } from '@/shared/schemas/time-entries';

interface BookingSectionProps {
  booking: OfficeBooking;
  details: BookedCandidateDetails | null;
}

function TimesheetLink({ entry }: { entry: TimeEntry }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime, formatTimeRange } = useFormat();
  return (
    <ListGroup>
      <ListRow
        icon="check-square"
        tone="info"
        title={t('shifts.detail.timesheet')}
        subtitle={
          entry.clockOutAt
            ? formatTimeRange(entry.clockInAt, entry.clockOutAt)
            : t('shifts.clockedInAt', { time: formatTime(entry.clockInAt) })
        }
        trailing={entry.clockOutAt ? <TimeEntryStatusBadge status={entry.status} /> : undefined}
        onPress={() => navigation.navigate('Timesheet', { id: entry.id })}
      />
    </ListGroup>
  );
}

/** The booked candidate: who they are, how to reach them, and their credentials and record. */
export function BookingSection({ booking, details }: BookingSectionProps): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const { candidate, timeEntry, endReason } = booking;
  const contact = details?.contact;
  const isUpcoming = !timeEntry && !endReason;
  return (
    <>
      {timeEntry && <TimesheetLink entry={timeEntry} />}
      {candidate && (
        <Section title={isUpcoming ? t('shifts.detail.whoIsComing') : t('shifts.detail.candidate')}>
          <Card>
            <Row align="flex-start">
              <Column fill gap="sm">
                <CandidateOverview candidate={candidate} />
              </Column>
              <FavoriteButton candidateId={candidate.id} />
            </Row>
          </Card>
          <ContactRows bookingId={booking.id} phone={contact?.phone}>
            {contact && (
              <ListRow
                icon="mail"
                title={t('shifts.detail.sendEmail')}
                subtitle={contact.email}
                onPress={() => openUrl(`mailto:${contact.email}`)}
              />
            )}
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
