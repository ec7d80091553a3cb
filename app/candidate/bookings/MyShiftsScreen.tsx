import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BookingCard } from '@/components/bookings/BookingCard';
import { BookingsEmptyState } from '@/components/bookings/BookingsEmptyState';
import { FeaturedBooking } from '@/components/bookings/FeaturedBooking';
import { selectFeaturedBooking } from '@/components/bookings/select-featured-booking';
import { ClockEventNotices } from '@/components/clock/ClockEventNotices';
import { UnreadMessageBanners } from '@/components/messages/UnreadMessageBanners';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useBookingsByPhase } from '@/hooks/bookings';
import { useNow, useToday } from '@/hooks/time';
import { BOOKING_PHASES, type BookingPhase } from '@/lib/clock-queue/track-booking';
import { useFormat } from '@/lib/i18n/use-format';
import { getLocalDate } from '@/shared/rules/calendar';

/** The selected segment. It moves to In progress whenever `runningCount` rises. */
function useSegment(runningCount: number): [BookingPhase, (segment: BookingPhase) => void] {
  const [segment, setSegment] = useState<BookingPhase>('upcoming');
  const [previousCount, setPreviousCount] = useState(0);
  if (runningCount !== previousCount) {
    setPreviousCount(runningCount);
    if (runningCount > previousCount) setSegment('in_progress');
  }
  return [segment, setSegment];
}

export function MyShiftsScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const navigation = useNavigation();
  const today = useToday();
  const lists = useBookingsByPhase();
  const [segment, setSegment] = useSegment(lists.in_progress.data?.length ?? 0);
  const loadedBookings = BOOKING_PHASES.flatMap((phase) => lists[phase].data ?? []);
  const featuredBooking = selectFeaturedBooking(segment, loadedBookings, useNow());
  const list = lists[segment];

  return (
    <Screen
      overline={formatDate(today, 'long')}
      title={t('common.tabs.MyShifts')}
      isScrollable={false}
      actions={
        <IconButton
          icon="bar-chart-2"
          label={t('earnings.title')}
          onPress={() => navigation.navigate('Earnings')}
        />
      }
    >
      <PagedList
        list={{ ...list, data: list.data?.filter((booking) => booking !== featuredBooking) }}
        header={
          <>
            <SegmentedControl
              options={BOOKING_PHASES.map((value) => ({
                value,
                label: t(`bookings.phases.${value}`),
              }))}
              value={segment}
              onChange={setSegment}
            />
            <ClockEventNotices />
            <UnreadMessageBanners />
            {featuredBooking && <FeaturedBooking booking={featuredBooking} />}
          </>
        }
        getDate={({ shift }) => getLocalDate(shift.startsAt)}
        renderItem={(booking) => <BookingCard booking={booking} />}
        emptyState={
          !featuredBooking && (
            <BookingsEmptyState segment={segment} onShowUpcoming={() => setSegment('upcoming')} />
          )
        }
      />
    </Screen>
  );
}
