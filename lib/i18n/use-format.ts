import { useTranslation } from 'react-i18next';
import type { Language } from '@/shared/enums';
import { FORMATTERS, type Formatter } from '@/shared/format';
import { getSupportedLanguage } from '.';

/** The formats that the app adds to those it shares with the server. */
export interface AppFormatter extends Formatter {
  /** "1230.50", or "1230,50" in French: the initial text of an amount field. */
  formatEditableAmount: (amount: string) => string;
}

export function useLanguage(): Language {
  return getSupportedLanguage(useTranslation().i18n.language);
}

export function useFormat(): AppFormatter {
  const language = useLanguage();

  return {
    ...FORMATTERS[language],
    formatEditableAmount: (amount) => (language === 'fr' ? amount.replace('.', ',') : amount),
  };
}
