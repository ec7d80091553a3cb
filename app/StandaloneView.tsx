import { useEffect, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useServices } from '@/lib/device/services';
import { spacing } from '@/lib/theme/tokens';

/** Centered content that replaces the splash screen when the navigator cannot be shown. */
export function StandaloneView({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  useEffect(() => services.hideSplashScreen(), [services]);
  return (
    <SafeAreaView style={styles.view}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
});
