import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useModerationItems } from '@/components/moderation/use-moderation-items';
import { MoreMenu } from '@/components/ui/MoreMenu';
import { useFormat } from '@/lib/i18n/use-format';
import type { Shift } from '@/shared/schemas/shifts';

export function FeedShiftMenu({ shift: { id, office, startsAt } }: { shift: Shift }): ReactNode {
  const { formatDate } = useFormat();
  const navigation = useNavigation();
  const { createReportItem, createBlockItem } = useModerationItems();
  const name = `${office.name} · ${formatDate(startsAt, 'medium')}`;
  return (
    <MoreMenu
      items={[
        createReportItem('shift', { id, name }),
        createReportItem('office', office),
        createBlockItem(office, () => navigation.goBack()),
      ]}
    />
  );
}
