import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { ReportSubjectType } from '@/shared/enums';

export function ReportScreen(
  _props: StaticScreenProps<{
    subjectType: ReportSubjectType;
    subjectId: string;
    subjectName: string;
  }>,
): ReactNode {
  return null;
}
