import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppFailureScreen, RootErrorBoundary } from '@/components/ui';
import { AppServicesContext } from '@/context';
import { DownloadWakeLock } from '@/features/content-pack/ui';
import { InAppBanner } from '@/features/notifications/ui';
import { DesignTokensProvider, useAppFonts } from '@/theme';
import { reportError } from '@/utils';

import type { AppServices } from './createAppServices';
import { RootNavigator } from './navigation/navigators/RootNavigator';

interface AppProps {
  services: AppServices;
  /** Called when there is something to show in place of the splash screen. */
  onReady?(): void;
}

export function App(props: AppProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppServicesContext value={props.services}>
          <DesignTokensProvider>
            <StatusBar style="light" />
            <LaunchGate {...props} />
          </DesignTokensProvider>
        </AppServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Renders nothing until the fonts and the stored state have loaded. */
function LaunchGate({ services, onReady }: AppProps): ReactElement | null {
  const hasLoadedFonts = useAppFonts();
  const [launchState, setLaunchState] = useState<'loading' | 'ready' | 'failed'>('loading');
  const isVisible = hasLoadedFonts && launchState !== 'loading';

  useEffect(() => {
    if (launchState !== 'loading') return;
    services.initialize().then(
      () => setLaunchState('ready'),
      (error: unknown) => {
        reportError('services.initialize', error);
        setLaunchState('failed');
      },
    );
  }, [launchState, services]);

  useEffect(() => {
    if (isVisible) onReady?.();
  }, [isVisible, onReady]);

  if (!isVisible) return null;
  if (launchState === 'failed')
    return <AppFailureScreen onRetry={() => setLaunchState('loading')} />;
  return (
    <RootErrorBoundary>
      <RootNavigator />
      <InAppBanner />
      <DownloadWakeLock />
    </RootErrorBoundary>
  );
}
