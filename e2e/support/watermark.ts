import sharp from 'sharp';

import { BRAND_SYMBOL_PATH } from '@/domain/brandSymbol';

import { computeGreyLevels, decodeImage, type RgbImage } from '../../tests/support/images';

/** Detail behind a symbol of 11 pixels moves the estimate by up to about 0.25. */
export const MIN_WATERMARK_OPACITY = 0.4;
export const MAX_UNMARKED_OPACITY = 0.25;

const SIDE_PER_WIDTH = 0.04;
const MARGIN_PER_WIDTH = 0.03;

/** The white symbol with its dark outline, on mid-grey. */
const TEMPLATE_SVG = Buffer.from(`
  <svg xmlns="http://www.w3.org/2000/svg" width="256" height="256" viewBox="-0.8 -0.8 25.6 25.6">
    <rect x="-1" y="-1" width="26" height="26" fill="grey"/>
    <path d="${BRAND_SYMBOL_PATH}" stroke="black" stroke-opacity="0.75" stroke-width="1.6"/>
    <path d="${BRAND_SYMBOL_PATH}" fill="white"/>
  </svg>`);

/** Returns the Laplacian of the inner pixels, which removes the smooth picture behind the symbol. */
function filterHighPass(image: RgbImage): number[] {
  const { width, height } = image;
  return computeGreyLevels(image).flatMap((level, index, levels) => {
    const [x, y] = [index % width, Math.floor(index / width)];
    if (x === 0 || y === 0 || x === width - 1 || y === height - 1) return [];
    return [-width, -1, 1, width].reduce((sum, offset) => sum + level - levels[index + offset], 0);
  });
}

/**
 * Fits the symbol, at 4% of the width, to the bottom right of a JPEG or PNG file by least squares.
 * The result is near 0.7 with a watermark and near 0 without, whatever the look.
 */
export async function measureWatermarkOpacity(file: Uint8Array): Promise<number> {
  const { width, height } = await sharp(file).metadata();
  const sidePx = Math.round(width * SIDE_PER_WIDTH);
  const insetPx = sidePx + Math.round(width * MARGIN_PER_WIDTH);
  const size = { width: sidePx, height: sidePx };
  const square = await sharp(file)
    .extract({ left: width - insetPx, top: height - insetPx, ...size })
    .png()
    .toBuffer();
  const observed = filterHighPass(await decodeImage(square));
  const template = filterHighPass(await decodeImage(TEMPLATE_SVG, size));
  const product = template.reduce((sum, value, index) => sum + value * observed[index], 0);
  return product / Math.hypot(...template) ** 2;
}
