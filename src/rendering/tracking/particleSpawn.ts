'worklet';

import { interpolateLinear } from '@/domain/math';
import type { Particle, RgbColor } from '@/domain/trackingSnapshot';

import type { GlowDefinition } from '../glows/glowDefinition';
import { getRandomValue, hashIntegers } from '../random';
import { getCellLuminance, getCellOffset, getCellWeight, type EdgeMap } from './edgeMap';
import { readTemplate } from './particleMotion';

const MAX_SPAWN_ATTEMPTS = 3000;
/** Stops a whole population from piling up on one small highlight. */
const MIN_SPACING_CELLS = 2.5;

interface Cell {
  column: number;
  row: number;
}

function isOccupied(map: EdgeMap, { column, row }: Cell, particles: Particle[]): boolean {
  return particles.some(
    ({ x, y }) =>
      Math.hypot(x * map.width - column - 0.5, y * map.height - row - 0.5) < MIN_SPACING_CELLS,
  );
}

/**
 * Draws a free cell with probability proportional to its weight. Unlike a cumulative sum, rejection
 * sampling picks the same cell in two maps that differ only by noise.
 */
function findSpawnCell(map: EdgeMap, randomSeed: number, particles: Particle[]): Cell | null {
  for (let attempt = 0; attempt < MAX_SPAWN_ATTEMPTS; attempt++) {
    const column = Math.floor(getRandomValue(randomSeed, 3 * attempt) * map.width);
    const row = Math.floor(getRandomValue(randomSeed, 3 * attempt + 1) * map.height);
    const isAccepted =
      getRandomValue(randomSeed, 3 * attempt + 2) < getCellWeight(map, column, row);
    if (isAccepted && !isOccupied(map, { column, row }, particles)) return { column, row };
  }
  return null;
}

/** Returns the cell's hue at full brightness. A dark cell, whose hue is noise, tends to white. */
function readLightColor(map: EdgeMap, { column, row }: Cell): RgbColor {
  const offset = getCellOffset(map, column, row);
  const levels = [0, 1, 2].map((channel) => map.cells[offset + channel] + 16);
  const peak = Math.max(levels[0], levels[1], levels[2]);
  return [levels[0] / peak, levels[1] / peak, levels[2] / peak];
}

/** Returns a particle of age 0 on an edge, or null if the map has no free edge. */
export function spawnParticle(
  map: EdgeMap,
  glow: Pick<GlowDefinition, 'minLifetimeMs' | 'maxLifetimeMs'>,
  randomSeed: number,
  particles: Particle[],
): Particle | null {
  const cell = findSpawnCell(map, hashIntegers(randomSeed, 0), particles);
  if (!cell) return null;
  const { column, row } = cell;
  const x = (column + 0.5) / map.width;
  const y = (row + 0.5) / map.height;
  const lifetimeFraction = getRandomValue(randomSeed, 1);
  return {
    x,
    y,
    previousX: x,
    previousY: y,
    previousOpacity: 1,
    opacity: 1,
    age: 0,
    lifetimeMs: interpolateLinear(glow.minLifetimeMs, glow.maxLifetimeMs, lifetimeFraction),
    randomSeed: hashIntegers(randomSeed, 2),
    strength: getCellWeight(map, column, row),
    edgeAngleRadians: Math.atan2(
      getCellLuminance(map, column + 1, row) - getCellLuminance(map, column - 1, row),
      getCellLuminance(map, column, row - 1) - getCellLuminance(map, column, row + 1),
    ),
    color: readLightColor(map, cell),
    template: readTemplate(map, column, row),
  };
}
