import type { Unsubscribe } from '@/domain/emitter';
import type { GravityVector } from '@/domain/tilt';

export interface MotionService {
  /** Delivers unfiltered samples at about 30 Hz, and none where the sensor is unavailable. */
  subscribeToGravity(listener: (gravity: GravityVector) => void): Unsubscribe;
}

/** Levels run from 0 to 1. The caller serialises its calls. */
export interface BrightnessService {
  getBrightness(): Promise<number>;
  setBrightness(level: number): Promise<void>;
  /** Ends the override. Platforms that have no system level to return to apply `previousLevel`. */
  restoreBrightness(previousLevel: number): Promise<void>;
}

export type HapticPattern = 'selection' | 'impact' | 'success' | 'error';

export interface HapticsService {
  playHaptic(pattern: HapticPattern): void;
}

/** `inactive`: visible but not receiving input, as under a system prompt or the app switcher. */
export type AppState = 'active' | 'inactive' | 'background';

export interface AppStateService {
  getAppState(): AppState;
  subscribeToAppState(listener: (state: AppState) => void): Unsubscribe;
}

export interface NetworkService {
  isOnline(): Promise<boolean>;
  subscribeToConnectivity(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface KeepAwakeService {
  /** Keeps the screen on until the returned function is called. Locks can overlap. */
  acquireWakeLock(): () => void;
}

export interface ClockService {
  /** Wall-clock time, which the user can change. Durations use `performance.now()`. */
  getEpochMs(): number;
}

export interface IdService {
  /** Returns a 21-character nanoid. */
  createId(): string;
}
