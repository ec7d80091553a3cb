import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, sizes, spacing, toneColors, type Tone } from '@/lib/theme/tokens';
import { useColors } from '@/lib/theme/use-colors';

interface TimelineEntryProps {
  title: string;
  caption: string;
  tone: Tone;
  /** The entry's absolute position and size. */
  frame: ViewStyle;
  onPress: () => void;
}

export function TimelineEntry({
  title,
  caption,
  tone,
  frame,
  onPress,
}: TimelineEntryProps): ReactNode {
  const colors = useColors();
  const { foreground, container } = toneColors[tone];
  return (
    <Touchable
      onPress={onPress}
      style={[styles.entry, frame, { backgroundColor: colors[container] }]}
    >
      <View style={[styles.statusBar, { backgroundColor: colors[foreground] }]} />
      <View>
        <Text variant="label" color={foreground}>
          {title}
        </Text>
        <Text variant="caption" isMuted numberOfLines={2}>
          {caption}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  entry: {
    position: 'absolute',
    overflow: 'hidden',
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.control,
  },
  statusBar: { position: 'absolute', top: 0, bottom: 0, left: 0, width: sizes.statusBar },
});
