import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import type { IllustrationProps } from '@/components/ui/Illustration';
import type { BookingPhase } from '@/lib/clock-queue/track-booking';

const ICONS: Record<BookingPhase, IllustrationProps['icons']> = {
  upcoming: ['calendar', 'check', 'map-pin'],
  in_progress: ['clock', 'log-in', 'coffee'],
  past: ['archive', 'dollar-sign', 'file-text'],
};

interface BookingsEmptyStateProps {
  segment: BookingPhase;
  onShowUpcoming: () => void;
}

export function BookingsEmptyState({
  segment,
  onShowUpcoming,
}: BookingsEmptyStateProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const feedAction = {
    label: t('bookings.findShifts'),
    onPress: () => navigation.navigate('CandidateTabs', { screen: 'ShiftFeed' }),
  };
  const upcomingAction = { label: t('bookings.seeUpcoming'), onPress: onShowUpcoming };
  return (
    <EmptyState
      icons={ICONS[segment]}
      title={t(`bookings.empty.${segment}.title`)}
      body={t(`bookings.empty.${segment}.body`)}
      action={segment === 'in_progress' ? upcomingAction : feedAction}
    />
  );
}
