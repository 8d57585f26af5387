import type { ClockService, NetworkService } from '@/services/DeviceServices';

import { createFakePurchaseService, type FakePurchaseService } from './createFakePurchaseService';
import { createFakeStateStore, type FakeStateStore } from './createFakeStateStore';

export interface DevFakes extends FakeStateStore {
  clock: ClockService;
  network: NetworkService;
  purchases: FakePurchaseService;
}

/** The fakes' state, and the fakes that need no real service. */
export function createDevFakes(storage: Pick<Storage, 'getItem' | 'setItem'>): DevFakes {
  const stateStore = createFakeStateStore(storage);
  const { getState, updateState, subscribeToField } = stateStore;
  const clock: ClockService = { getEpochMs: () => Date.now() + getState().clockOffsetMs };
  const network: NetworkService = {
    isOnline: async () => getState().isOnline,
    subscribeToConnectivity: (listener) => subscribeToField('isOnline', listener),
  };
  const purchases = createFakePurchaseService({
    clock,
    network,
    initialState: getState().store,
    onStateChange: (store) => updateState({ store }),
  });
  return { ...stateStore, clock, network, purchases };
}
