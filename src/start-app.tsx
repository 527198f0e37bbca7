import '@expo/metro-runtime';

import { registerRootComponent, reloadAppAsync } from 'expo';
import { loadAsync } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen/screen';
import { FONT_ASSETS } from '@/lib/fonts';
import { loadGraphics } from '@/lib/load-graphics';
import { hideSplash } from '@/lib/splash';
import { type Services, ServicesContext } from '@/services/services';

const routes = require.context('./app');

/** The routes import Skia, so they render only after `loadGraphics`. */
function AppRoot({ services }: { services: Services }): ReactNode {
  const [loadStatus, setLoadStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');

  useEffect(() => {
    Promise.all([loadGraphics(), loadAsync(FONT_ASSETS)]).then(
      () => setLoadStatus('loaded'),
      () => setLoadStatus('failed'),
    );
  }, []);

  useEffect(() => {
    if (loadStatus !== 'loading') hideSplash();
  }, [loadStatus]);

  if (loadStatus === 'loading') return null;
  if (loadStatus === 'failed') {
    return (
      <SafeAreaProvider>
        <Screen>
          <EmptyState
            title="Picot didn’t finish loading"
            message="Check your connection, then try again."
            action={{ label: 'Try again', onPress: () => void reloadAppAsync() }}
          />
        </Screen>
      </SafeAreaProvider>
    );
  }
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}

export function startApp(services: Services): void {
  registerRootComponent(() => <AppRoot services={services} />);
}
