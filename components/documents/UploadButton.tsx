import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { Button } from '@/components/ui/Button';
import { radii, spacing } from '@/lib/theme/tokens';

interface UploadButtonProps {
  label: string;
  isUploading: boolean;
  /** From 0 to 1. At 1 the server is checking the file. */
  progress: number;
  onPress: () => void;
}

export function UploadButton({
  label,
  isUploading,
  progress,
  onPress,
}: UploadButtonProps): ReactNode {
  const { t } = useTranslation();
  const progressLabel =
    progress < 1
      ? t('credentials.form.uploading', { percent: Math.floor(progress * 100) })
      : t('credentials.form.checking');
  return (
    <>
      {isUploading && (
        <View style={styles.track}>
          <ProgressBar aria-label={progressLabel} progress={progress} />
        </View>
      )}
      <Button
        size="large"
        label={isUploading ? progressLabel : label}
        isLoading={isUploading}
        onPress={onPress}
      />
    </>
  );
}

const styles = StyleSheet.create({
  track: { height: spacing.xs, borderRadius: radii.full, overflow: 'hidden' },
});
