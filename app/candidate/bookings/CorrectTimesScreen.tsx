import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getCorrectionTitleKey } from '@/components/clock/CorrectionRow';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { WorkedTimesFields } from '@/components/timesheets/WorkedTimesFields';
import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { IconTile } from '@/components/ui/IconTile';
import { QueryFallback } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useApiForm } from '@/hooks/api-form';
import { useBooking, useCorrectTimes } from '@/hooks/bookings';
import { useLocalClockEvents } from '@/hooks/clock-queue';
import type { LocalClockEvent } from '@/lib/clock-queue/clock-queue';
import { useFormat } from '@/lib/i18n/use-format';
import { isChangeDisputed } from '@/shared/rules/corrections';
import { getWorkedTimesValues } from '@/shared/rules/worked-times';
import type { Booking } from '@/shared/schemas/bookings';
import { correctionSchema, type CorrectionValues } from '@/shared/schemas/clock';

function getDefaultValues(
  { id, shift, timeEntry }: Booking,
  events: LocalClockEvent[],
): CorrectionValues {
  // Of all refused events, only this one has a time that the server did not object to.
  const unmatchedClockOut = events.find(
    ({ bookingId, error }) => bookingId === id && error?.code === 'clock_in_missing',
  );
  const times = getWorkedTimesValues({
    clockInAt: timeEntry?.clockInAt ?? shift.startsAt,
    clockOutAt: timeEntry?.clockOutAt ?? unmatchedClockOut?.occurredAt ?? shift.endsAt,
    breakMinutes: (timeEntry ?? shift).breakMinutes,
  });
  return { ...times, reason: '' };
}

function CorrectionForm({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatShortTimeRange } = useFormat();
  const navigation = useNavigation();
  const { shift, timeEntry } = booking;
  const form = useApiForm({
    schema: correctionSchema,
    defaultValues: getDefaultValues(booking, useLocalClockEvents()),
    action: useCorrectTimes(booking),
    onSuccess: () => navigation.goBack(),
  });

  return (
    <FormScreen
      form={form}
      title={t(getCorrectionTitleKey(booking))}
      submitLabel={t('clock.correction.submit')}
    >
      <Card>
        <CardHeader
          leading={<IconTile icon="calendar" />}
          title={shift.office.name}
          subtitle={t('clock.correction.scheduled', {
            date: formatDate(shift.startsAt, 'medium'),
            times: formatShortTimeRange(shift.startsAt, shift.endsAt),
          })}
        />
      </Card>
      <WorkedTimesFields control={form.control} shift={shift} />
      <TextField
        control={form.control}
        name="reason"
        label={t('common.reason')}
        placeholder={t('clock.correction.reasonPlaceholder')}
        hint={
          isChangeDisputed(booking, timeEntry)
            ? t('clock.correction.coordinatorReviews')
            : t('clock.correction.officeReviews')
        }
        multiline
      />
    </FormScreen>
  );
}

/** Correct times, or Enter missed hours for a booking without a time entry. */
export function CorrectTimesScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { t } = useTranslation();
  const query = useBooking(route.params.id);
  if (query.data) return <CorrectionForm booking={query.data} />;
  return (
    <Screen title={t('clock.correction.correct')}>
      <QueryFallback query={query} />
    </Screen>
  );
}
