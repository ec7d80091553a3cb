import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, toneColors, type Tone } from '@/lib/theme/tokens';
import { useColors } from '@/lib/theme/use-colors';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  icon: IconName;
  tone?: Tone;
  /** A bold first sentence. */
  title?: string;
  body?: string;
  onPress?: () => void;
}

export function Banner({ icon, tone = 'warning', title, body, onPress }: BannerProps): ReactNode {
  const colors = useColors();
  const { foreground, container } = toneColors[tone];
  const style = [styles.banner, { backgroundColor: colors[container] }];
  const content = (
    <>
      <Icon name={icon} color={foreground} />
      <Text color={foreground} style={styles.text}>
        {title && (
          <Text variant="label" color={foreground}>
            {body ? `${title} ` : title}
          </Text>
        )}
        {body}
      </Text>
    </>
  );

  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={style}>
      {content}
      <Icon name="chevron-right" color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.control,
  },
  text: { flex: 1 },
});
