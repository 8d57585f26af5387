import { createEmitter } from '@/domain/emitter';
import type { GravityVector } from '@/domain/tilt';
import type {
  AppState,
  AppStateService,
  BrightnessService,
  ClockService,
  MotionService,
  NetworkService,
} from '@/services/DeviceServices';

import type { FakeStateStore } from './createFakeStateStore';

export interface FakeClockService extends ClockService {
  advanceTime(durationMs: number): void;
}

export function createFakeClockService(stateStore: FakeStateStore): FakeClockService {
  const getOffsetMs = () => stateStore.getState().clockOffsetMs;
  return {
    getEpochMs: () => Date.now() + getOffsetMs(),
    advanceTime: (durationMs) =>
      stateStore.updateState({ clockOffsetMs: getOffsetMs() + durationMs }),
  };
}

export interface FakeAppStateService extends AppStateService {
  setAppState(state: AppState): void;
}

export function createFakeAppStateService(): FakeAppStateService {
  const stateEmitter = createEmitter<AppState>();
  let appState: AppState = 'active';
  return {
    getAppState: () => appState,
    subscribeToAppState: stateEmitter.subscribe,
    setAppState(state) {
      appState = state;
      stateEmitter.emit(state);
    },
  };
}

export interface FakeNetworkService extends NetworkService {
  setOnline(isOnline: boolean): void;
}

export function createFakeNetworkService(stateStore: FakeStateStore): FakeNetworkService {
  return {
    isOnline: async () => stateStore.getState().isOnline,
    subscribeToConnectivity: (listener) => stateStore.subscribeToField('isOnline', listener),
    setOnline: (isOnline) => stateStore.updateState({ isOnline }),
  };
}

export interface FakeBrightnessService extends BrightnessService {
  level: number;
}

export function createFakeBrightnessService(stateStore: FakeStateStore): FakeBrightnessService {
  const service: FakeBrightnessService = {
    get level() {
      return stateStore.getState().brightnessLevel;
    },
    set level(brightnessLevel) {
      stateStore.updateState({ brightnessLevel });
    },
    getBrightness: async () => service.level,
    setBrightness: async (level) => void (service.level = level),
    restoreBrightness: async (previousLevel) => void (service.level = previousLevel),
  };
  return service;
}

export interface FakeMotionService extends MotionService {
  emitGravity(gravity: GravityVector): void;
}

export function createFakeMotionService(): FakeMotionService {
  const { subscribe, emit } = createEmitter<GravityVector>();
  return { subscribeToGravity: subscribe, emitGravity: emit };
}
