import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OfficeShiftList } from '@/components/shifts/OfficeShiftList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useOfficeShifts } from '@/hooks/shifts';

export function CancelledShiftsScreen(): ReactNode {
  const { t } = useTranslation();
  const list = useOfficeShifts(['cancelled']);
  return (
    <Screen title={t('shifts.cancelledShifts')} isScrollable={false}>
      <OfficeShiftList
        list={list}
        emptyState={
          <EmptyState
            icons={['x-circle', 'calendar', 'repeat']}
            title={t('shifts.empty.cancelled.title')}
            body={t('shifts.empty.cancelled.body')}
          />
        }
      />
    </Screen>
  );
}
