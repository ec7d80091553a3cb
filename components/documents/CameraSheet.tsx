import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Sheet } from '@/components/ui/Sheet';
import { Row } from '@/components/ui/Stack';
import type { CameraHandle } from '@/lib/device/documents-camera';
import type { LocalDocument } from '@/lib/device/documents-photo';
import { useServices } from '@/lib/device/services';

interface CameraSheetProps {
  onCapture: (photo: LocalDocument) => void;
  onClose: () => void;
}

export function CameraSheet({ onCapture, onClose }: CameraSheetProps): ReactNode {
  const { t } = useTranslation();
  const { Camera } = useServices().documents;
  const cameraRef = useRef<CameraHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const [status, setStatus] = useState<'idle' | 'capturing' | 'failed'>('idle');

  async function capturePhoto(): Promise<void> {
    if (!cameraRef.current) return;
    setStatus('capturing');
    try {
      onCapture(await cameraRef.current.takePhoto());
      onClose();
    } catch {
      setStatus('failed');
    }
  }

  return (
    <Sheet
      title={t('credentials.camera.title')}
      body={t('credentials.camera.body')}
      onClose={onClose}
      footer={
        <Row wrap>
          <Button size="large" variant="secondary" label={t('common.cancel')} onPress={onClose} />
          <Button
            fill
            size="large"
            icon="camera"
            label={t('credentials.camera.capture')}
            isDisabled={!isReady || status === 'failed'}
            isLoading={status === 'capturing'}
            onPress={capturePhoto}
          />
        </Row>
      }
    >
      {status === 'failed' ? (
        <Banner icon="camera-off" tone="error" body={t('credentials.camera.failed')} />
      ) : (
        <Card variant="brand" padding="none">
          <View style={styles.viewfinder}>
            <Camera
              ref={cameraRef}
              onReady={() => setIsReady(true)}
              onError={() => setStatus('failed')}
            />
          </View>
        </Card>
      )}
    </Sheet>
  );
}

// The proportions of the sensor, so that the photo holds what the viewfinder shows.
const styles = StyleSheet.create({ viewfinder: { aspectRatio: 3 / 4 } });
