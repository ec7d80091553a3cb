import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useMemo, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmationOutlet, FeedbackProvider } from '@/components/ui/FeedbackProvider';
import { OverlayHost } from '@/components/ui/Overlay';
import { useRefetchTriggers } from '@/hooks/network';
import { SessionProvider } from '@/hooks/session';
import { createPersistOptions, createQueryClient } from '@/lib/api/query-cache';
import { ServicesContext, type Services } from '@/lib/device/services';
import { FONT_ASSETS } from '@/lib/theme/font-assets';
import { createPaperTheme } from '@/lib/theme/library-themes';
import { ColorsContext, useSystemColors } from '@/lib/theme/use-colors';
import { ErrorBoundary } from './ErrorBoundary';
import { AppNavigation } from './navigation/AppNavigation';
import { createLinkHandlers } from './navigation/link-handlers';

/** Fonts, colors, gestures, safe areas and the keyboard. */
export function InterfaceProviders({ children }: { children: ReactNode }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const colors = useSystemColors();
  const paperTheme = useMemo(() => createPaperTheme(colors), [colors]);
  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ColorsContext value={colors}>
            <StatusBar style="auto" />
            <PaperProvider theme={paperTheme}>{children}</PaperProvider>
          </ColorsContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

export function App({ services }: { services: Services }): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(services.storage));
  const [linkHandlers] = useState(createLinkHandlers);
  useRefetchTriggers(services.network);

  return (
    <ServicesContext value={services}>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        <InterfaceProviders>
          <ErrorBoundary>
            <FeedbackProvider>
              <SessionProvider>
                <OverlayHost>
                  <AppNavigation linkHandlers={linkHandlers} />
                  <ConfirmationOutlet />
                </OverlayHost>
              </SessionProvider>
            </FeedbackProvider>
          </ErrorBoundary>
        </InterfaceProviders>
      </PersistQueryClientProvider>
    </ServicesContext>
  );
}
