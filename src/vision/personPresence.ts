import { clampValue } from '@/domain/math';

const NO_PERSON_DELAY_MS = 500;
const CROSS_FADE_DURATION_MS = 300;

export interface PersonPresence {
  /** How much of the mask applies: 1 with a person, 0 when the effect covers the whole frame. */
  weight: number;
  /** Time since a person was last detected. */
  missingMs: number;
}

/** Returns the state that shows `weight`. Below 1, the delay has already passed. */
export function createPersonPresence(weight: number): PersonPresence {
  'worklet';
  return { weight, missingMs: weight < 1 ? NO_PERSON_DELAY_MS : 0 };
}

/** Fades in at once when a person is detected, and fades out after `NO_PERSON_DELAY_MS` without. */
export function advancePersonPresence(
  presence: PersonPresence,
  isPersonDetected: boolean,
  elapsedMs: number,
): PersonPresence {
  'worklet';
  const missingMs = isPersonDetected ? 0 : presence.missingMs + elapsedMs;
  const fadeMs = isPersonDetected
    ? elapsedMs
    : -clampValue(missingMs - NO_PERSON_DELAY_MS, 0, elapsedMs);
  return { weight: clampValue(presence.weight + fadeMs / CROSS_FADE_DURATION_MS, 0, 1), missingMs };
}

export function isPersonMissing(presence: PersonPresence): boolean {
  'worklet';
  return presence.missingMs >= NO_PERSON_DELAY_MS;
}
