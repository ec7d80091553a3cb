import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useBooking } from '@/hooks/bookings';
import { useDiscardClockEvent } from '@/hooks/clock';
import { useNow } from '@/hooks/time';
import type { LocalClockEvent } from '@/lib/clock-queue/clock-queue';
import { translateError } from '@/lib/i18n';
import { useFormat } from '@/lib/i18n/use-format';
import { canCorrectTimes } from '@/shared/rules/corrections';
import { getCorrectionTitleKey } from './CorrectionRow';

/** Leads to typing the times, or to the coordinator when the booking takes no correction. */
function RecoveryButton({ bookingId }: { bookingId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const booking = useBooking(bookingId).data;
  const now = useNow();
  if (booking && canCorrectTimes(booking, now)) {
    return (
      <Button
        fill
        label={t(getCorrectionTitleKey(booking))}
        onPress={() => navigation.navigate('CorrectTimes', { id: bookingId })}
      />
    );
  }
  return (
    <Button
      fill
      variant="tonal"
      label={t('bookings.detail.contactCoordinator')}
      onPress={() => navigation.navigate('ContactCoordinator')}
    />
  );
}

export function RefusedEventCard({ event }: { event: LocalClockEvent }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const discardEvent = useDiscardClockEvent(event);
  return (
    <Card tone="error" gap="md">
      <CardHeader
        leading={<IconTile icon="alert-triangle" tone="error" />}
        title={t(`clock.${event.type}.refused`, { time: event.occurredAt })}
        subtitle={`${event.office.name} · ${formatDate(event.occurredAt, 'short')}`}
      />
      {event.error && <Text role="alert">{translateError(event.error)}</Text>}
      <Row wrap>
        <Button variant="secondary" label={t('common.discard.confirm')} onPress={discardEvent} />
        <RecoveryButton bookingId={event.bookingId} />
      </Row>
    </Card>
  );
}
