import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useRecordTap } from '@/hooks/clock';
import { useLocalClockEvents } from '@/hooks/clock-queue';
import type { ClockEventType } from '@/shared/enums';
import type { Booking } from '@/shared/schemas/bookings';

interface ClockButtonProps {
  booking: Booking;
  type: ClockEventType;
  isDisabled?: boolean;
}

export function ClockButton({ booking, type, isDisabled }: ClockButtonProps): ReactNode {
  const { t } = useTranslation();
  const recordTap = useRecordTap(booking, type);
  const isLocating = useLocalClockEvents().some(
    ({ bookingId, status, position }) =>
      bookingId === booking.id && status === 'draft' && !position,
  );
  return (
    <Button
      size="large"
      icon={type === 'clock_in' ? 'log-in' : 'log-out'}
      label={isLocating ? t('clock.locating') : t(`clock.${type}.action`)}
      isLoading={isLocating}
      isDisabled={isDisabled}
      onPress={recordTap}
    />
  );
}
