import type { ReactNode } from 'react';
import { ContactRows } from '@/components/messages/ContactRows';
import { OfficeLocationCard } from '@/components/profiles/OfficeLocationCard';
import { useFormatRelativeDay, useNow } from '@/hooks/time';
import { hasClockAction } from '@/lib/clock-queue/booking-actions';
import type { TrackedBooking } from '@/lib/clock-queue/track-booking';
import { useFormat } from '@/lib/i18n/use-format';
import { BookingActions } from './BookingActions';
import { CountdownCard } from './CountdownCard';

/** The navy card of the next booking. On its day, the map and the contact rows follow it. */
export function UpcomingShift({ booking }: { booking: TrackedBooking }): ReactNode {
  const { formatTimeRange } = useFormat();
  const formatRelativeDay = useFormatRelativeDay();
  const isShiftDay = hasClockAction(booking, useNow());
  const { office, startsAt, endsAt, distanceMeters } = booking.shift;
  return (
    <>
      <CountdownCard
        booking={booking}
        title={office.name}
        subtitle={`${formatRelativeDay(startsAt)} · ${formatTimeRange(startsAt, endsAt)}`}
        footer={<BookingActions booking={booking} />}
      />
      {isShiftDay && (
        <>
          <OfficeLocationCard office={office} distanceMeters={distanceMeters} />
          <ContactRows bookingId={booking.id} phone={office.contactPhone} />
        </>
      )}
    </>
  );
}
