import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useModerationItems } from '@/components/moderation/use-moderation-items';
import { MoreMenu, type MenuItem } from '@/components/ui/MoreMenu';
import { getShiftTermsValues } from '@/shared/rules/posting-prefill';
import type { OfficeShift } from '@/shared/schemas/shifts';

export function OfficeShiftMenu({ shift }: { shift: OfficeShift }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { createReportItem, createBlockItem } = useModerationItems();
  const candidate = shift.booking?.candidate;

  const copyItem: MenuItem = {
    icon: 'copy',
    title: t('shifts.postSimilar'),
    onPress: () => navigation.navigate('PostShift', { prefill: getShiftTermsValues(shift) }),
  };
  const candidateItems = candidate
    ? [createReportItem('candidate', candidate), createBlockItem(candidate)]
    : [];
  return <MoreMenu items={[copyItem, ...candidateItems]} />;
}
