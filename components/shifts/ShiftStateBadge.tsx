import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, type BadgeStyle } from '@/components/ui/Badge';
import type { OfficeShiftState } from '@/shared/rules/attendance';

export const SHIFT_STATE_STYLES: Record<OfficeShiftState, BadgeStyle> = {
  open: { icon: 'circle', tone: 'warning' },
  offered: { icon: 'send', tone: 'info' },
  declined: { icon: 'corner-up-left', tone: 'warning' },
  filled: { icon: 'check-circle', tone: 'success' },
  cancellation_requested: { icon: 'alert-circle', tone: 'warning' },
  late: { icon: 'alert-triangle', tone: 'error' },
  in_progress: { icon: 'clock', tone: 'success' },
  completed: { icon: 'check', tone: 'neutral' },
  cancelled_office: { icon: 'x-circle', tone: 'neutral' },
  cancelled_unfilled: { icon: 'slash', tone: 'neutral' },
  cancelled_no_show: { icon: 'user-x', tone: 'error' },
  cancelled_no_clock_in: { icon: 'user-x', tone: 'error' },
};

export function ShiftStateBadge({ state }: { state: OfficeShiftState }): ReactNode {
  const { t } = useTranslation();
  return <Badge {...SHIFT_STATE_STYLES[state]} label={t(`shifts.states.${state}`)} />;
}
