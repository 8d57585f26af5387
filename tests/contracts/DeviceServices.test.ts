import type { NetworkState } from 'expo-network';
import type { AccelerometerMeasurement } from 'expo-sensors';
import { describe, expect, test, vi } from 'vitest';

import { createEmitter } from '@/domain/emitter';
import type { GravityVector } from '@/domain/tilt';
import { createAppStateService } from '@/platform/common/createAppStateService';
import { createNetworkService } from '@/platform/common/createNetworkService';
import {
  createNativeBrightnessService,
  type BrightnessLibrary,
} from '@/platform/native/device/createNativeBrightnessService';
import {
  createNativeMotionService,
  type AccelerometerLibrary,
} from '@/platform/native/device/createNativeMotionService';
import type { NativePlatform } from '@/platform/native/NativePlatform';
import type { AppState } from '@/services/DeviceServices';

import {
  createFakeAppStateService,
  createFakeBrightnessService,
  createFakeMotionService,
  createFakeNetworkService,
  type FakeAppStateService,
  type FakeBrightnessService,
  type FakeMotionService,
  type FakeNetworkService,
} from '../../dev/fakes/createFakeDeviceServices';
import { createMemoryStateStore } from '../support/createMemoryStateStore';
import { listImplementations } from '../support/native/platforms';

const createFakeBrightnessFixture = () => createFakeBrightnessService(createMemoryStateStore());

/** Reading `level` gives the screen's level. Writing it is the user's change in system settings. */
function createNativeBrightnessFixture(platform: NativePlatform): FakeBrightnessService {
  let systemLevel = 0;
  let windowLevel: number | null = null;
  const library: BrightnessLibrary = {
    getBrightnessAsync: async () => windowLevel ?? systemLevel,
    async setBrightnessAsync(level) {
      if (platform.os === 'ios') systemLevel = level;
      else windowLevel = level;
    },
    restoreSystemBrightnessAsync: async () => void (windowLevel = null),
  };
  return {
    ...createNativeBrightnessService(library, platform),
    get level() {
      return windowLevel ?? systemLevel;
    },
    set level(level) {
      systemLevel = level;
    },
  };
}

function createNativeMotionFixture(platform: NativePlatform): FakeMotionService {
  const measurements = createEmitter<AccelerometerMeasurement>();
  const accelerometer: AccelerometerLibrary = {
    addListener: (listener) => ({ remove: measurements.subscribe(listener) }),
    setUpdateInterval: (intervalMs) => expect(intervalMs).toBe(33),
  };
  return {
    ...createNativeMotionService(accelerometer, platform),
    emitGravity({ x, y, z }) {
      const reading = platform.os === 'ios' ? { x, y, z } : { x: -x, y: -y, z: -z };
      measurements.emit({ ...reading, timestamp: 0 });
    },
  };
}

function createNativeAppStateFixture(): FakeAppStateService {
  const changes = createEmitter<AppState>();
  const library = {
    currentState: 'active' as AppState,
    addEventListener: (_type: string, listener: unknown) => ({
      remove: changes.subscribe(listener as (state: AppState) => void),
    }),
  };
  return {
    ...createAppStateService(library),
    setAppState: (state) => changes.emit((library.currentState = state)),
  };
}

/** Offline is a connection without internet access, as behind a captive portal. */
function createNativeNetworkFixture(): FakeNetworkService {
  const changes = createEmitter<NetworkState>();
  let state: NetworkState = { isConnected: true };
  return {
    ...createNetworkService({
      getNetworkStateAsync: async () => state,
      addNetworkStateListener: (listener) => ({ remove: changes.subscribe(listener) }),
    }),
    setOnline: (isOnline) => changes.emit((state = { ...state, isInternetReachable: isOnline })),
  };
}

describe.each(listImplementations(createFakeBrightnessFixture, createNativeBrightnessFixture))(
  'BrightnessService: $name',
  ({ createFixture }) => {
    test('restoreBrightness returns to the level of the user, whose later changes apply', async () => {
      const brightness = createFixture();
      for (const userLevel of [0.3, 0.5]) {
        brightness.level = userLevel;
        const previousLevel = await brightness.getBrightness();
        await brightness.setBrightness(1);
        expect(brightness.level).toBe(1);
        await brightness.restoreBrightness(previousLevel);
        expect(brightness.level).toBe(userLevel);
      }
    });
  },
);

describe.each(listImplementations(createFakeMotionService, createNativeMotionFixture))(
  'MotionService: $name',
  ({ createFixture }) => {
    test('delivers the direction of gravity until the listener unsubscribes', () => {
      const motion = createFixture();
      const gravity: GravityVector = { x: 0.1, y: -0.9, z: -0.4 };
      const listener = vi.fn();
      const unsubscribe = motion.subscribeToGravity(listener);
      motion.emitGravity(gravity);
      unsubscribe();
      motion.emitGravity(gravity);
      expect(listener).toHaveBeenCalledExactlyOnceWith(gravity);
    });
  },
);

describe.each([
  { name: 'fake', createFixture: createFakeAppStateService },
  { name: 'native', createFixture: createNativeAppStateFixture },
])('AppStateService: $name', ({ createFixture }) => {
  test('reports changes until the listener unsubscribes', () => {
    const appState = createFixture();
    const listener = vi.fn();
    const unsubscribe = appState.subscribeToAppState(listener);
    appState.setAppState('inactive');
    unsubscribe();
    appState.setAppState('background');
    expect(listener).toHaveBeenCalledExactlyOnceWith('inactive');
    expect(appState.getAppState()).toBe('background');
  });
});

describe.each([
  { name: 'fake', createFixture: () => createFakeNetworkService(createMemoryStateStore()) },
  { name: 'native', createFixture: createNativeNetworkFixture },
])('NetworkService: $name', ({ createFixture }) => {
  test('isOnline agrees with the last change', async () => {
    const network = createFixture();
    const listener = vi.fn();
    network.subscribeToConnectivity(listener);
    expect(await network.isOnline()).toBe(true);
    network.setOnline(false);
    expect(listener).toHaveBeenCalledExactlyOnceWith(false);
    expect(await network.isOnline()).toBe(false);
  });
});
