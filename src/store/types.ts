import type {
  ListenerEffectAPI,
  Store,
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';

import type { EventQueue } from '@/analytics/createEventQueue';
import type { Services } from '@/services/Services';
import type { CaptureRepository } from '@/storage/createCaptureRepository';
import type { PrefsRepository } from '@/storage/createPrefsRepository';

import type { rootReducer } from './rootReducer';

/** The extra argument of every thunk and listener. */
export interface Dependencies {
  services: Services;
  captureRepository: CaptureRepository;
  eventQueue: EventQueue;
  prefsRepository: PrefsRepository;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, Dependencies, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Dependencies, UnknownAction>;
export type ListenerApi = ListenerEffectAPI<RootState, AppDispatch, Dependencies>;
export type StartListening = TypedStartListening<RootState, AppDispatch, Dependencies>;
