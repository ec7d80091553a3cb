import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AcceptOutcomeOverlay, type AcceptOutcome } from '@/components/feed/AcceptOutcomeOverlay';
import { FeedShiftActions } from '@/components/feed/FeedShiftActions';
import { FeedShiftMenu } from '@/components/feed/FeedShiftMenu';
import { OfficeNotesCard } from '@/components/feed/OfficeNotesCard';
import { PostingDates } from '@/components/feed/PostingDates';
import { ShiftBadges } from '@/components/feed/ShiftBadges';
import { ShiftPayCard } from '@/components/feed/ShiftPayCard';
import { OfficeLocationCard } from '@/components/profiles/OfficeLocationCard';
import { OfficeReliabilityCard } from '@/components/reliability/OfficeReliabilityCard';
import type { BadgeStyle } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Heading } from '@/components/ui/Heading';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';
import { useAddToCalendar } from '@/hooks/calendar';
import { useFeedShift } from '@/hooks/feed';
import type { FeedShiftDetail } from '@/shared/schemas/feed';

type ClosedState = 'booked' | 'filled' | 'withdrawn' | 'expired';

interface ShiftProps {
  shift: FeedShiftDetail;
  onOutcome: (outcome: AcceptOutcome) => void;
}

const CLOSED_STATE_STYLES: Record<ClosedState, BadgeStyle> = {
  booked: { icon: 'check-circle', tone: 'success' },
  filled: { icon: 'user-check', tone: 'warning' },
  withdrawn: { icon: 'x-circle', tone: 'error' },
  expired: { icon: 'clock', tone: 'warning' },
};

/** For a shift whose status is not 'open'. */
function getClosedState({ bookingId, cancelReason }: FeedShiftDetail): ClosedState {
  if (bookingId) return 'booked';
  if (cancelReason === null) return 'filled';
  return cancelReason === 'office' ? 'withdrawn' : 'expired';
}

function ShiftStatus({ shift }: { shift: FeedShiftDetail }): ReactNode {
  const { t } = useTranslation();
  if (shift.status === 'open') return <ShiftBadges shift={shift} />;
  const state = getClosedState(shift);
  return <Banner {...CLOSED_STATE_STYLES[state]} title={t(`feed.detail.states.${state}`)} />;
}

function ShiftContent({ shift, onOutcome }: ShiftProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Heading overline={t(`common.professions.${shift.profession}`)} title={shift.office.name} />
      <ShiftStatus shift={shift} />
      <ShiftPayCard shift={shift} />
      <OfficeLocationCard office={shift.office} distanceMeters={shift.distanceMeters} />
      <OfficeNotesCard shift={shift} />
      <PostingDates shift={shift} onOutcome={onOutcome} />
      <OfficeReliabilityCard officeId={shift.officeId} />
    </>
  );
}

function ShiftFooter({ shift, onOutcome }: ShiftProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const addToCalendar = useAddToCalendar();
  const { bookingId } = shift;

  if (shift.status === 'open') {
    return (
      <FeedShiftActions
        size="large"
        shift={shift}
        isSkipped={shift.isSkipped}
        onOutcome={onOutcome}
        onDismissed={() => navigation.goBack()}
      />
    );
  }
  if (bookingId) {
    return (
      <Row wrap>
        <Button
          fill
          size="large"
          variant="secondary"
          label={t('feed.calendar.add')}
          onPress={() => addToCalendar(shift)}
        />
        <Button
          fill
          size="large"
          label={t('feed.detail.viewBooking')}
          onPress={() => navigation.navigate('BookingDetail', { id: bookingId })}
        />
      </Row>
    );
  }
  return (
    <Button
      size="large"
      label={t('feed.detail.browse')}
      onPress={() => navigation.navigate('CandidateTabs', { screen: 'ShiftFeed' }, { pop: true })}
    />
  );
}

export function ShiftDetailScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { t } = useTranslation();
  const query = useFeedShift(route.params.id);
  const [outcome, setOutcome] = useState<AcceptOutcome>();
  const shift = query.data;

  return (
    <Screen
      title={t('feed.detail.title')}
      actions={shift && <FeedShiftMenu shift={shift} />}
      footer={shift && <ShiftFooter shift={shift} onOutcome={setOutcome} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {(loadedShift) => <ShiftContent shift={loadedShift} onOutcome={setOutcome} />}
      </QueryView>
      {outcome && <AcceptOutcomeOverlay outcome={outcome} onClose={() => setOutcome(undefined)} />}
    </Screen>
  );
}
