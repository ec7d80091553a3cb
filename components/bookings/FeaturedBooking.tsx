import type { ReactNode } from 'react';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { FinishedShift } from '@/components/clock/FinishedShift';
import { RunningShift } from '@/components/clock/RunningShift';
import { Column } from '@/components/ui/Stack';
import type { TrackedBooking } from '@/lib/clock-queue/track-booking';
import { MOTION_DURATION_MS } from '@/lib/theme/tokens';
import { UpcomingShift } from './UpcomingShift';

const PHASE_TRANSITION = FadeInDown.duration(MOTION_DURATION_MS);

function PhaseContent({ booking }: { booking: TrackedBooking }): ReactNode {
  const { summary, clockInAt } = booking;
  if (summary) return <FinishedShift booking={booking} summary={summary} />;
  if (clockInAt) return <RunningShift booking={booking} clockInAt={clockInAt} />;
  return <UpcomingShift booking={booking} />;
}

/** The navy card of My shifts: Clock in, then the timer, then the summary. */
export function FeaturedBooking({ booking }: { booking: TrackedBooking }): ReactNode {
  return (
    <Animated.View key={`${booking.id} ${booking.phase}`} entering={PHASE_TRANSITION}>
      <Column gap="md">
        <PhaseContent booking={booking} />
      </Column>
    </Animated.View>
  );
}
