import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MoreMenu } from '@/components/ui/MoreMenu';
import { useConfirmBlock } from '@/hooks/blocks';
import { useFormat } from '@/lib/i18n/use-format';
import type { Shift } from '@/shared/schemas/shifts';

export function ShiftMenu({ shift }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const navigation = useNavigation();
  const confirmBlock = useConfirmBlock();
  const { office } = shift;

  function reportShift(): void {
    const subjectName = `${office.name} · ${formatDate(shift.startsAt, 'medium')}`;
    navigation.navigate('Report', { subjectType: 'shift', subjectId: shift.id, subjectName });
  }

  function reportOffice(): void {
    const subjectName = office.name;
    navigation.navigate('Report', { subjectType: 'office', subjectId: office.id, subjectName });
  }

  function blockOffice(): void {
    confirmBlock(office, () => navigation.goBack());
  }

  return (
    <MoreMenu
      items={[
        { title: t('feed.detail.reportShift'), icon: 'flag', onPress: reportShift },
        { title: t('feed.detail.reportOffice'), icon: 'home', onPress: reportOffice },
        { title: t('feed.detail.blockOffice'), icon: 'slash', tone: 'error', onPress: blockOffice },
      ]}
    />
  );
}
