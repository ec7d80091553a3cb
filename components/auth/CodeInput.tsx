import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Field } from '@/components/form/Field';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { radii, sizes, spacing } from '@/lib/theme/tokens';
import { useColors } from '@/lib/theme/use-colors';
import { SIGN_IN_CODE_LENGTH } from '@/shared/schemas/auth';

interface CodeInputProps {
  label: string;
  code: string;
  error: string | undefined;
  onChange: (code: string) => void;
}

/** One transparent input lies over the digit boxes, so that paste and autofill work. */
export function CodeInput({ label, code, error, onChange }: CodeInputProps): ReactNode {
  const colors = useColors();

  function changeText(text: string): void {
    const digits = text.replace(/\D/g, '');
    // Paste and autofill append to `code`. Digits that do not fit after it replace it.
    const isOverflow = digits.length > SIGN_IN_CODE_LENGTH && digits.startsWith(code);
    const newCode = isOverflow ? digits.slice(code.length) : digits;
    onChange(newCode.slice(0, SIGN_IN_CODE_LENGTH));
  }

  return (
    <Field label={label} error={error} hasFocus>
      <View>
        <Row aria-hidden>
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
            <Column
              key={index}
              fill
              align="center"
              justify="center"
              style={[
                styles.digit,
                {
                  backgroundColor: colors.surface,
                  borderColor: error ? colors.error : colors.inputBorder,
                },
                index === code.length && {
                  borderColor: colors.primary,
                  borderWidth: 2 * sizes.border,
                },
              ]}
            >
              <Text variant="screenTitle">{code[index]}</Text>
            </Column>
          ))}
        </Row>
        <TextInput
          aria-label={label}
          value={code}
          onChangeText={changeText}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  digit: {
    height: sizes.largeControl + spacing.sm,
    borderRadius: radii.control,
    borderWidth: sizes.border,
  },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { color: 'transparent', opacity: 0.02 },
});
