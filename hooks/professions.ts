import { useTranslation } from 'react-i18next';
import { PROFESSIONS, type Profession } from '@/shared/enums';

export function useProfessionOptions(): { value: Profession; label: string }[] {
  const { t } = useTranslation();
  return PROFESSIONS.map((value) => ({ value, label: t(`common.shortProfessions.${value}`) }));
}
