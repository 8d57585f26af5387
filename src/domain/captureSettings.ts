import { DEFAULT_EFFECT_SETTINGS, type EffectSettings } from './effects';
import type { StudioLightState } from './studioLight';

export type CameraFacing = 'front' | 'rear';
export type CaptureType = 'photo' | 'video';

export const ASPECT_RATIOS = ['full', '9:16', '3:4', '1:1'] as const;
export type AspectRatio = (typeof ASPECT_RATIOS)[number];

export const TIMER_DURATIONS_SECONDS = [0, 3, 10] as const;
type TimerSeconds = (typeof TIMER_DURATIONS_SECONDS)[number];

export interface CaptureSettings extends EffectSettings {
  camera: CameraFacing;
  mode: CaptureType;
  studioLight: StudioLightState;
  aspectRatio: AspectRatio;
  timerSeconds: TimerSeconds;
}

export const DEFAULT_CAPTURE_SETTINGS: CaptureSettings = {
  ...DEFAULT_EFFECT_SETTINGS,
  camera: 'front',
  mode: 'photo',
  studioLight: { on: false, colour: 'white', power: 'medium' },
  aspectRatio: 'full',
  timerSeconds: 0,
};
