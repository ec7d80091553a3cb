import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useModerationItems } from '@/components/moderation/use-moderation-items';
import { MoreMenu, type MenuItem } from '@/components/ui/MoreMenu';
import type { Office } from '@/shared/schemas/profiles';

export function BookingMenu({ office }: { office: Office }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { createReportItem, createBlockItem } = useModerationItems();
  const coordinatorItem: MenuItem = {
    title: t('bookings.detail.contactCoordinator'),
    icon: 'life-buoy',
    onPress: () => navigation.navigate('ContactCoordinator'),
  };
  const officeItems = [createReportItem('office', office), createBlockItem(office)];
  return (
    <MoreMenu items={office.isDeleted ? [coordinatorItem] : [coordinatorItem, ...officeItems]} />
  );
}
