import { DEFAULT_GATES, fetchGates } from '@/analytics/fetchGates';
import { getBackendSettings, selectIsBackendAllowed } from '@/features/analytics/backendAccess';
import { selectAppState } from '@/features/shell/lifecycleSlice';
import type { StartListening } from '@/store/types';

import { gatesChanged } from './gatesSlice';

export function addGatesListeners(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      selectIsBackendAllowed(state) !== selectIsBackendAllowed(previousState) ||
      (selectAppState(previousState) === 'background' && selectAppState(state) !== 'background'),
    async effect(_action, api) {
      api.cancelActiveListeners();
      const backend = getBackendSettings(api);
      const gates = backend ? await api.pause(fetchGates(backend, api.signal)) : DEFAULT_GATES;
      api.dispatch(gatesChanged(gates));
    },
  });
}
