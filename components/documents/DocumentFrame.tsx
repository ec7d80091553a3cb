import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Stack';

interface DocumentFrameProps {
  /** Shown over the bottom right corner. */
  controls: ReactNode;
  children: ReactNode;
}

/** A dark frame for the preview of a document. */
export function DocumentFrame({ controls, children }: DocumentFrameProps): ReactNode {
  return (
    <Card variant="brand" padding="md">
      <View style={styles.frame}>
        {children}
        <Row style={styles.controls}>{controls}</Row>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 8 / 5 },
  controls: { position: 'absolute', right: 0, bottom: 0 },
});
