'worklet';

import type { SkCanvas } from '@shopify/react-native-skia';

import { BRAND_SYMBOL_PATH, BRAND_SYMBOL_SIZE } from '@/domain/brandSymbol';
import type { Size } from '@/domain/geometry';

import { runWithDisposal } from './graphics/drawProgram';
import {
  renderPass,
  type DrawCallback,
  type GraphicsContext,
  type SkiaApi,
} from './graphics/graphicsContext';
import { JOIN_ROUND, STYLE_STROKE } from './graphics/skiaConstants';

const SIDE_PER_OUTPUT_WIDTH = 0.04;
const MARGIN_PER_OUTPUT_WIDTH = 0.03;
const OPACITY = 0.7;
/** In the symbol's units. The dark outline keeps the white symbol legible on a light picture. */
const OUTLINE_WIDTH = 0.8;

function drawSymbol(skia: SkiaApi, canvas: SkCanvas, sidePx: number): void {
  const path = skia.Path.MakeFromSVGString(BRAND_SYMBOL_PATH);
  if (!path) throw new Error(`BRAND_SYMBOL_PATH (${BRAND_SYMBOL_PATH}) is not SVG path data`);
  runWithDisposal((track) => {
    track(path);
    const outline = track(skia.Paint());
    outline.setColor(new Float32Array([0, 0, 0, 0.75]));
    outline.setStyle(STYLE_STROKE);
    outline.setStrokeJoin(JOIN_ROUND);
    outline.setStrokeWidth(2 * OUTLINE_WIDTH);
    const fill = track(skia.Paint());
    fill.setColor(new Float32Array([1, 1, 1, 1]));

    const scale = sidePx / (BRAND_SYMBOL_SIZE + 2 * OUTLINE_WIDTH);
    canvas.clear(new Float32Array(4));
    canvas.scale(scale, scale);
    canvas.translate(OUTLINE_WIDTH, OUTLINE_WIDTH);
    canvas.drawPath(path, outline);
    canvas.drawPath(path, fill);
  });
}

/** Returns a function that draws the symbol at the bottom right of a picture of `size` pixels. */
export function prepareWatermark(graphics: GraphicsContext, size: Size): DrawCallback {
  const sidePx = Math.max(1, Math.round(size.width * SIDE_PER_OUTPUT_WIDTH));
  const insetPx = sidePx + Math.round(size.width * MARGIN_PER_OUTPUT_WIDTH);
  const image = renderPass(
    graphics,
    { name: 'watermark', size: { width: sidePx, height: sidePx }, contentKey: 'symbol' },
    (canvas) => drawSymbol(graphics.Skia, canvas, sidePx),
  );
  return (canvas) => {
    runWithDisposal((track) => {
      const paint = track(graphics.Skia.Paint());
      paint.setAlphaf(OPACITY);
      canvas.drawImage(image, size.width - insetPx, size.height - insetPx, paint);
    });
  };
}
