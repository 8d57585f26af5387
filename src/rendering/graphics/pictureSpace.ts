'worklet';

// Every shader works in picture space: the origin is the centre of the visible picture, y points
// down, and the shorter side is 1 long. No effect can therefore depend on the output size.

import type { CropRect, Size } from '@/domain/geometry';

export interface Rect extends Size {
  x: number;
  y: number;
}

/** The first two rows of a row-major 3x3 matrix. */
export type AffineTransform = [number, number, number, number, number, number];

export function getPixelsPerUnit(size: Size): number {
  return Math.min(size.width, size.height);
}

/** Returns the size in picture space of a picture of `size` pixels. */
export function computeExtent(size: Size): Size {
  const pixelsPerUnit = getPixelsPerUnit(size);
  return { width: size.width / pixelsPerUnit, height: size.height / pixelsPerUnit };
}

/** Rounds to whole pixels, and to at least 1. */
export function scaleSize(size: Size, scale: number): Size {
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}

/** Returns `cropRect` in pixels of a picture of `size`, without rounding. */
export function scaleCropRect(cropRect: CropRect, size: Size): Rect {
  return {
    x: cropRect.x * size.width,
    y: cropRect.y * size.height,
    width: cropRect.width * size.width,
    height: cropRect.height * size.height,
  };
}

export function createFullRect(size: Size): Rect {
  return { x: 0, y: 0, width: size.width, height: size.height };
}

/** Returns the parts of a picture of `extent` around `rows`, which adjoin from top to bottom. */
export function listSurroundingRects(extent: Size, rows: Rect[]): Rect[] {
  const left = -extent.width / 2;
  const top = -extent.height / 2;
  const lastRow = rows[rows.length - 1];
  const rowsBottom = lastRow.y + lastRow.height;
  return [
    { x: left, y: top, width: extent.width, height: rows[0].y - top },
    { x: left, y: rowsBottom, width: extent.width, height: -top - rowsBottom },
  ].concat(
    rows.flatMap(({ x, y, width, height }) => [
      { x: left, y, width: x - left, height },
      { x: x + width, y, width: -left - x - width, height },
    ]),
  );
}

/** Maps the pixels of an image of `size`, which covers the whole picture, to picture space. */
export function computeCoverTransform(size: Size, extent: Size): AffineTransform {
  const { width, height } = extent;
  return [width / size.width, 0, -width / 2, 0, height / size.height, -height / 2];
}
