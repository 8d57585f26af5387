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

export interface FakeClockService extends ClockService {
  offsetMs: number;
}

export function createFakeClockService(): FakeClockService {
  const service = { offsetMs: 0, getEpochMs: () => Date.now() + service.offsetMs };
  return service;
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

export function createFakeNetworkService(): FakeNetworkService {
  const connectivityEmitter = createEmitter<boolean>();
  let isConnected = true;
  return {
    isOnline: async () => isConnected,
    subscribeToConnectivity: connectivityEmitter.subscribe,
    setOnline(isOnline) {
      isConnected = isOnline;
      connectivityEmitter.emit(isOnline);
    },
  };
}

export interface FakeBrightnessService extends BrightnessService {
  level: number;
}

export function createFakeBrightnessService(): FakeBrightnessService {
  const service: FakeBrightnessService = {
    level: 0.3,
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
