import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FeedShiftCard } from '@/components/feed/FeedShiftCard';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useRestoreShift, useSkippedShifts } from '@/hooks/feed';
import { getLocalDate } from '@/shared/rules/calendar';

function RestoreButton({ shiftId }: { shiftId: string }): ReactNode {
  const { t } = useTranslation();
  const restoreShift = useRestoreShift();
  return (
    <Button
      variant="tonal"
      icon="rotate-ccw"
      label={t('feed.skipped.restore')}
      isLoading={restoreShift.isPending}
      onPress={() => restoreShift.run(shiftId)}
    />
  );
}

export function SkippedShiftsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const skippedShifts = useSkippedShifts();
  return (
    <Screen title={t('feed.skipped.title')} isScrollable={false}>
      <PagedList
        list={skippedShifts}
        getDate={(shift) => getLocalDate(shift.startsAt)}
        renderItem={(shift) => (
          <FeedShiftCard shift={shift} footer={<RestoreButton shiftId={shift.id} />} />
        )}
        emptyState={
          <EmptyState
            icons={['eye-off', 'rotate-ccw', 'calendar']}
            title={t('feed.skipped.emptyTitle')}
            body={t('feed.skipped.emptyBody')}
            action={{ label: t('feed.detail.browse'), onPress: () => navigation.goBack() }}
          />
        }
      />
    </Screen>
  );
}
