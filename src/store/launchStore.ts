import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';

import { createEventQueue } from '@/analytics/createEventQueue';
import { addAnalyticsListeners } from '@/features/analytics/analyticsListeners';
import { addCameraListeners } from '@/features/camera/cameraListeners';
import { capturesApi } from '@/features/captures/capturesApi';
import { addCapturesListeners } from '@/features/captures/capturesListeners';
import { addThumbnailListeners } from '@/features/captures/thumbnailListeners';
import { addEntitlementListeners } from '@/features/entitlement/entitlementListeners';
import { addExportQueueListeners } from '@/features/exportQueue/exportQueueListeners';
import { addGatesListeners } from '@/features/gates/gatesListeners';
import { addPermissionsListeners } from '@/features/permissions/permissionsListeners';
import { addPrefsListeners } from '@/features/prefs/prefsListeners';
import { appLaunched, appStateChanged } from '@/features/shell/lifecycleSlice';
import type { Services } from '@/services/Services';
import { createCaptureRepository } from '@/storage/createCaptureRepository';
import { createPrefsRepository } from '@/storage/createPrefsRepository';
import { openDatabase } from '@/storage/openDatabase';

import { rootReducer } from './rootReducer';
import type { AppDispatch, AppStore, Dependencies, RootState } from './types';

const LISTENER_REGISTRATIONS = [
  addAnalyticsListeners,
  addCameraListeners,
  addCapturesListeners,
  addEntitlementListeners,
  addExportQueueListeners,
  addGatesListeners,
  addPermissionsListeners,
  addPrefsListeners,
  addThumbnailListeners,
];

function createStore(dependencies: Dependencies): AppStore {
  const listeners = createListenerMiddleware<RootState, AppDispatch, Dependencies>({
    extra: dependencies,
  });
  for (const addListeners of LISTENER_REGISTRATIONS) addListeners(listeners.startListening);
  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument: dependencies } })
        .prepend(listeners.middleware)
        .concat(capturesApi.middleware),
  });
}

/** Opens storage, repairs what a crash interrupted, and returns the running store. */
export async function launchStore(services: Services): Promise<AppStore> {
  const database = await openDatabase(services.database);
  const captureRepository = createCaptureRepository(database, services.files);
  const eventQueue = createEventQueue(database);
  const prefsRepository = createPrefsRepository(database, services.ids);
  const storedPrefs = await prefsRepository.loadPrefs();
  // The app must open on a full disk, so that captures can be deleted. The next launch retries.
  await captureRepository.recoverInterruptedChanges().catch(console.error);

  const store = createStore({ services, captureRepository, eventQueue, prefsRepository });
  store.dispatch(appLaunched({ storedPrefs, appState: services.appState.getAppState() }));
  services.appState.subscribeToAppState((appState) => store.dispatch(appStateChanged(appState)));
  return store;
}
