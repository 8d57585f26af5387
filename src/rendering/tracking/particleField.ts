'worklet';

import type { GlowId } from '@/domain/effects';
import type { ParticleField } from '@/domain/trackingSnapshot';

import { getGlowDefinition } from '../glows';
import { getRandomValue, hashIntegers } from '../random';
import type { EdgeMap } from './edgeMap';
import { followEdge } from './particleMotion';
import { spawnParticle } from './particleSpawn';

/**
 * An update reads the GPU, so it runs at multiples of this effect time in the preview and in
 * exports alike. Frames between updates interpolate.
 */
export const PARTICLE_INTERVAL_MS = 100;

export interface ParticleInputs {
  glowId: GlowId;
  randomSeed: number;
  /** Called only when an update is due. */
  getEdgeMap(): EdgeMap;
}

/** Without a `previous` field of the same glow, the result is a settled population of all ages. */
export function updateParticleField(
  previous: ParticleField | undefined,
  { glowId, randomSeed, getEdgeMap }: ParticleInputs,
  timeMs: number,
): ParticleField {
  const field = previous?.glowId === glowId ? previous : undefined;
  const updateIndex = Math.floor(timeMs / PARTICLE_INTERVAL_MS);
  const updateTimeMs = updateIndex * PARTICLE_INTERVAL_MS;
  if (field && updateTimeMs <= field.timeMs) return field;

  const glow = getGlowDefinition(glowId);
  const map = getEdgeMap();
  const elapsedMs = field ? updateTimeMs - field.timeMs : Infinity;
  const particles = (field?.particles ?? [])
    .map((particle) => ({ ...particle, age: particle.age + elapsedMs / particle.lifetimeMs }))
    .filter((particle) => particle.age < 1 && particle.opacity > 0)
    .map((particle) => followEdge(particle, map));

  const updateSeed = hashIntegers(randomSeed, updateIndex);
  for (let index = 0; particles.length < glow.particleCount; index++) {
    const particle = spawnParticle(map, glow, hashIntegers(updateSeed, 2 * index), particles);
    if (!particle) break;
    // Births are spread over the next interval, and over any time that was skipped.
    const spreadMs = Math.min(elapsedMs, particle.lifetimeMs);
    const ageMs = getRandomValue(updateSeed, 2 * index + 1) * spreadMs - PARTICLE_INTERVAL_MS;
    particles.push({ ...particle, age: ageMs / particle.lifetimeMs });
  }
  return { glowId, timeMs: updateTimeMs, particles };
}
