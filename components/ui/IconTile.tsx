import type { ReactNode } from 'react';
import { radii, sizes, toneColors, type Tone } from '@/lib/theme/tokens';
import { useColors } from '@/lib/theme/use-colors';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: 'medium' | 'large';
}

export function IconTile({ icon, tone = 'info', size = 'medium' }: IconTileProps): ReactNode {
  const colors = useColors();
  const { foreground, container } = toneColors[tone];
  const side = size === 'large' ? sizes.avatar : sizes.iconTile;
  return (
    <Column
      align="center"
      justify="center"
      style={{
        width: side,
        height: side,
        borderRadius: radii.control,
        backgroundColor: colors[container],
      }}
    >
      <Icon name={icon} size={size} color={foreground} />
    </Column>
  );
}
