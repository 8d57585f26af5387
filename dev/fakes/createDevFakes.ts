import {
  createFakeClockService,
  createFakeNetworkService,
  type FakeClockService,
  type FakeNetworkService,
} from './createFakeDeviceServices';
import { createFakePurchaseService, type FakePurchaseService } from './createFakePurchaseService';
import { createFakeStateStore, type FakeStateStore } from './createFakeStateStore';

export interface DevFakes extends FakeStateStore {
  clock: FakeClockService;
  network: FakeNetworkService;
  purchases: FakePurchaseService;
}

/** The fakes' state, and the fakes that need no real service. */
export function createDevFakes(storage: Pick<Storage, 'getItem' | 'setItem'>): DevFakes {
  const stateStore = createFakeStateStore(storage);
  const clock = createFakeClockService(stateStore);
  const network = createFakeNetworkService(stateStore);
  const purchases = createFakePurchaseService({
    clock,
    network,
    initialState: stateStore.getState().store,
    onStateChange: (store) => stateStore.updateState({ store }),
  });
  return { ...stateStore, clock, network, purchases };
}
