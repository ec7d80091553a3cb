import { App } from '@/app/App';
import { radii, spacing } from '@/lib/theme/tokens';
import { useSystemColors } from '@/lib/theme/use-colors';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Gallery } from './gallery/Gallery';
import { DevPanel } from './panel/DevPanel';
import { previewServices } from './services/preview-services';

const PANEL_MIN_WINDOW_WIDTH = 860;

/** The app alone in a narrow window, and at phone size beside the dev panel in a wide one. */
export function Preview(): ReactNode {
  const colors = useSystemColors();
  const isWide = useWindowDimensions().width >= PANEL_MIN_WINDOW_WIDTH;
  const [isGalleryOpen, setIsGalleryOpen] = useState(false);
  return (
    <View
      style={[styles.fill, isWide && styles.wideWindow, { backgroundColor: colors.cardBorder }]}
    >
      <View role="main" style={isWide ? styles.phoneFrame : styles.fill}>
        {isGalleryOpen ? <Gallery /> : <App services={previewServices} />}
      </View>
      {isWide && (
        <DevPanel
          isGalleryOpen={isGalleryOpen}
          onToggleGallery={() => setIsGalleryOpen(!isGalleryOpen)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  wideWindow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
    padding: spacing.lg,
  },
  phoneFrame: {
    width: 390,
    height: 844,
    maxHeight: '100%',
    overflow: 'hidden',
    borderRadius: radii.sheet,
    boxShadow: '0 0 0 6px black',
  },
});
