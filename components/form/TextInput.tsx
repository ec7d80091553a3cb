import type { ReactNode } from 'react';
import { StyleSheet, View, type TextInputProps as NativeProps } from 'react-native';
import { TextInput as PaperTextInput } from 'react-native-paper';
import { Text } from '@/components/ui/Text';
import { radii, sizes, spacing, typography } from '@/lib/theme/tokens';
import { useColors } from '@/lib/theme/use-colors';

export interface InputOptions extends Pick<
  NativeProps,
  | 'placeholder'
  | 'inputMode'
  | 'autoComplete'
  | 'autoCapitalize'
  | 'autoCorrect'
  | 'autoFocus'
  | 'multiline'
  | 'returnKeyType'
  | 'onSubmitEditing'
> {
  /** A unit at the right edge. */
  suffix?: string;
}

interface TextInputProps extends InputOptions, Pick<NativeProps, 'onFocus' | 'onBlur'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  hasError?: boolean;
}

/** A text box without a visible label. Forms use TextField. */
export function TextInput({ label, suffix, hasError, ...props }: TextInputProps): ReactNode {
  const colors = useColors();
  return (
    <View>
      <PaperTextInput
        {...props}
        mode="outlined"
        aria-label={label}
        error={hasError}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.placeholder}
        outlineStyle={styles.outline}
        contentStyle={props.multiline ? styles.multilineContent : undefined}
        style={[
          styles.input,
          !props.multiline && styles.singleLine,
          { backgroundColor: colors.surface },
        ]}
      />
      {/* Not Paper's Affix, which is hidden while the box is empty. */}
      {suffix !== undefined && (
        <View style={styles.suffix}>
          <Text variant="input" isMuted maxFontSizeMultiplier={1.2}>
            {suffix}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { fontSize: typography.input.fontSize },
  singleLine: { height: sizes.largeControl },
  multilineContent: {
    minHeight: 2 * sizes.largeControl,
    // Longer text scrolls inside the box, which then still fits above the keyboard.
    maxHeight: 3 * sizes.largeControl,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
  },
  suffix: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: spacing.lg,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  outline: { borderRadius: radii.control },
});
