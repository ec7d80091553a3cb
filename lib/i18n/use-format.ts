import { useTranslation } from 'react-i18next';
import type { Language } from '@/shared/enums';
import { FORMATTERS, type Formatter } from '@/shared/format';
import { getSupportedLanguage } from '.';

export function useLanguage(): Language {
  return getSupportedLanguage(useTranslation().i18n.language);
}

export function useFormat(): Formatter {
  return FORMATTERS[useLanguage()];
}
