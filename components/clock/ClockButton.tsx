import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useRecordClockEvent } from '@/hooks/clock';
import { useLocalClockEvents } from '@/hooks/clock-queue';
import type { TrackedBooking } from '@/lib/clock-queue/track-booking';
import type { ClockEventType } from '@/shared/enums';

interface ClockButtonProps {
  booking: TrackedBooking;
  type: ClockEventType;
  variant?: 'primary' | 'secondary';
  isDisabled?: boolean;
}

export function ClockButton({ booking, type, variant, isDisabled }: ClockButtonProps): ReactNode {
  const { t } = useTranslation();
  const recordClockEvent = useRecordClockEvent(booking, type);
  const isLocating = useLocalClockEvents().some(
    ({ bookingId, status, needsConfirmation, position }) =>
      bookingId === booking.id && status === 'draft' && !needsConfirmation && !position,
  );
  return (
    <Button
      size="large"
      variant={variant}
      icon={type === 'clock_in' ? 'log-in' : 'log-out'}
      label={isLocating ? t('clock.locating') : t(`clock.${type}.action`)}
      isLoading={isLocating}
      isDisabled={isDisabled}
      onPress={recordClockEvent}
    />
  );
}
