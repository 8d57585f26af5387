import { useSyncExternalStore } from 'react';

import type { DevFakes } from '../fakes/createDevFakes';
import type { FakeState } from '../fakes/fakeState';

export interface FakesProps {
  fakes: DevFakes;
}

export function useFakeState(fakes: DevFakes): FakeState {
  return useSyncExternalStore(fakes.subscribeToState, fakes.getState);
}
