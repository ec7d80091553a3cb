import { useContext, type ReactNode } from 'react';
import { radii, sizes } from '@/lib/theme/tokens';
import { useColors } from '@/lib/theme/use-colors';
import { Column } from './Stack';
import { OnBrandContext, Text } from './Text';

function getInitials(name: string): string {
  const [first = '', ...others] = name
    .trim()
    .split(/\s+/)
    .map(([initial]) => initial);
  return (first + (others.pop() ?? '')).toUpperCase();
}

export function Avatar({ name }: { name: string }): ReactNode {
  const colors = useColors();
  const backgroundColor = useContext(OnBrandContext) ? colors.brandOverlay : colors.brand;
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{
        width: sizes.avatar,
        height: sizes.avatar,
        borderRadius: radii.full,
        backgroundColor,
      }}
    >
      <Text variant="button" color="onBrand" allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </Column>
  );
}
