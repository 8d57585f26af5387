import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import type { Services } from '@/services/Services';
import { ServicesContext } from '@/services/ServicesContext';
import { launchStore } from '@/store/launchStore';
import type { AppStore } from '@/store/types';
import { loadFonts } from '@/ui/loadFonts';
import { LoadingIndicator } from '@/ui/LoadingIndicator';
import { colors } from '@/ui/tokens';

import { ErrorScreen } from './ErrorScreen';

export type LoadServices = () => Promise<Services>;

type LaunchState =
  | { status: 'loading' }
  | { status: 'failed'; error: unknown }
  | { status: 'running'; services: Services; store: AppStore };

/** A recreated Android activity remounts the root, and a second store would repeat every listener. */
let launchResult: Promise<LaunchState> | null = null;

async function launchApp(loadServices: LoadServices): Promise<LaunchState> {
  try {
    const [services] = await Promise.all([loadServices(), loadFonts()]);
    return { status: 'running', services, store: await launchStore(services) };
  } catch (error) {
    console.error(error);
    launchResult = null;
    return { status: 'failed', error };
  } finally {
    SplashScreen.hide();
  }
}

/** Renders `children` inside the services and the store, once both are ready. */
export function AppRoot({
  loadServices,
  children,
}: PropsWithChildren<{ loadServices: LoadServices }>) {
  const [launch, setLaunch] = useState<LaunchState>({ status: 'loading' });
  const isLoading = launch.status === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    launchResult ??= launchApp(loadServices);
    void launchResult.then(setLaunch);
  }, [isLoading, loadServices]);

  return (
    <GestureHandlerRootView role="main" style={styles.root}>
      <StatusBar style="light" />
      <SafeAreaProvider>
        {isLoading && <LoadingIndicator />}
        {launch.status === 'failed' && (
          <ErrorScreen error={launch.error} onRetry={() => setLaunch({ status: 'loading' })} />
        )}
        {launch.status === 'running' && (
          <ServicesContext value={launch.services}>
            <Provider store={launch.store}>{children}</Provider>
          </ServicesContext>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.background } });
