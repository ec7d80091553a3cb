// Hermes has no Intl.PluralRules, which i18next needs for plural keys.
import 'intl-pluralrules';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import type { Language } from '@/shared/enums';
import { FORMATTERS } from '@/shared/format';
import type { ErrorDetail } from '@/shared/schemas/field-errors';
import { en } from './en';
import { fr } from './fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function getSupportedLanguage(languageCode: string | null | undefined): Language {
  return languageCode === 'fr' ? 'fr' : 'en';
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, fr: { translation: fr } },
  lng: getSupportedLanguage(getLocales()[0].languageCode),
  initAsync: false,
  interpolation: { escapeValue: false },
});

// The placeholders {{value, date}} and {{value, time}}, for dates and times in error params.
i18n.services.formatter?.add('date', (value: string, language) =>
  FORMATTERS[getSupportedLanguage(language)].formatDate(value, 'withYear'),
);
i18n.services.formatter?.add('time', (value: string, language) =>
  FORMATTERS[getSupportedLanguage(language)].formatTime(value),
);

/** A code from a newer server, which this build does not know, gets the general text. */
export function translateError({ code, params }: Pick<ErrorDetail, 'code' | 'params'>): string {
  return i18n.t([`errors.${code}`, 'errors.internal_error'], { replace: params });
}
