'worklet';

import type { GlowId } from '@/domain/effects';
import { UPRIGHT_TILT } from '@/domain/tilt';
import type { Particle, ParticleField } from '@/domain/trackingSnapshot';

import { getGlowDefinition } from '../glows';
import { computeFaceClearance } from '../glows/faceClearance';
import type { GlowDefinition } from '../glows/glowDefinition';
import { getPixelsPerUnit } from '../graphics/pictureSpace';
import { computeLighting } from '../lighting';
import { getRandomValue, hashIntegers } from '../random';
import type { EdgeMap } from './edgeMap';
import { followEdge } from './particleMotion';
import { spawnParticle } from './particleSpawn';

/**
 * An update reads the GPU, so it runs at multiples of this effect time in the preview and in
 * exports alike. Frames between updates interpolate.
 */
export const PARTICLE_INTERVAL_MS = 100;
const MAX_CANDIDATES_PER_PARTICLE = 4;

export interface ParticleInputs {
  glowId: GlowId;
  randomSeed: number;
  /** Called only when an update is due. */
  getEdgeMap(): EdgeMap;
}

/** A particle that would be faded out in mid-life would waste its share of the population. */
function isClearOfFaces(particle: Particle, glow: GlowDefinition, map: EdgeMap): boolean {
  const x = ((particle.x - 0.5) * map.width) / getPixelsPerUnit(map);
  const y = ((particle.y - 0.5) * map.height) / getPixelsPerUnit(map);
  const [sprite] = glow.createSprites(
    { ...particle, age: 0.5 },
    computeLighting(UPRIGHT_TILT, 0, null),
  );
  const coreRadius = 0.25 * Math.min(sprite.halfWidth, sprite.halfHeight);
  return (
    computeFaceClearance(x + sprite.offsetX, y + sprite.offsetY, coreRadius, map.faceZones) > 0.9
  );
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
  const candidateCount = MAX_CANDIDATES_PER_PARTICLE * (glow.particleCount - particles.length);
  for (let index = 0; index < candidateCount && particles.length < glow.particleCount; index++) {
    const particle = spawnParticle(map, glow, hashIntegers(updateSeed, 2 * index), particles);
    if (!particle) break;
    if (!isClearOfFaces(particle, glow, map)) continue;
    // Births are spread over the next interval, and over any time that was skipped.
    const spreadMs = Math.min(elapsedMs, particle.lifetimeMs);
    const ageMs = getRandomValue(updateSeed, 2 * index + 1) * spreadMs - PARTICLE_INTERVAL_MS;
    particles.push({ ...particle, age: ageMs / particle.lifetimeMs });
  }
  return { glowId, timeMs: updateTimeMs, particles };
}
