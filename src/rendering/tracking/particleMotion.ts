'worklet';

import type { Particle } from '@/domain/trackingSnapshot';

import { getCellLuminance, getCellWeight, type EdgeMap } from './edgeMap';

const TEMPLATE_OFFSETS = [-2, 0, 2];
const SEARCH_RADIUS_CELLS = 5;
// Errors are mean absolute differences in levels of 255.
const STILL_ERROR = 5;
const LOST_ERROR = 26;
/** Prefers the shortest move, since a straight edge matches equally well along its length. */
const ERROR_PER_CELL_MOVED = 1;

export function readTemplate(map: EdgeMap, column: number, row: number): number[] {
  return TEMPLATE_OFFSETS.flatMap((rowOffset) =>
    TEMPLATE_OFFSETS.map((offset) => getCellLuminance(map, column + offset, row + rowOffset)),
  );
}

/** Stops early once the error reaches `maxError`. */
function computeMatchError(
  map: EdgeMap,
  column: number,
  row: number,
  template: number[],
  maxError: number,
): number {
  const side = TEMPLATE_OFFSETS.length;
  let error = 0;
  for (let index = 0; index < template.length && error < maxError; index++) {
    const luminance = getCellLuminance(
      map,
      column + TEMPLATE_OFFSETS[index % side],
      row + TEMPLATE_OFFSETS[Math.floor(index / side)],
    );
    error += Math.abs(luminance - template[index]) / template.length;
  }
  return error;
}

/** Moves a particle to where its edge is now, by block matching, or fades it out. */
export function followEdge(particle: Particle, map: EdgeMap): Particle {
  const { x, y, opacity, template } = particle;
  const next = { ...particle, previousX: x, previousY: y, previousOpacity: opacity };
  const column = Math.floor(x * map.width);
  const row = Math.floor(y * map.height);
  const stillError = computeMatchError(map, column, row, template, LOST_ERROR);
  if (stillError <= STILL_ERROR) return next;

  let best = { error: Math.min(stillError, LOST_ERROR), columnOffset: 0, rowOffset: 0 };
  for (let rowOffset = -SEARCH_RADIUS_CELLS; rowOffset <= SEARCH_RADIUS_CELLS; rowOffset++) {
    for (let offset = -SEARCH_RADIUS_CELLS; offset <= SEARCH_RADIUS_CELLS; offset++) {
      if (getCellWeight(map, column + offset, row + rowOffset) === 0) continue;
      const penalty = ERROR_PER_CELL_MOVED * Math.hypot(offset, rowOffset);
      const error =
        penalty +
        computeMatchError(map, column + offset, row + rowOffset, template, best.error - penalty);
      if (error < best.error) best = { error, columnOffset: offset, rowOffset };
    }
  }
  if (best.error >= LOST_ERROR) return { ...next, opacity: 0 };
  return { ...next, x: x + best.columnOffset / map.width, y: y + best.rowOffset / map.height };
}
