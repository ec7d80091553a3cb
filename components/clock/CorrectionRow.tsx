import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { useFormat } from '@/lib/i18n/use-format';
import type { Booking } from '@/shared/schemas/bookings';

export function getCorrectionTitleKey({
  timeEntry,
}: Booking): 'clock.correction.correct' | 'clock.correction.enterMissed' {
  return timeEntry ? 'clock.correction.correct' : 'clock.correction.enterMissed';
}

export function CorrectionRow({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const navigation = useNavigation();
  const deadline = booking.correctionDeadlineAt;
  return (
    <ListRow
      icon="edit-3"
      tone="info"
      title={t(getCorrectionTitleKey(booking))}
      subtitle={t('clock.correction.deadline', {
        date: formatDate(deadline, 'medium'),
        time: deadline,
      })}
      onPress={() => navigation.navigate('CorrectTimes', { id: booking.id })}
    />
  );
}
