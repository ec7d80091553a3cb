import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { MenuItem } from '@/components/ui/MoreMenu';
import { useConfirmBlock } from '@/hooks/blocks';
import type { ReportSubjectType } from '@/shared/enums';

interface Subject {
  id: string;
  name: string;
}

interface ModerationItemFactories {
  createReportItem: (subjectType: ReportSubjectType, subject: Subject) => MenuItem;
  /** `subject` is an office for a candidate, and a candidate for an office. */
  createBlockItem: (subject: Subject, onBlocked?: () => void) => MenuItem;
}

/** The Report and Block items of a MoreMenu. */
export function useModerationItems(): ModerationItemFactories {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmBlock = useConfirmBlock();
  return {
    createReportItem: (subjectType, { id, name }) => ({
      icon: 'flag',
      title: t(`blocks.reportTitles.${subjectType}`),
      onPress: () =>
        navigation.navigate('Report', { subjectType, subjectId: id, subjectName: name }),
    }),
    createBlockItem: (subject, onBlocked) => ({
      icon: 'slash',
      tone: 'error',
      title: t('blocks.menuTitle', { name: subject.name }),
      onPress: () => confirmBlock(subject, onBlocked),
    }),
  };
}
