'worklet';

import type { Size } from '@/domain/geometry';
import type { PersonMask } from '@/domain/vision';

import type { Rect } from './graphics/pictureSpace';

/** A partition of the picture, in picture space. The matte varies only within `edge`. */
export interface PersonZones {
  background: Rect[];
  edge: Rect[];
  person: Rect[];
}

const GRID_DIMENSION = 32;
const SAMPLES_PER_CELL_SIDE = 3;
/** A mask value within this many levels of 0 or 255 saturates the matte. */
const CERTAINTY_LEVELS = 32;

const HAS_BACKGROUND = 1;
const HAS_PERSON = 2;

function classifyCells({ width, height, values }: PersonMask): Uint8Array {
  const cells = new Uint8Array(GRID_DIMENSION * GRID_DIMENSION);
  const sampleCount = GRID_DIMENSION * SAMPLES_PER_CELL_SIDE;
  for (let row = 0.5; row < sampleCount; row++) {
    const firstPixel = (((row * height) / sampleCount) | 0) * width;
    const firstCell = ((row / SAMPLES_PER_CELL_SIDE) | 0) * GRID_DIMENSION;
    for (let column = 0.5; column < sampleCount; column++) {
      const value = values[firstPixel + (((column * width) / sampleCount) | 0)];
      cells[firstCell + ((column / SAMPLES_PER_CELL_SIDE) | 0)] |=
        (value > CERTAINTY_LEVELS ? HAS_PERSON : 0) |
        (value < 255 - CERTAINTY_LEVELS ? HAS_BACKGROUND : 0);
    }
  }
  return cells;
}

/** Spreads each cell's flags over `cellCount` cells, along the axis whose cells are `stride` apart. */
function dilateCells(cells: Uint8Array, stride: number, cellCount: number): Uint8Array {
  const reach = Math.ceil(cellCount);
  return cells.map((_, index) => {
    const position = ((index / stride) | 0) % GRID_DIMENSION;
    const lastOffset = Math.min(reach, GRID_DIMENSION - 1 - position);
    let flags = 0;
    for (let offset = -Math.min(reach, position); offset <= lastOffset; offset++) {
      flags |= cells[index + offset * stride];
    }
    return flags;
  });
}

export function computePersonZones(
  mask: PersonMask,
  extent: Size,
  bandRadius: number,
): PersonZones {
  const cellWidth = extent.width / GRID_DIMENSION;
  const cellHeight = extent.height / GRID_DIMENSION;
  const cells = dilateCells(
    dilateCells(classifyCells(mask), 1, bandRadius / cellWidth),
    GRID_DIMENSION,
    bandRadius / cellHeight,
  );

  const zones: PersonZones = { background: [], edge: [], person: [] };
  const rectsByFlags = {
    [HAS_BACKGROUND]: zones.background,
    [HAS_PERSON]: zones.person,
    [HAS_BACKGROUND | HAS_PERSON]: zones.edge,
  };
  let runLength = 0;
  cells.forEach((flags, index) => {
    const endColumn = (index % GRID_DIMENSION) + 1;
    runLength++;
    if (endColumn < GRID_DIMENSION && cells[index + 1] === flags) return;
    rectsByFlags[flags].push({
      x: (endColumn - runLength - GRID_DIMENSION / 2) * cellWidth,
      y: (Math.floor(index / GRID_DIMENSION) - GRID_DIMENSION / 2) * cellHeight,
      width: runLength * cellWidth,
      height: cellHeight,
    });
    runLength = 0;
  });
  return zones;
}
