import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/time';
import type { TrackedBooking } from '@/lib/clock-queue/track-booking';
import { getClockInWindowState } from '@/shared/rules/clock';
import { ClockButton } from './ClockButton';

/** The main action of a booking for which hasClockAction is true. */
export function ClockAction({ booking }: { booking: TrackedBooking }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const windowState = getClockInWindowState(booking.shift, now);

  if (booking.phase === 'in_progress') return <ClockButton booking={booking} type="clock_out" />;
  if (now >= new Date(booking.shift.endsAt)) {
    return (
      <>
        <Button
          size="large"
          icon="edit-3"
          label={t('clock.correction.enterMissed')}
          onPress={() => navigation.navigate('CorrectTimes', { id: booking.id })}
        />
        {windowState === 'open' && (
          <ClockButton booking={booking} type="clock_in" variant="secondary" />
        )}
      </>
    );
  }
  return (
    <>
      <ClockButton booking={booking} type="clock_in" isDisabled={windowState === 'not_open'} />
      <Text variant="caption" isMuted align="center">
        {windowState === 'open'
          ? t('clock.locationPurpose')
          : t('clock.opensAt', { time: booking.shift.clockInOpensAt })}
      </Text>
    </>
  );
}
