import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, OptionRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useUpdateLanguage } from '@/hooks/settings';
import { useLanguage } from '@/lib/i18n/use-format';
import { LANGUAGES, type Language } from '@/shared/enums';

/** Not translated, so that each language is recognizable from the other. */
const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', fr: 'Français' };

export function LanguageRow(): ReactNode {
  const { t } = useTranslation();
  const currentLanguage = useLanguage();
  const updateLanguage = useUpdateLanguage();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectLanguage(language: Language): void {
    setIsSheetOpen(false);
    updateLanguage.run(language);
  }

  return (
    <>
      <ListRow
        icon="globe"
        title={t('settings.language')}
        value={LANGUAGE_NAMES[currentLanguage]}
        trailing={null}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title={t('settings.language')}
          body={t('settings.languageBody')}
          onClose={() => setIsSheetOpen(false)}
        >
          <ListGroup>
            {LANGUAGES.map((language) => (
              <OptionRow
                key={language}
                title={LANGUAGE_NAMES[language]}
                isSelected={language === currentLanguage}
                onPress={() => selectLanguage(language)}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}
