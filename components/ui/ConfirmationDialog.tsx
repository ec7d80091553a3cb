import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { ConfirmationOptions } from '@/hooks/feedback';
import { radii, spacing } from '@/lib/theme/tokens';
import { useColors } from '@/lib/theme/use-colors';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Column } from './Stack';
import { Text } from './Text';

export interface ConfirmationDialogProps extends ConfirmationOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmationDialog({
  title,
  body,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}: ConfirmationDialogProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Overlay
      onDismiss={() => onAnswer(false)}
      contentStyle={[styles.dialog, { backgroundColor: colors.surface }]}
    >
      <ScrollView>
        <Column role="alertdialog" aria-modal aria-label={title} gap="lg" padding="xl">
          <Column gap="sm">
            <Text role="heading" variant="title">
              {title}
            </Text>
            <Text isMuted>{body}</Text>
          </Column>
          <Column gap="sm">
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'destructive' : 'primary'}
              onPress={() => onAnswer(true)}
            />
            <Button
              label={cancelLabel ?? t('common.cancel')}
              variant="secondary"
              onPress={() => onAnswer(false)}
            />
          </Column>
        </Column>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: { margin: spacing.xl, borderRadius: radii.sheet },
});
