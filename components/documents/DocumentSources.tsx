import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFeedback } from '@/hooks/feedback';
import type { LocalDocument } from '@/lib/device/documents-photo';
import { useServices } from '@/lib/device/services';
import { sizes } from '@/lib/theme/tokens';
import { useColors } from '@/lib/theme/use-colors';
import { CameraSheet } from './CameraSheet';

interface SourceTileProps {
  icon: IconName;
  label: string;
  isLoading?: boolean;
  onPress: () => void;
}

type PickerName = 'pickPhoto' | 'pickPdf';

function SourceTile({ icon, label, isLoading, onPress }: SourceTileProps): ReactNode {
  const colors = useColors();
  return (
    <Column fill>
      <Card padding="md" onPress={onPress}>
        <Column align="center" gap="sm">
          {isLoading ? (
            <ActivityIndicator aria-hidden color={colors.primary} style={styles.indicator} />
          ) : (
            <IconTile icon={icon} size="large" />
          )}
          <Text variant="label" align="center" maxFontSizeMultiplier={1.25}>
            {label}
          </Text>
        </Column>
      </Card>
    </Column>
  );
}

/** The three ways to choose a document: the camera, the photo library and a PDF. */
export function DocumentSources({ onPick }: { onPick: (file: LocalDocument) => void }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { showToast, requestConfirmation } = useFeedback();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [activePicker, setActivePicker] = useState<PickerName>();

  async function openCamera(): Promise<void> {
    if (await services.documents.requestCameraPermission()) {
      setIsCameraOpen(true);
      return;
    }
    const shouldOpenSettings = await requestConfirmation({
      title: t('credentials.camera.deniedTitle'),
      body: t('credentials.camera.deniedBody'),
      confirmLabel: t('credentials.camera.openSettings'),
    });
    if (shouldOpenSettings) await services.openSystemSettings();
  }

  async function openPicker(pickerName: PickerName): Promise<void> {
    setActivePicker(pickerName);
    try {
      const file = await services.documents[pickerName]();
      if (file) onPick(file);
    } catch {
      showToast({ message: t('credentials.form.unreadableFile'), type: 'error' });
    }
    setActivePicker(undefined);
  }

  return (
    <Row align="stretch">
      <SourceTile icon="camera" label={t('credentials.form.camera')} onPress={openCamera} />
      <SourceTile
        icon="image"
        label={t('credentials.form.photoLibrary')}
        isLoading={activePicker === 'pickPhoto'}
        onPress={() => openPicker('pickPhoto')}
      />
      <SourceTile
        icon="file-text"
        label={t('credentials.form.pdf')}
        isLoading={activePicker === 'pickPdf'}
        onPress={() => openPicker('pickPdf')}
      />
      {isCameraOpen && <CameraSheet onCapture={onPick} onClose={() => setIsCameraOpen(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({ indicator: { height: sizes.avatar } });
