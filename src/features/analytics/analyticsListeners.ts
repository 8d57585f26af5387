import { isAnyOf } from '@reduxjs/toolkit';

import { runEventUploader } from '@/analytics/runEventUploader';
import { prefsChanged, selectPrefs } from '@/features/prefs/prefsSlice';
import { appLaunched } from '@/features/shell/lifecycleSlice';
import { hasChanged } from '@/store/hasChanged';
import type { StartListening } from '@/store/types';

import { getBackendSettings, selectIsBackendAllowed } from './backendAccess';
import { deriveEvent } from './deriveEvent';

export function addAnalyticsListeners(startListening: StartListening): void {
  // After a crash between a `purchase` event and its entitlement, the store's redelivery repeats
  // the event. This listener is first, so that it runs before `app_open` is queued.
  startListening({
    actionCreator: appLaunched,
    effect: ({ payload: { storedPrefs } }, { extra }) =>
      extra.eventQueue.deleteNewestEventIf(
        ({ name, properties }) =>
          name === 'purchase' && properties.product !== storedPrefs.reportedProductId,
      ),
  });

  startListening({
    predicate: (action, state, previousState) =>
      selectPrefs(state).analyticsEnabled && deriveEvent(action, state, previousState) !== null,
    async effect(action, { getState, getOriginalState, extra: { eventQueue, services } }) {
      const content = deriveEvent(action, getState(), getOriginalState());
      if (!content || !services.buildSettings.backendUrl) return;
      const occurredAt = new Date(services.clock.getEpochMs()).toISOString();
      await eventQueue.addEvent({ id: services.ids.createId(), occurredAt, ...content });
    },
  });

  startListening({
    predicate: hasChanged(selectIsBackendAllowed),
    async effect(_action, api) {
      api.cancelActiveListeners();
      const backend = getBackendSettings(api);
      if (backend) await runEventUploader(api.extra.eventQueue, backend, api);
    },
  });

  startListening({
    // At launch too: the app can end between storing the preference and clearing the queue.
    matcher: isAnyOf(appLaunched, prefsChanged),
    async effect(_action, { getState, extra }) {
      if (!selectPrefs(getState()).analyticsEnabled) await extra.eventQueue.deleteAllEvents();
    },
  });
}
