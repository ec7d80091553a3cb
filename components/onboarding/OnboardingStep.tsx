import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet, View } from 'react-native';
import { DeletionBanner } from '@/components/privacy/DeletionBanner';
import { Button } from '@/components/ui/Button';
import { Heading } from '@/components/ui/Heading';
import { MoreMenu, type MenuItem } from '@/components/ui/MoreMenu';
import { Screen } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';
import { useConfirmSignOut } from '@/hooks/settings';
import { radii, spacing } from '@/lib/theme/tokens';
import { useColors } from '@/lib/theme/use-colors';

interface OnboardingStepProps {
  stepIndex: number;
  stepCount: number;
  onStepIndexChange: (stepIndex: number) => void;
  heading: string;
  body: string;
  submitLabel?: string;
  isSubmitting?: boolean;
  isSubmitDisabled?: boolean;
  onSubmit: () => void;
  /** A button under the main one. */
  secondaryAction?: ReactNode;
  children: ReactNode;
}

export function OnboardingStep({
  stepIndex,
  stepCount,
  onStepIndexChange,
  heading,
  body,
  submitLabel,
  isSubmitting,
  isSubmitDisabled,
  onSubmit,
  secondaryAction,
  children,
}: OnboardingStepProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useColors();
  const confirmSignOut = useConfirmSignOut();
  const isFirstStep = stepIndex === 0;

  // On the first step, Android's back button keeps its default behavior and closes the app.
  useFocusEffect(
    useCallback(() => {
      if (isFirstStep) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onStepIndexChange(stepIndex - 1);
        return true;
      });
      return () => subscription.remove();
    }, [isFirstStep, stepIndex, onStepIndexChange]),
  );

  const menuItems: MenuItem[] = [
    { icon: 'log-out', title: t('settings.signOut.label'), onPress: confirmSignOut },
    {
      icon: 'trash-2',
      tone: 'error',
      title: t('settings.deleteAccount'),
      onPress: () => navigation.navigate('DeleteAccount'),
    },
  ];

  return (
    <Screen
      // Each step starts at the top of a new scroll view.
      key={stepIndex}
      title={t('profiles.step', { stepNumber: stepIndex + 1, stepCount })}
      onBack={isFirstStep ? confirmSignOut : () => onStepIndexChange(stepIndex - 1)}
      actions={<MoreMenu items={menuItems} />}
      footer={
        <>
          <Button
            size="large"
            label={submitLabel ?? t('common.continue')}
            isLoading={isSubmitting}
            isDisabled={isSubmitDisabled}
            onPress={onSubmit}
          />
          {secondaryAction}
        </>
      }
    >
      <Row aria-hidden gap="xs" style={styles.progress}>
        {Array.from({ length: stepCount }, (_, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              { backgroundColor: index <= stepIndex ? colors.primary : colors.cardBorder },
            ]}
          />
        ))}
      </Row>
      <DeletionBanner />
      <Heading title={heading} body={body} />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { marginBottom: spacing.xs },
  segment: { flex: 1, height: spacing.xs, borderRadius: radii.full },
});
