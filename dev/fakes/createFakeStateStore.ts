import { createEmitter, type Unsubscribe } from '@/domain/emitter';

import { FAKE_STATE_STORAGE_KEY, INITIAL_FAKE_STATE, type FakeState } from './fakeState';

export interface FakeStateStore {
  getState: () => FakeState;
  updateState: (changes: Partial<FakeState>) => void;
  subscribeToState: (listener: () => void) => Unsubscribe;
  subscribeToField: <Field extends keyof FakeState>(
    field: Field,
    listener: (value: FakeState[Field]) => void,
  ) => Unsubscribe;
}

/** The state survives a relaunch, except for the app state and the output files. */
export function createFakeStateStore(
  storage: Pick<Storage, 'getItem' | 'setItem'>,
): FakeStateStore {
  const previousStateEmitter = createEmitter<FakeState>();
  let state: FakeState = {
    ...INITIAL_FAKE_STATE,
    ...JSON.parse(storage.getItem(FAKE_STATE_STORAGE_KEY) ?? '{}'),
    appState: 'active',
    outputFiles: [],
  };

  return {
    getState: () => state,
    updateState(changes) {
      const previousState = state;
      state = { ...state, ...changes };
      storage.setItem(FAKE_STATE_STORAGE_KEY, JSON.stringify(state));
      previousStateEmitter.emit(previousState);
    },
    subscribeToState: previousStateEmitter.subscribe,
    subscribeToField: (field, listener) =>
      previousStateEmitter.subscribe((previousState) => {
        if (state[field] !== previousState[field]) listener(state[field]);
      }),
  };
}
