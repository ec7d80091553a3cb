import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import { useOpenOfferForm } from '@/hooks/offers';
import { useCancelShift, useReportNoShow } from '@/hooks/shifts';
import { useNow } from '@/hooks/time';
import { getOfficeShiftState } from '@/shared/rules/attendance';
import { getRepostPrefill } from '@/shared/rules/posting-prefill';
import type { OfficeShift } from '@/shared/schemas/shifts';

interface ShiftProps {
  shift: OfficeShift;
}

function CancelButton({ shift }: ShiftProps): ReactNode {
  const { t } = useTranslation();
  const cancelShift = useCancelShift(shift.id);
  const isLate = useNow() > new Date(shift.cancelDeadlineAt);

  function describeConsequence(): string {
    const name = shift.booking?.candidate?.name;
    if (!name) return t('shifts.cancel.openBody');
    return t(isLate ? 'shifts.cancel.lateBody' : 'shifts.cancel.filledBody', { name });
  }

  function confirmCancellation(): void {
    cancelShift.confirmAndRun({
      title: t('shifts.cancel.title'),
      body: describeConsequence(),
      confirmLabel: t('shifts.cancel.confirm'),
      cancelLabel: t('shifts.cancel.keep'),
      isDestructive: true,
    });
  }

  return (
    <Button
      fill
      size="large"
      variant="secondary"
      label={t('shifts.cancel.action')}
      isLoading={cancelShift.isPending}
      onPress={confirmCancellation}
    />
  );
}

function NoShowButton({ shift }: ShiftProps): ReactNode {
  const { t } = useTranslation();
  const reportNoShow = useReportNoShow(shift.id);

  function confirmReport(): void {
    reportNoShow.confirmAndRun({
      title: t('shifts.noShow.title'),
      body: t('shifts.noShow.body', { name: shift.booking?.candidate?.name }),
      confirmLabel: t('shifts.noShow.confirm'),
      cancelLabel: t('shifts.noShow.wait'),
      isDestructive: true,
    });
  }

  return (
    <Button
      fill
      size="large"
      variant="destructive"
      label={t('shifts.noShow.action')}
      isLoading={reportNoShow.isPending}
      onPress={confirmReport}
    />
  );
}

/** The footer buttons for the shift's state. */
export function ShiftActions({
  shift,
  responseTime,
}: ShiftProps & { responseTime: Date }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openOfferForm = useOpenOfferForm();
  const now = useNow();
  const candidate = shift.booking?.candidate;

  if (shift.status === 'open' || shift.status === 'filled') {
    return (
      <Row wrap>
        <CancelButton shift={shift} />
        {shift.status === 'open' && (
          <Button
            fill
            size="large"
            label={t('shifts.edit')}
            onPress={() => navigation.navigate('EditShift', { id: shift.id })}
          />
        )}
        {getOfficeShiftState(shift, responseTime) === 'late' && <NoShowButton shift={shift} />}
      </Row>
    );
  }
  if (shift.status !== 'cancelled' && candidate) {
    return (
      <Button
        size="large"
        icon="repeat"
        label={t('favorites.bookAgain')}
        onPress={() => openOfferForm(candidate, { lastShift: shift })}
      />
    );
  }
  return (
    <Button
      size="large"
      icon="repeat"
      label={t('shifts.repost')}
      onPress={() => navigation.navigate('PostShift', { prefill: getRepostPrefill(shift, now) })}
    />
  );
}
