import type { ReactNode } from 'react';
import { Text } from '@/components/ui/Text';
import type { TimeEntry } from '@/shared/schemas/time-entries';
import { useTimeEntryFormat } from './use-time-entry-format';

export interface LabelledTimes extends Pick<
  TimeEntry,
  'clockInAt' | 'clockOutAt' | 'breakMinutes'
> {
  label: string;
}

/** "Scheduled 9:00 AM – 5:00 PM · 30 min break" */
export function TimesCaption({ label, ...times }: LabelledTimes): ReactNode {
  const { formatBreak, formatClockRange } = useTimeEntryFormat();
  return (
    <Text variant="caption" isMuted>
      {`${label} ${formatClockRange(times)} · ${formatBreak(times.breakMinutes)}`}
    </Text>
  );
}
