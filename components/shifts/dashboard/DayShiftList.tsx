import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { useFormat } from '@/lib/i18n/use-format';
import { getOfficeShiftState } from '@/shared/rules/attendance';
import type { OfficeShift } from '@/shared/schemas/shifts';
import { SHIFT_STATE_STYLES } from '../ShiftStateBadge';

interface DayShiftListProps {
  shifts: OfficeShift[];
  responseTime: Date;
}

function ShiftRow({ shift, responseTime }: { shift: OfficeShift; responseTime: Date }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime, formatShortTimeRange } = useFormat();
  const state = getOfficeShiftState(shift, responseTime);

  function describeAttendance(): string {
    const entry = shift.booking?.timeEntry;
    if (!entry) return t(`shifts.states.${state}`);
    return entry.clockOutAt
      ? t('shifts.clockedOutAt', { time: formatTime(entry.clockOutAt) })
      : t('shifts.clockedInAt', { time: formatTime(entry.clockInAt) });
  }

  return (
    <ListRow
      {...SHIFT_STATE_STYLES[state]}
      title={shift.booking?.candidate?.name ?? t(`common.professions.${shift.profession}`)}
      subtitle={`${formatShortTimeRange(shift.startsAt, shift.endsAt)} · ${describeAttendance()}`}
      onPress={() => navigation.navigate('OfficeShift', { id: shift.id })}
    />
  );
}

/** One day's shifts as compact rows, with who has clocked in. */
export function DayShiftList({ shifts, responseTime }: DayShiftListProps): ReactNode {
  return (
    <ListGroup>
      {shifts.map((shift) => (
        <ShiftRow key={shift.id} shift={shift} responseTime={responseTime} />
      ))}
    </ListGroup>
  );
}
