import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookingList } from '@/hooks/bookings';
import { useFormatRelativeDay, useNow } from '@/hooks/time';
import { useDistanceUnit } from '@/hooks/user';
import { useFormat } from '@/lib/i18n/use-format';
import { CountdownCard } from './CountdownCard';
import { selectFeaturedBooking } from './select-featured-booking';

/** The feed's navy card: the running or next booking, or null when there is none. */
export function NextShiftCard(): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const formatRelativeDay = useFormatRelativeDay();
  const distanceUnit = useDistanceUnit();
  const now = useNow();
  const bookings = useBookingList('current').data ?? [];
  const isClockedIn = bookings.some(({ phase }) => phase === 'in_progress');
  const booking = selectFeaturedBooking(isClockedIn ? 'in_progress' : 'upcoming', bookings, now);
  if (!booking) return null;

  const { startsAt, office, distanceMeters } = booking.shift;
  return (
    <CountdownCard
      booking={booking}
      title={
        booking.clockInAt
          ? t('clock.clock_in.done', { time: booking.clockInAt })
          : t('bookings.dayAtTime', { day: formatRelativeDay(startsAt), time: startsAt })
      }
      subtitle={`${office.name} · ${formatDistance(distanceMeters, distanceUnit)}`}
    />
  );
}
