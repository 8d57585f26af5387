'worklet';

import type { SkCanvas } from '@shopify/react-native-skia';

import type { Size } from '@/domain/geometry';

import { drawProgram, type ProgramCall, type Texture } from './drawProgram';
import {
  clipCanvas,
  renderPass,
  type DrawCallback,
  type GraphicsContext,
  type SkiaApi,
} from './graphicsContext';
import { computeCoverTransform, type Rect } from './pictureSpace';

const COLUMN_COUNT = 4;
/** Keeps bilinear reads inside their own cell. */
const BORDER_TEXELS = 1;

/** The part `rect` of a picture of `size` pixels. */
export interface Crop {
  size: Size;
  rect: Rect;
}

export interface AtlasEntry extends Crop {
  call: ProgramCall;
}

export function layOutCells(sizes: Size[]): { size: Size; cells: Rect[] } {
  const cellWidth = sizes.reduce((maximum, { width }) => Math.max(maximum, width), 1);
  const cellHeight = sizes.reduce((maximum, { height }) => Math.max(maximum, height), 1);
  return {
    size: {
      width: cellWidth * Math.min(sizes.length, COLUMN_COUNT),
      height: cellHeight * Math.ceil(sizes.length / COLUMN_COUNT),
    },
    cells: sizes.map(({ width, height }, index) => ({
      x: cellWidth * (index % COLUMN_COUNT),
      y: cellHeight * Math.floor(index / COLUMN_COUNT),
      width,
      height,
    })),
  };
}

/** Fills `cell` with the part of `draw` that starts at the corner of `rect`. */
export function drawInCell(
  skia: SkiaApi,
  canvas: SkCanvas,
  cell: Rect,
  rect: Rect,
  draw: DrawCallback,
): void {
  const saveCount = canvas.save();
  try {
    clipCanvas(skia, canvas, cell);
    canvas.translate(cell.x - rect.x, cell.y - rect.y);
    draw(canvas);
  } finally {
    canvas.restoreToCount(saveCount);
  }
}

function addBorder({ x, y, width, height }: Rect): Rect {
  return {
    x: Math.round(x) - BORDER_TEXELS,
    y: Math.round(y) - BORDER_TEXELS,
    width: Math.ceil(width) + 2 * BORDER_TEXELS,
    height: Math.ceil(height) + 2 * BORDER_TEXELS,
  };
}

/** Runs all calls in one render pass. Each texture is valid only within its entry's `rect`. */
export function renderAtlas(
  graphics: GraphicsContext,
  name: string,
  entries: AtlasEntry[],
): Texture[] {
  const rects = entries.map(({ rect }) => addBorder(rect));
  const layout = layOutCells(rects);
  const image = renderPass(graphics, { name, size: layout.size, shouldSubmit: true }, (canvas) => {
    entries.forEach(({ size, call }, index) => {
      drawInCell(graphics.Skia, canvas, layout.cells[index], rects[index], () => {
        drawProgram(graphics, canvas, size, call);
      });
    });
  });
  return entries.map(({ size, call }, index) => {
    const transform = computeCoverTransform(size, call.extent);
    transform[2] += transform[0] * (rects[index].x - layout.cells[index].x);
    transform[5] += transform[4] * (rects[index].y - layout.cells[index].y);
    return { image, transform, filter: 'linear' };
  });
}
