'worklet';

import { interpolateLinear } from '@/domain/math';
import type { Particle, RgbColor } from '@/domain/trackingSnapshot';

import type { GlowDefinition } from '../glows/glowDefinition';
import { getPixelsPerUnit } from '../graphics/pictureSpace';
import { getRandomValue, hashIntegers } from '../random';
import { getCellLuminance, getCellOffset, getCellWeight, type EdgeMap } from './edgeMap';
import { readTemplate, TEMPLATE_RADIUS_CELLS } from './particleMotion';

const MAX_SPAWN_ATTEMPTS = 3000;

interface Cell {
  column: number;
  row: number;
}

function isOccupied(map: EdgeMap, cell: Cell, particles: Particle[], minSpacing: number): boolean {
  const spacingCells = minSpacing * getPixelsPerUnit(map);
  return particles.some(
    ({ x, y }) =>
      Math.hypot(x * map.width - cell.column - 0.5, y * map.height - cell.row - 0.5) < spacingCells,
  );
}

/**
 * Draws a free cell with probability proportional to its weight. Unlike a cumulative sum, rejection
 * sampling picks the same cell in two maps that differ only by noise.
 */
function findSpawnCell(map: EdgeMap, seed: number, isFree: (cell: Cell) => boolean): Cell | null {
  const columnCount = map.width - 2 * TEMPLATE_RADIUS_CELLS;
  const rowCount = map.height - 2 * TEMPLATE_RADIUS_CELLS;
  if (columnCount < 1 || rowCount < 1) return null;
  for (let attempt = 0; attempt < MAX_SPAWN_ATTEMPTS; attempt++) {
    const index = hashIntegers(seed, 2 * attempt) % (columnCount * rowCount);
    const column = TEMPLATE_RADIUS_CELLS + (index % columnCount);
    const row = TEMPLATE_RADIUS_CELLS + Math.floor(index / columnCount);
    const weight = getCellWeight(map, column, row);
    const isAccepted = weight > 0 && getRandomValue(seed, 2 * attempt + 1) < weight;
    if (isAccepted && isFree({ column, row })) return { column, row };
  }
  return null;
}

/** Averages the gradient over 5x5 cells, so that the angle follows an outline and not its texture. */
function measureEdgeAngle(map: EdgeMap, { column, row }: Cell): number {
  let gradientX = 0;
  let gradientY = 0;
  for (let y = -2; y <= 2; y++) {
    for (let x = -2; x <= 2; x++) {
      const luminance = getCellLuminance(map, column + x, row + y);
      gradientX += x * luminance;
      gradientY += y * luminance;
    }
  }
  return Math.atan2(gradientX, -gradientY);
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
  glow: Pick<GlowDefinition, 'minSpacing' | 'minLifetimeMs' | 'maxLifetimeMs'>,
  randomSeed: number,
  particles: Particle[],
): Particle | null {
  const isFree = (candidate: Cell) => !isOccupied(map, candidate, particles, glow.minSpacing);
  const cell = findSpawnCell(map, hashIntegers(randomSeed, 0), isFree);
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
    edgeAngleRadians: measureEdgeAngle(map, cell),
    color: readLightColor(map, cell),
    template: readTemplate(map, column, row),
  };
}
