import { useIsFocused } from '@react-navigation/native';
import { useContext, useEffect, useState, type ReactNode } from 'react';
import { spacing, type SpacingName } from '@/lib/theme/tokens';
import { Column } from './Stack';
import { ToastClearanceContext } from './Toast';

interface FooterProps {
  gap: SpacingName;
  verticalPadding: SpacingName;
  /** The distance to the home bar or the keyboard, which is not 0 above a tab bar. */
  bottomOffset?: number;
  children: ReactNode;
}

/** The buttons at the bottom of a screen or sheet. A toast appears above them. */
export function Footer({
  gap,
  verticalPadding,
  bottomOffset = 0,
  children,
}: FooterProps): ReactNode {
  const addClearance = useContext(ToastClearanceContext);
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (isFocused && height > 0) return addClearance({ height: bottomOffset + height });
  }, [isFocused, height, bottomOffset, addClearance]);

  return (
    <Column
      gap={gap}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={{ paddingHorizontal: spacing.lg, paddingVertical: spacing[verticalPadding] }}
    >
      {children}
    </Column>
  );
}
