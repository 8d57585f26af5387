import { checkNear } from './selfTestStep';
import type { Picture } from './signature';

/** The pattern of the photo and clip fixtures: top left, top right, bottom left, bottom right. */
export const QUADRANT_COLORS = [
  [200, 40, 40],
  [40, 180, 60],
  [50, 70, 200],
  [128, 128, 128],
];

/** Neither side is a multiple of 16, so codecs have to pad and crop. */
export const PATTERN_SIZE = { width: 360, height: 600 };

/** A wrong matrix or range is 12 levels off, or more. */
const COLOR_TOLERANCE_LEVELS = 10;
/** Padding that a codec fails to crop turns the last pixel green or black. */
const EDGE_TOLERANCE_LEVELS = 16;

/** Returns the colour at the centre of each quadrant, in the order of `QUADRANT_COLORS`. */
function readQuadrantColors({ width, height, pixels }: Picture): number[][] {
  return QUADRANT_COLORS.map((_, quadrant) => {
    const x = Math.floor(width * (quadrant % 2 === 0 ? 0.25 : 0.75));
    const y = Math.floor(height * (quadrant < 2 ? 0.25 : 0.75));
    const offset = 4 * (y * width + x);
    return [...pixels.subarray(offset, offset + 3)];
  });
}

function measureColorError(actual: number[], expected: number[]): number {
  return Math.max(...actual.map((level, channel) => Math.abs(level - expected[channel])));
}

function findNearestQuadrant(color: number[]): number {
  const errors = QUADRANT_COLORS.map((expected) => measureColorError(color, expected));
  return errors.indexOf(Math.min(...errors));
}

export function checkPatternOrientation(picture: Picture, expectedOrder = '0123'): string {
  checkNear('width', picture.width, PATTERN_SIZE.width, 0);
  checkNear('height', picture.height, PATTERN_SIZE.height, 0);
  const order = readQuadrantColors(picture).map(findNearestQuadrant).join('');
  if (order === expectedOrder) return `quadrant order ${order}`;
  throw new Error(`quadrant order (${order}) must be ${expectedOrder}`);
}

export function checkPatternColors(picture: Picture): string {
  const checkColor = (color: number[], tolerance: number) => {
    const errorLevels = measureColorError(color, QUADRANT_COLORS[findNearestQuadrant(color)]);
    checkNear(`The error of rgb(${color})`, errorLevels, 0, tolerance);
    return errorLevels;
  };
  const errors = readQuadrantColors(picture).map((color) =>
    checkColor(color, COLOR_TOLERANCE_LEVELS),
  );
  const lastPixelError = checkColor([...picture.pixels.subarray(-4, -1)], EDGE_TOLERANCE_LEVELS);
  return `errorLevels ${errors.join(', ')}, last pixel ${lastPixelError}`;
}
