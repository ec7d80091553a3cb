import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/form/Field';
import { TextInput } from '@/components/form/TextInput';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Stack';
import type { CandidateExperienceValues } from '@/shared/schemas/profiles';

export const COMMON_SOFTWARE = [
  'Dentrix',
  'Eaglesoft',
  'Open Dental',
  'Curve',
  'ABELDent',
  'ClearDent',
  'Tracker',
  'Dentitek',
];

/** Chips for the common programs, and comma-separated text for the others. */
export function SoftwareField({
  control,
}: {
  control: Control<CandidateExperienceValues>;
}): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'software' });
  const names = field.value ?? [];
  const [hasFocus, setHasFocus] = useState(false);
  const [chipNames, setChipNames] = useState(
    names.filter((name) => COMMON_SOFTWARE.includes(name)),
  );
  const [otherText, setOtherText] = useState(
    names.filter((name) => !COMMON_SOFTWARE.includes(name)).join(', '),
  );

  function updateSoftware(newChipNames: string[], newOtherText: string): void {
    setChipNames(newChipNames);
    setOtherText(newOtherText);
    const otherNames = newOtherText.split(',').map((name) => name.trim());
    field.onChange([...newChipNames, ...otherNames.filter(Boolean)]);
  }

  function toggleChip(name: string): void {
    const newChipNames = chipNames.includes(name)
      ? chipNames.filter((chipName) => chipName !== name)
      : [...chipNames, name];
    updateSoftware(newChipNames, otherText);
  }

  return (
    <Field
      label={t('profiles.experience.software')}
      error={fieldState.error?.message}
      hasFocus={hasFocus}
    >
      <Row wrap>
        {COMMON_SOFTWARE.map((name) => (
          <Chip
            key={name}
            label={name}
            isSelected={chipNames.includes(name)}
            onPress={() => toggleChip(name)}
          />
        ))}
      </Row>
      <TextInput
        label={t('profiles.experience.otherSoftware')}
        placeholder={t('profiles.experience.otherSoftwarePlaceholder')}
        value={otherText}
        hasError={fieldState.invalid}
        autoCapitalize="words"
        autoCorrect={false}
        onChangeText={(text) => updateSoftware(chipNames, text)}
        onFocus={() => setHasFocus(true)}
        onBlur={() => setHasFocus(false)}
      />
    </Field>
  );
}
