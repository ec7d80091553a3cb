import type { ReactNode } from 'react';
import {
  PixelRatio,
  StyleSheet,
  View,
  type TextInputProps as NativeProps,
  type TextStyle,
} from 'react-native';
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
  /** With `multiline`: the box starts at one line, grows to this many, and then scrolls. */
  maxLineCount?: number;
}

const MAX_FONT_SCALE = 2;
const MULTILINE_PADDING = spacing.md;

function getGrowingContentStyle(value: string, maxLineCount: number): TextStyle {
  const { lineHeight } = typography.input;
  // iOS measures the previous text when `value` is cleared, so an empty box needs its own limit.
  const lineCount = value === '' ? 1 : maxLineCount;
  const scaledLineHeight = lineHeight * Math.min(PixelRatio.getFontScale(), MAX_FONT_SCALE);
  // Large text gets fewer lines, so that the box still fits above the keyboard.
  const textHeight = Math.min(lineCount * scaledLineHeight, maxLineCount * lineHeight);
  return { lineHeight, maxHeight: textHeight + 2 * MULTILINE_PADDING };
}

/** A text box without a visible label. Forms use TextField. */
export function TextInput({
  label,
  suffix,
  hasError,
  maxLineCount,
  ...props
}: TextInputProps): ReactNode {
  const colors = useColors();
  const multilineStyle = [
    styles.multilineContent,
    maxLineCount ? getGrowingContentStyle(props.value, maxLineCount) : styles.textArea,
  ];
  return (
    <View>
      <PaperTextInput
        {...props}
        mode="outlined"
        aria-label={label}
        error={hasError}
        dense={Boolean(maxLineCount)}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.placeholder}
        outlineStyle={styles.outline}
        contentStyle={props.multiline ? multilineStyle : undefined}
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
  multilineContent: { paddingTop: MULTILINE_PADDING, paddingBottom: MULTILINE_PADDING },
  textArea: {
    minHeight: 2 * sizes.largeControl,
    // Longer text scrolls inside the box, which then still fits above the keyboard.
    maxHeight: 3 * sizes.largeControl,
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
