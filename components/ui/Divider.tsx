import { useContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { sizes } from '@/lib/theme/tokens';
import { useColors } from '@/lib/theme/use-colors';
import { OnBrandContext } from './Text';

export function Divider(): ReactNode {
  const colors = useColors();
  const isOnBrand = useContext(OnBrandContext);
  return (
    <View
      style={{
        height: sizes.border,
        backgroundColor: isOnBrand ? colors.brandOverlay : colors.divider,
      }}
    />
  );
}
