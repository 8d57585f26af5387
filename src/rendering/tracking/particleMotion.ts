'worklet';

import { clampValue } from '@/domain/math';
import type { Particle } from '@/domain/trackingSnapshot';

import { getCellOffset, type EdgeMap } from './edgeMap';

/** A template is 3x3 taps at this spacing, so particles keep this far from the border of the map. */
export const TEMPLATE_RADIUS_CELLS = 2;
const TAP_STEPS = [-TEMPLATE_RADIUS_CELLS, 0, TEMPLATE_RADIUS_CELLS];
const SEARCH_RADIUS_CELLS = 5;
const SEARCH_STEPS = Array.from(
  { length: 2 * SEARCH_RADIUS_CELLS + 1 },
  (_, index) => index - SEARCH_RADIUS_CELLS,
);
/** Shortest first, so that a search ends as soon as no longer move can win. */
const MOVES = SEARCH_STEPS.flatMap((y) =>
  SEARCH_STEPS.map((x) => ({ x, y, length: Math.hypot(x, y) })),
)
  .filter(({ length }) => length < SEARCH_RADIUS_CELLS + 0.5)
  .sort((first, second) => first.length - second.length);

// Errors are sums of absolute differences in levels of 255, for a template of REFERENCE_CONTRAST.
const REFERENCE_CONTRAST = 70;
const MATCHED_ERROR = 45;
const LOST_ERROR = 234;
/** Prefers the shortest move, since a straight edge matches equally well along its length. */
const ERROR_PER_CELL_MOVED = 9;

/** Returns each tap's distance in bytes from its cell. Green stands in for luminance. */
function listTapOffsets(map: EdgeMap): number[] {
  return TAP_STEPS.flatMap((y) => TAP_STEPS.map((x) => 4 * (y * map.width + x) + 1));
}

export function readTemplate(map: EdgeMap, column: number, row: number): number[] {
  const cellOffset = getCellOffset(map, column, row);
  return listTapOffsets(map).map((tapOffset) => map.cells[cellOffset + tapOffset]);
}

/** Block matching. Its loops call no function of ours, because phones interpret them. */
function findMove(map: EdgeMap, { x, y, template }: Particle): { x: number; y: number } | null {
  const { cells, width, height, noiseLevel } = map;
  const tapOffsets = listTapOffsets(map);
  const contrast = Math.max(...template) - Math.min(...template);
  const errorScale = clampValue(contrast / REFERENCE_CONTRAST, 0.25, 2);
  const startColumn = Math.floor(x * width);
  const startRow = Math.floor(y * height);
  const margin = TEMPLATE_RADIUS_CELLS;
  let bestMove = null;
  let bestError = errorScale * LOST_ERROR;
  for (const move of MOVES) {
    const penalty = errorScale * ERROR_PER_CELL_MOVED * move.length;
    if (penalty + errorScale * MATCHED_ERROR >= bestError) break;
    const column = startColumn + move.x;
    const row = startRow + move.y;
    if (column < margin || row < margin) continue;
    if (column >= width - margin || row >= height - margin) continue;
    const cellOffset = 4 * (row * width + column);
    if (move.length > 0 && cells[cellOffset + 3] <= noiseLevel) continue;

    let error = penalty;
    for (let index = 0; index < template.length && error < bestError; index++) {
      error += Math.abs(cells[cellOffset + tapOffsets[index]] - template[index]);
    }
    if (error < bestError) {
      bestMove = move;
      bestError = error;
    }
  }
  return bestMove;
}

/** Moves a particle to where its edge is now, or fades it out. */
export function followEdge(particle: Particle, map: EdgeMap): Particle {
  const { x, y, opacity } = particle;
  const next = { ...particle, previousX: x, previousY: y, previousOpacity: opacity };
  const move = findMove(map, particle);
  if (!move) return { ...next, opacity: 0 };
  return { ...next, x: x + move.x / map.width, y: y + move.y / map.height };
}
