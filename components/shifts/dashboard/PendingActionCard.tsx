import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row, TextColumn } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useBadgeCounts } from '@/hooks/badges';
import { useFormatRelativeDay, useNow } from '@/hooks/time';
import { useFormat } from '@/lib/i18n/use-format';
import { getOfficeShiftState, isUnfilledNearStart } from '@/shared/rules/attendance';
import type { OfficeShift } from '@/shared/schemas/shifts';

interface PendingAction {
  title: string;
  subtitle?: string;
  buttonLabel: string;
  onPress: () => void;
}

interface PendingActionCardProps {
  weekShifts?: OfficeShift[];
  responseTime: Date;
}

function useMostUrgentAction(
  weekShifts: OfficeShift[],
  responseTime: Date,
): PendingAction | undefined {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime } = useFormat();
  const formatRelativeDay = useFormatRelativeDay();
  const { submittedTimeEntries = 0, newApplications = 0 } = useBadgeCounts();
  const now = useNow();

  function createShiftAction(
    shift: OfficeShift,
    cause: 'late' | 'cancellationRequested' | 'unfilled',
  ): PendingAction {
    return {
      title: t(`shifts.pending.${cause}`, { name: shift.booking?.candidate?.name }),
      subtitle: `${formatRelativeDay(shift.startsAt)} · ${formatTime(shift.startsAt)}`,
      buttonLabel: t('shifts.pending.view'),
      onPress: () => navigation.navigate('OfficeShift', { id: shift.id }),
    };
  }

  function createReviewAction(screen: 'Timesheets' | 'OfficeJobs', title: string): PendingAction {
    return {
      title,
      buttonLabel: t('shifts.pending.review'),
      onPress: () => navigation.navigate('OfficeTabs', { screen }),
    };
  }

  const lateShift = weekShifts.find((shift) => getOfficeShiftState(shift, responseTime) === 'late');
  if (lateShift) return createShiftAction(lateShift, 'late');

  const requestedShift = weekShifts.find((shift) => shift.booking?.hasCancellationRequest);
  if (requestedShift) return createShiftAction(requestedShift, 'cancellationRequested');

  const unfilledShift = weekShifts.find((shift) => isUnfilledNearStart(shift, now));
  if (unfilledShift) return createShiftAction(unfilledShift, 'unfilled');

  if (submittedTimeEntries > 0) {
    return createReviewAction(
      'Timesheets',
      t('shifts.pending.timesheets', { count: submittedTimeEntries }),
    );
  }
  if (newApplications > 0) {
    return createReviewAction(
      'OfficeJobs',
      t('shifts.pending.applicants', { count: newApplications }),
    );
  }
  return undefined;
}

/** The "Needs you" card. Renders nothing when nothing waits for the office. */
export function PendingActionCard({
  weekShifts = [],
  responseTime,
}: PendingActionCardProps): ReactNode {
  const { t } = useTranslation();
  const action = useMostUrgentAction(weekShifts, responseTime);
  if (!action) return null;

  return (
    <Card variant="brand">
      <Row wrap gap="md">
        <TextColumn gap="xxs">
          <Text variant="overline" isMuted>
            {t('shifts.pending.overline')}
          </Text>
          <Text variant="title">{action.title}</Text>
          {action.subtitle && <Text isMuted>{action.subtitle}</Text>}
        </TextColumn>
        <Button label={action.buttonLabel} onPress={action.onPress} />
      </Row>
    </Card>
  );
}
