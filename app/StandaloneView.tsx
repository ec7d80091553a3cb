import { useEffect, type ReactNode } from 'react';
import { Column } from '@/components/ui/Stack';
import { useServices } from '@/lib/device/services';
import { useColors } from '@/lib/theme/use-colors';

/** Centered content that replaces the splash screen when the navigator cannot be shown. */
export function StandaloneView({ children }: { children: ReactNode }): ReactNode {
  const colors = useColors();
  const services = useServices();
  useEffect(() => services.hideSplashScreen(), [services]);
  return (
    <Column fill justify="center" padding="lg" style={{ backgroundColor: colors.background }}>
      {children}
    </Column>
  );
}
