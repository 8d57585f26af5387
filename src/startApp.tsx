// Fast Refresh in the browser needs this module to be evaluated first.
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ComponentType } from 'react';

import { AppRoot, type LoadServices } from '@/features/shell/AppRoot';

const routeContext = require.context('./app');

/** Runs the app on the services that `loadServices` returns. `Overlay` renders above every screen. */
export function startApp(loadServices: LoadServices, Overlay?: ComponentType): void {
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(() => (
    <AppRoot loadServices={loadServices}>
      <ExpoRoot context={routeContext} />
      {Overlay && <Overlay />}
    </AppRoot>
  ));
}
