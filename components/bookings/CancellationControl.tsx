import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReasonSheet } from '@/components/form/ReasonSheet';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useCancelBooking, useRequestCancellation } from '@/hooks/bookings';
import { useNow } from '@/hooks/time';
import type { ApiError } from '@/lib/api/api-error';
import { useFormat } from '@/lib/i18n/use-format';
import { getCancellationMode } from '@/shared/rules/cancellation';
import type { Booking } from '@/shared/schemas/bookings';

const SUGGESTION_KEYS = ['illness', 'family', 'transport'] as const;

function RequestSheet({
  bookingId,
  onClose,
}: {
  bookingId: string;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <ReasonSheet
      icon="life-buoy"
      tone="warning"
      title={t('bookings.request.title')}
      body={t('bookings.request.body')}
      suggestions={SUGGESTION_KEYS.map((key) => t(`bookings.request.suggestions.${key}`))}
      submitLabel={t('bookings.request.submit')}
      action={useRequestCancellation(bookingId)}
      onClose={onClose}
    />
  );
}

function CancelRow({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const cancelBooking = useCancelBooking(booking);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { startsAt, cancelDeadlineAt, office } = booking.shift;
  const isDirect = getCancellationMode(startsAt, useNow()) === 'direct';

  /** The server's clock decides whether the deadline has passed. */
  function handleError({ code }: ApiError): boolean {
    const isDeadlinePassed = code === 'cancel_deadline_passed';
    setIsSheetOpen(isDeadlinePassed);
    return isDeadlinePassed;
  }

  function confirmCancellation(): void {
    const confirmation = {
      title: t('bookings.cancel.title'),
      body: t('bookings.cancel.body', { name: office.name, date: formatDate(startsAt, 'long') }),
      confirmLabel: t('bookings.cancel.confirm'),
      cancelLabel: t('bookings.cancel.keep'),
      isDestructive: true,
    };
    cancelBooking.confirmAndRun(confirmation, undefined, { onError: handleError });
  }

  return (
    <Row gap="md">
      <Column fill>
        <Text variant="caption" isMuted>
          {isDirect ? t('bookings.cancel.deadline') : t('bookings.request.hint')}
        </Text>
        {isDirect && (
          <Text variant="badge">
            {t('bookings.dayAtTime', {
              day: formatDate(cancelDeadlineAt, 'medium'),
              time: cancelDeadlineAt,
            })}
          </Text>
        )}
      </Column>
      <Button
        variant="secondary"
        label={t('common.cancel')}
        isLoading={cancelBooking.isPending}
        onPress={isDirect ? confirmCancellation : () => setIsSheetOpen(true)}
      />
      {isSheetOpen && <RequestSheet bookingId={booking.id} onClose={() => setIsSheetOpen(false)} />}
    </Row>
  );
}

/** Cancel with its deadline, or the state of the request, for a booking that isCancellable. */
export function CancellationControl({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ticket = booking.cancellationTicket;
  if (!ticket) return <CancelRow booking={booking} />;

  const status = ticket.status === 'open' ? 'open' : 'declined';
  return (
    <Banner
      icon={status === 'open' ? 'clock' : 'alert-circle'}
      tone={status === 'open' ? 'warning' : 'error'}
      title={t(`bookings.request.${status}.title`)}
      body={t(`bookings.request.${status}.body`)}
      onPress={() => navigation.navigate('SupportTicket', { id: ticket.id })}
    />
  );
}
