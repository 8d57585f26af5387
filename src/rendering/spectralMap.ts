'worklet';

import type { Texture } from './graphics/drawProgram';
import { getSharedImage, type GraphicsContext } from './graphics/graphicsContext';
import { createImageFromPixels } from './graphics/imagePixels';
import { createSpectralTable, SPECTRAL_TABLE_SIZE } from './spectralTable';

/** Returns the texture that `OPTICS_SKSL` reads, and generates it on first use. */
export function getSpectralMap(graphics: GraphicsContext): Texture {
  const image = getSharedImage(graphics, 'spectral', () =>
    createImageFromPixels(graphics.Skia, createSpectralTable(), SPECTRAL_TABLE_SIZE),
  );
  return { image, transform: [1, 0, 0, 0, 1, 0], filter: 'linear' };
}
