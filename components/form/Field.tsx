import { useContext, useEffect, useRef, type ReactNode } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { ScrollIntoViewContext } from '@/components/ui/ScrollArea';
import { Row } from '@/components/ui/Stack';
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
  const scrollIntoView = useContext(ScrollIntoViewContext);

  useEffect(() => {
    if (error) scrollIntoView(viewRef.current);
  }, [error, scrollIntoView]);

  useEffect(() => {
    if (!hasFocus) return;
    scrollIntoView(viewRef.current);
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollIntoView(viewRef.current),
    );
    return () => subscription.remove();
  }, [hasFocus, scrollIntoView]);

  return (
    <View ref={viewRef} collapsable={false} style={styles.field}>
      {label !== undefined && (
        <Text variant="overline" isMuted>
          {isOptional ? t('common.optionalLabel', { label }) : label}
        </Text>
      )}
      {children}
      {error ? (
        <Row role="alert" aria-live="polite">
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
