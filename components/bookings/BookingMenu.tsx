import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MoreMenu, type MenuItem } from '@/components/ui/MoreMenu';
import { useConfirmBlock } from '@/hooks/blocks';
import type { Office } from '@/shared/schemas/profiles';

export function BookingMenu({ office }: { office: Office }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmBlock = useConfirmBlock();
  const coordinatorItem: MenuItem = {
    title: t('bookings.detail.contactCoordinator'),
    icon: 'life-buoy',
    onPress: () => navigation.navigate('ContactCoordinator'),
  };
  const officeItems: MenuItem[] = [
    {
      title: t('bookings.detail.report'),
      icon: 'flag',
      onPress: () =>
        navigation.navigate('Report', {
          subjectType: 'office',
          subjectId: office.id,
          subjectName: office.name,
        }),
    },
    {
      title: t('bookings.detail.block'),
      icon: 'slash',
      tone: 'error',
      onPress: () => confirmBlock(office),
    },
  ];
  return (
    <MoreMenu items={office.isDeleted ? [coordinatorItem] : [coordinatorItem, ...officeItems]} />
  );
}
