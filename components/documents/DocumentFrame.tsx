import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Stack';

export interface ImageSize {
  width: number;
  height: number;
}

interface DocumentFrameProps {
  /** Undefined until the image loads. A portrait image gets a taller frame. */
  imageSize: ImageSize | undefined;
  /** Shown over the bottom right corner. */
  controls: ReactNode;
  children: ReactNode;
}

/** A dark frame for the preview of a document. */
export function DocumentFrame({ imageSize, controls, children }: DocumentFrameProps): ReactNode {
  const isPortrait = imageSize !== undefined && imageSize.height > imageSize.width;
  return (
    <Card variant="brand" padding="md">
      <View style={isPortrait ? styles.portraitFrame : styles.landscapeFrame}>
        {children}
        <Row style={styles.controls}>{controls}</Row>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  landscapeFrame: { aspectRatio: 8 / 5 },
  portraitFrame: { aspectRatio: 1 },
  controls: { position: 'absolute', right: 0, bottom: 0 },
});
