import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BookingDetails } from '@/components/bookings/BookingDetails';
import { BookingMenu } from '@/components/bookings/BookingMenu';
import { ClockAction } from '@/components/clock/ClockAction';
import { ClockDraftSheet } from '@/components/clock/ClockDraftSheet';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useBooking } from '@/hooks/bookings';
import { useNow } from '@/hooks/time';
import { hasClockAction } from '@/lib/clock-queue/booking-actions';

export function BookingDetailScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { t } = useTranslation();
  const query = useBooking(route.params.id);
  const now = useNow();
  const booking = query.data;
  return (
    <Screen
      title={t('bookings.detail.title')}
      actions={booking && <BookingMenu office={booking.shift.office} />}
      footer={booking && hasClockAction(booking, now) && <ClockAction booking={booking} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>{(data) => <BookingDetails booking={data} />}</QueryView>
      <ClockDraftSheet />
    </Screen>
  );
}
