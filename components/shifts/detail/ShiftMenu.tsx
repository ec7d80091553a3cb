import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MoreMenu, type MenuItem } from '@/components/ui/MoreMenu';
import { useConfirmBlock } from '@/hooks/blocks';
import { getShiftTermsValues } from '@/shared/rules/posting-prefill';
import type { CandidateReference, OfficeShift } from '@/shared/schemas/shifts';

export function ShiftMenu({ shift }: { shift: OfficeShift }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmBlock = useConfirmBlock();
  const candidate = shift.booking?.candidate;

  function listCandidateItems({ id, name }: CandidateReference): MenuItem[] {
    return [
      {
        icon: 'flag',
        tone: 'warning',
        title: t('shifts.menu.report', { name }),
        onPress: () =>
          navigation.navigate('Report', {
            subjectType: 'candidate',
            subjectId: id,
            subjectName: name,
          }),
      },
      {
        icon: 'slash',
        tone: 'error',
        title: t('shifts.menu.block', { name }),
        onPress: () => confirmBlock({ id, name }),
      },
    ];
  }

  const copyItem: MenuItem = {
    icon: 'copy',
    tone: 'info',
    title: t('shifts.menu.postSimilar'),
    onPress: () => navigation.navigate('PostShift', { prefill: getShiftTermsValues(shift) }),
  };
  return <MoreMenu items={[copyItem, ...(candidate ? listCandidateItems(candidate) : [])]} />;
}
