'worklet';

import type { GlowId } from '@/domain/effects';
import { interpolateLinear } from '@/domain/math';
import type { ParticleField, TrackingSnapshot } from '@/domain/trackingSnapshot';
import {
  advancePersonPresence,
  createPersonPresence,
  type PersonPresence,
} from '@/vision/personPresence';

import type { EdgeMap } from './edgeMap';
import { measureExposureGain } from './exposure';
import { PARTICLE_INTERVAL_MS, updateParticleField } from './particleField';

/** A multiple of the particle interval, so that both share one readback. */
const EXPOSURE_INTERVAL_MS = 3 * PARTICLE_INTERVAL_MS;
const EXPOSURE_TIME_CONSTANT_MS = 500;

/** All the history that a rendered frame depends on. */
export interface TrackingState {
  timeMs: number;
  exposureGain: number;
  targetExposureGain: number;
  personPresence: PersonPresence | null;
  particleField: ParticleField | undefined;
}

export interface Observation {
  glowId: GlowId | null;
  randomSeed: number;
  /** Null without a person mask. */
  isPersonDetected: boolean | null;
  /** Called only when a measurement is due. */
  getEdgeMap(): EdgeMap;
}

function updatePersonPresence(
  previous: PersonPresence | null,
  isPersonDetected: boolean | null,
  elapsedMs: number,
): PersonPresence | null {
  if (isPersonDetected === null) return elapsedMs > 0 ? null : previous;
  return previous
    ? advancePersonPresence(previous, isPersonDetected, elapsedMs)
    : createPersonPresence(isPersonDetected ? 1 : 0);
}

/** Pure. A null `previous` gives the state in which a still scene settles. */
export function updateTrackingState(
  previous: TrackingState | null,
  { glowId, randomSeed, isPersonDetected, getEdgeMap }: Observation,
  timeMs: number,
): TrackingState {
  const elapsedMs = previous ? Math.max(0, timeMs - previous.timeMs) : 0;
  const isExposureCurrent =
    previous !== null &&
    Math.floor(previous.timeMs / EXPOSURE_INTERVAL_MS) ===
      Math.floor(timeMs / EXPOSURE_INTERVAL_MS);
  const targetExposureGain = isExposureCurrent
    ? previous.targetExposureGain
    : measureExposureGain(getEdgeMap());
  return {
    timeMs,
    targetExposureGain,
    exposureGain: interpolateLinear(
      previous?.exposureGain ?? targetExposureGain,
      targetExposureGain,
      1 - Math.exp(-elapsedMs / EXPOSURE_TIME_CONSTANT_MS),
    ),
    personPresence: updatePersonPresence(
      previous?.personPresence ?? null,
      isPersonDetected,
      elapsedMs,
    ),
    particleField: glowId
      ? updateParticleField(previous?.particleField, { glowId, randomSeed, getEdgeMap }, timeMs)
      : undefined,
  };
}

export function createTrackingSnapshot(state: TrackingState): TrackingSnapshot {
  const { exposureGain, personPresence, particleField } = state;
  return { exposureGain, personPresence: personPresence?.weight ?? null, particleField };
}

export function restoreTrackingState(snapshot: TrackingSnapshot, timeMs: number): TrackingState {
  const { exposureGain, personPresence, particleField } = snapshot;
  return {
    timeMs,
    exposureGain,
    targetExposureGain: exposureGain,
    personPresence: personPresence === null ? null : createPersonPresence(personPresence),
    particleField,
  };
}
