import type { ReactNode } from 'react';
import { ClockAction } from '@/components/clock/ClockAction';
import { Divider } from '@/components/ui/Divider';
import { Column } from '@/components/ui/Stack';
import { useNow } from '@/hooks/time';
import { hasClockAction, isCancellable } from '@/lib/clock-queue/booking-actions';
import type { TrackedBooking } from '@/lib/clock-queue/track-booking';
import { getClockInWindowState } from '@/shared/rules/clock';
import { CancellationControl } from './CancellationControl';

/** The footer of a current booking's card. Once clock-in opens, Cancel is only on its detail screen. */
export function BookingActions({ booking }: { booking: TrackedBooking }): ReactNode {
  const now = useNow();
  const isBeforeClockIn = getClockInWindowState(booking.shift, now) === 'not_open';
  return (
    <>
      {hasClockAction(booking, now) && <ClockAction booking={booking} />}
      {isBeforeClockIn && isCancellable(booking, now) && (
        <Column gap="md">
          <Divider />
          <CancellationControl booking={booking} />
        </Column>
      )}
    </>
  );
}
