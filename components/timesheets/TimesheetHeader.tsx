import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { CardHeader } from '@/components/ui/CardHeader';
import { useFormat } from '@/lib/i18n/use-format';
import type { Timesheet } from '@/shared/schemas/time-entries';

interface TimesheetHeaderProps {
  timesheet: Timesheet;
  /** What precedes the date. The default is the profession. */
  caption?: string;
  trailing: ReactNode;
}

/** Who worked, and on which day. */
export function TimesheetHeader({ timesheet, caption, trailing }: TimesheetHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { candidateName, shift } = timesheet;
  const name = candidateName ?? t('common.deletedCandidate');
  const profession = t(`common.shortProfessions.${shift.profession}`);
  return (
    <CardHeader
      leading={<Avatar name={name} />}
      title={name}
      subtitle={`${caption ?? profession} · ${formatDate(shift.startsAt, 'medium')}`}
      trailing={trailing}
    />
  );
}
