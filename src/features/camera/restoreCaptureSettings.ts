import {
  ASPECT_RATIOS,
  DEFAULT_CAPTURE_SETTINGS as DEFAULTS,
  TIMER_DURATIONS_SECONDS,
  type CaptureSettings,
} from '@/domain/captureSettings';
import { GLOW_IDS, MAX_INTENSITY } from '@/domain/effects';
import { STUDIO_LIGHT_COLOURS, STUDIO_LIGHT_POWERS } from '@/domain/studioLight';
import { LOOKS } from '@/rendering/looks';

const LOOK_IDS = LOOKS.map(({ id }) => id);
const INTENSITIES = Array.from({ length: MAX_INTENSITY + 1 }, (_, intensity) => intensity);

function findValue<const T>(allowedValues: readonly T[], value: unknown): T | undefined {
  return allowedValues.find((allowedValue) => allowedValue === value);
}

/** A value that this version does not know becomes the default. Studio light starts off. */
export function restoreCaptureSettings(stored: Partial<CaptureSettings>): CaptureSettings {
  const { colour, power } = stored.studioLight ?? {};
  return {
    lookId: findValue(LOOK_IDS, stored.lookId) ?? DEFAULTS.lookId,
    intensity: findValue(INTENSITIES, stored.intensity) ?? DEFAULTS.intensity,
    glowId: findValue(GLOW_IDS, stored.glowId) ?? null,
    backgroundOnly: stored.backgroundOnly === true,
    camera: findValue(['front', 'rear'], stored.camera) ?? DEFAULTS.camera,
    mode: findValue(['photo', 'video'], stored.mode) ?? DEFAULTS.mode,
    studioLight: {
      on: false,
      colour: findValue(STUDIO_LIGHT_COLOURS, colour) ?? DEFAULTS.studioLight.colour,
      power: findValue(STUDIO_LIGHT_POWERS, power) ?? DEFAULTS.studioLight.power,
    },
    aspectRatio: findValue(ASPECT_RATIOS, stored.aspectRatio) ?? DEFAULTS.aspectRatio,
    timerSeconds: findValue(TIMER_DURATIONS_SECONDS, stored.timerSeconds) ?? DEFAULTS.timerSeconds,
  };
}
