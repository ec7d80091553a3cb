import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UnreadMessagesBadge } from '@/components/messages/UnreadMessagesBadge';
import { TimeEntryStatusBadge } from '@/components/timesheets/TimeEntryStatusBadge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useOpenOfferForm } from '@/hooks/offers';
import { useFormat } from '@/lib/i18n/use-format';
import { getOfficeShiftState } from '@/shared/rules/attendance';
import { MAX_AVAILABLE_COUNT } from '@/shared/rules/availability';
import type { OfficeBooking, OfficeShiftListItem } from '@/shared/schemas/shifts';
import { SHIFT_STATE_STYLES, ShiftStateBadge } from './ShiftStateBadge';

interface OfficeShiftCardProps {
  shift: OfficeShiftListItem;
  responseTime: Date;
}

function OpenShiftRow({ shift }: { shift: OfficeShiftListItem }): ReactNode {
  const { t } = useTranslation();
  if (shift.offeredTo) {
    return (
      <Row>
        <Icon name="user" isMuted />
        <Text isMuted>{t('shifts.card.waitingFor', { name: shift.offeredTo.name })}</Text>
      </Row>
    );
  }

  const availableKey =
    shift.availableCount < MAX_AVAILABLE_COUNT
      ? 'shifts.card.available'
      : 'shifts.card.manyAvailable';
  return (
    <Row>
      <Icon name="bell" isMuted />
      <Column fill>
        <Text isMuted>
          {shift.isAlertPending
            ? t('shifts.alerts.pending')
            : t('shifts.card.alerted', { count: shift.alertedCount })}
          {shift.availableCount > 0 && ` · ${t(availableKey, { count: shift.availableCount })}`}
        </Text>
      </Column>
      <Text variant="label" color="info">
        {t('offers.offer')}
      </Text>
    </Row>
  );
}

function BookingRow({ booking }: { booking: OfficeBooking }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const pay = booking.timeEntry?.pay;
  return (
    <>
      <Row>
        <Icon name="user" isMuted />
        <Column fill>
          <Text variant="label">{booking.candidate?.name ?? t('common.deletedCandidate')}</Text>
        </Column>
        {pay && <Text variant="label">{formatMoney(pay)}</Text>}
      </Row>
      <UnreadMessagesBadge bookingId={booking.id} />
    </>
  );
}

export function OfficeShiftCard({ shift, responseTime }: OfficeShiftCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatHourlyRate, formatTimeRange } = useFormat();
  const openOfferForm = useOpenOfferForm();
  const state = getOfficeShiftState(shift, responseTime);
  const { booking } = shift;
  const workedBooking = state === 'completed' ? booking : null;
  const pastCandidate = workedBooking?.candidate;
  const rate = formatHourlyRate(shift.hourlyRate);

  return (
    <Card
      tone={SHIFT_STATE_STYLES[state].tone}
      onPress={() => navigation.navigate('OfficeShift', { id: shift.id })}
      footer={
        pastCandidate && (
          <Button
            variant="tonal"
            icon="repeat"
            label={t('favorites.bookAgain')}
            onPress={() => openOfferForm(pastCandidate, { lastShift: shift })}
          />
        )
      }
    >
      <CardHeader
        title={t(`common.professions.${shift.profession}`)}
        subtitle={`${formatTimeRange(shift.startsAt, shift.endsAt)} · ${rate}`}
        trailing={
          workedBooking?.timeEntry ? (
            <TimeEntryStatusBadge status={workedBooking.timeEntry.status} />
          ) : (
            <ShiftStateBadge state={state} />
          )
        }
      />
      {(booking || shift.status === 'open') && <Divider />}
      {booking && <BookingRow booking={booking} />}
      {shift.status === 'open' && <OpenShiftRow shift={shift} />}
    </Card>
  );
}
