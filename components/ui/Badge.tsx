import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii, spacing, toneColors, type Tone } from '@/lib/theme/tokens';
import { useColors } from '@/lib/theme/use-colors';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

export interface BadgeStyle {
  icon: IconName;
  tone: Tone;
}

interface BadgeProps {
  label: string;
  icon: IconName;
  tone?: Tone;
}

/** A status or a short fact, as text, icon and color together. */
export function Badge({ label, icon, tone = 'neutral' }: BadgeProps): ReactNode {
  const colors = useColors();
  const { foreground, container } = toneColors[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[container] }]}>
      <Icon name={icon} size="small" color={foreground} />
      <Text variant="badge" color={foreground}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
});
