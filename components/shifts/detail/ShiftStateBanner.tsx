import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { useFormat } from '@/lib/i18n/use-format';
import type { OfficeShiftState } from '@/shared/rules/attendance';
import type { OfficeShift } from '@/shared/schemas/shifts';
import { SHIFT_STATE_STYLES } from '../ShiftStateBadge';

function AlertBanner({ shift }: { shift: OfficeShift }): ReactNode {
  const { t } = useTranslation();
  const { privateUntil, isAlertPending, alertedCount } = shift;
  if (privateUntil) return null;
  if (alertedCount === 0 && !isAlertPending) {
    return (
      <Banner icon="bell-off" title={t('shifts.alerts.none')} body={t('shifts.alerts.noneBody')} />
    );
  }
  return (
    <Banner
      icon="bell"
      tone="info"
      title={
        isAlertPending
          ? t('shifts.alerts.pending')
          : t('shifts.alerts.sent', { count: alertedCount })
      }
      body={t('shifts.alerts.sentBody')}
    />
  );
}

/** Explains the shift's state and what the office can do about it. */
export function ShiftStateBanner({
  shift,
  state,
}: {
  shift: OfficeShift;
  state: OfficeShiftState;
}): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  switch (state) {
    case 'open':
    case 'offered':
    case 'declined':
      return <AlertBanner shift={shift} />;
    case 'filled':
    case 'in_progress':
    case 'completed':
      return null;
    default: {
      const values = {
        name: shift.booking?.candidate?.name ?? t('common.deletedCandidate'),
        time: formatTime(shift.startsAt),
      };
      return (
        <Banner
          {...SHIFT_STATE_STYLES[state]}
          title={t(`shifts.banners.${state}.title`, values)}
          body={t(`shifts.banners.${state}.body`, values)}
        />
      );
    }
  }
}
