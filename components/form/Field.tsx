import { useContext, useEffect, useRef, useState, type ReactNode } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { ScrollControlsContext } from '@/components/ui/ScrollArea';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/lib/theme/tokens';

interface LabelProps {
  label: string;
  hint?: string;
  isOptional?: boolean;
}

/** The props of every field that is bound to a form. */
export interface FormFieldProps<Values extends FieldValues> extends LabelProps {
  control: Control<Values>;
  name: Path<Values>;
}

interface FieldProps extends Partial<LabelProps> {
  error?: string;
  hasFocus?: boolean;
  children: ReactNode;
}

/** A label, a control, and its error or hint. It scrolls into view for an error or the keyboard. */
export function Field({
  label,
  hint,
  isOptional,
  error,
  hasFocus,
  children,
}: FieldProps): ReactNode {
  const { t } = useTranslation();
  const viewRef = useRef<View>(null);
  const scrollControls = useContext(ScrollControlsContext);
  const [controlHeight, setControlHeight] = useState(0);

  useEffect(() => {
    if (!error) return;
    scrollControls?.scrollIntoView(viewRef.current);
    // iOS has no live regions.
    AccessibilityInfo.announceForAccessibility(label ? `${label}, ${error}` : error);
  }, [error, label, scrollControls]);

  // `controlHeight` changes with each new line of text, and when iOS has measured an inline picker.
  useEffect(() => {
    if (hasFocus) return scrollControls?.keepInView(viewRef.current);
  }, [hasFocus, controlHeight, scrollControls]);

  return (
    <View ref={viewRef} collapsable={false} style={styles.field}>
      {label !== undefined && (
        <Text variant="overline" isMuted>
          {isOptional ? t('common.optionalLabel', { label }) : label}
        </Text>
      )}
      <Column gap="sm" onLayout={({ nativeEvent }) => setControlHeight(nativeEvent.layout.height)}>
        {children}
      </Column>
      {error ? (
        <Row role="alert">
          <Icon name="alert-circle" color="error" />
          <Text color="error">{error}</Text>
        </Row>
      ) : (
        Boolean(hint) && (
          <Text variant="caption" isMuted>
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm, marginTop: spacing.xs } });
