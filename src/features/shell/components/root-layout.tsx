import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect, useState } from 'react';
import { Appearance, Linking, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { OverlayHost } from '@/components/overlays/overlay-host';
import { closeAllOverlays } from '@/components/overlays/overlay-store';
import { hideToast } from '@/components/overlays/toast';
import { useTheme } from '@/components/use-theme';
import { SyncProvider } from '@/features/sync';
import { RULER_FONT_QUERY } from '@/rendering/typefaces';
import { usePreferences } from '@/stores/preferences';
import { useSessionStore } from '@/stores/session';

import { DatabaseProvider } from './database-provider';
import { ThemedStack } from './themed-stack';

/** Most queries read SQLite, so none pauses while the device is offline. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export function RootLayout(): ReactNode {
  const { scheme, colors } = useTheme();
  const themePreference = usePreferences((preferences) => preferences.theme);
  const [queryClient] = useState(createQueryClient);

  useEffect(() => void queryClient.prefetchQuery(RULER_FONT_QUERY), [queryClient]);
  useEffect(() => void setBackgroundColorAsync(colors.background), [colors.background]);

  // System views, such as the tab bar and the share sheet, follow the override too.
  useEffect(() => {
    if (Platform.OS !== 'web')
      Appearance.setColorScheme(themePreference === 'system' ? 'unspecified' : themePreference);
  }, [themePreference]);

  useEffect(
    () =>
      useSessionStore.subscribe((state, previousState) => {
        if (state.session?.user.id === previousState.session?.user.id) return;
        closeAllOverlays();
        hideToast();
      }),
    [],
  );

  // A link opens its screen below the overlays, which would hide it.
  useEffect(() => {
    const subscription = Linking.addEventListener('url', closeAllOverlays);
    return () => subscription.remove();
  }, []);

  return (
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <ThemeProvider value={scheme === 'dark' ? DarkTheme : DefaultTheme}>
          <DatabaseProvider>
            <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
            <SyncProvider>
              <OverlayHost>
                <ThemedStack>
                  {/* Opened from a share, this group lies above it, where an iOS back swipe would interrupt drawing. */}
                  <Stack.Screen name="(signed-in)" options={{ gestureEnabled: false }} />
                </ThemedStack>
              </OverlayHost>
            </SyncProvider>
          </DatabaseProvider>
        </ThemeProvider>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
