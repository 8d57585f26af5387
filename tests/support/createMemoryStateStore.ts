import { createFakeStateStore, type FakeStateStore } from '../../dev/fakes/createFakeStateStore';
import type { FakeState } from '../../dev/fakes/fakeState';

export function createMemoryStateStore(initialState: Partial<FakeState> = {}): FakeStateStore {
  return createFakeStateStore({ getItem: () => JSON.stringify(initialState), setItem() {} });
}
