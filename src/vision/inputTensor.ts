import type { Size } from '@/domain/geometry';
import type { VisionInput } from '@/domain/vision';

import { MODEL_INPUTS, type ModelCall, type ModelName } from './models';

/** A rectangle in input pixels, turned clockwise around its centre. */
export interface Region extends Size {
  centerX: number;
  centerY: number;
  angleRadians: number;
}

export type TensorPool = Partial<Record<ModelName, Float32Array<ArrayBuffer>>>;

/** A picture, and the buffers that its regions are converted into. */
export interface TensorSource {
  input: VisionInput;
  exposureGain: number;
  tensorPool: TensorPool;
}

/**
 * Resamples `region` bilinearly into the input tensor of `modelName`, repeating the edge pixels.
 *
 * Hermes interprets this loop, so it makes no calls, reads whole pixels and interpolates red and
 * blue in one integer.
 */
export function createModelCall(
  modelName: ModelName,
  { input, exposureGain, tensorPool }: TensorSource,
  region: Region,
): ModelCall {
  'worklet';
  const { dimensionPx, minimumValue } = MODEL_INPUTS[modelName];
  const tensor = tensorPool[modelName] ?? new Float32Array(dimensionPx * dimensionPx * 3);
  tensorPool[modelName] = tensor;

  const { width, height } = input;
  const pixels = new Int32Array(input.pixels.buffer, input.pixels.byteOffset, width * height);
  const valueScale = (exposureGain * (1 - minimumValue)) / (255 * 128);
  // Coordinates have 7 fractional bits, which keeps every product below 2^31.
  const maximumX = Math.max(0, (width - 1) * 128 - 1);
  const maximumY = Math.max(0, (height - 1) * 128 - 1);
  const cosine = (Math.cos(region.angleRadians) * 128) / dimensionPx;
  const sine = (Math.sin(region.angleRadians) * 128) / dimensionPx;
  const stepX = cosine * region.width;
  const stepY = sine * region.width;
  const firstOffset = (1 - dimensionPx) / 2;

  let tensorIndex = 0;
  for (let row = 0; row < dimensionPx; row++) {
    const rowOffset = (firstOffset + row) * region.height;
    let sourceX = (region.centerX - 0.5) * 128 + firstOffset * stepX - rowOffset * sine;
    let sourceY = (region.centerY - 0.5) * 128 + firstOffset * stepY + rowOffset * cosine;
    for (let column = 0; column < dimensionPx; column++, sourceX += stepX, sourceY += stepY) {
      const x = sourceX < 0 ? 0 : sourceX > maximumX ? maximumX : sourceX;
      const y = sourceY < 0 ? 0 : sourceY > maximumY ? maximumY : sourceY;
      const index = (y >> 7) * width + (x >> 7);
      const pixel00 = pixels[index];
      const pixel10 = pixels[index + 1];
      const pixel01 = pixels[index + width];
      const pixel11 = pixels[index + width + 1];
      const weight11 = ((x & 127) * (y & 127)) >> 7;
      const weight10 = (x & 127) - weight11;
      const weight01 = (y & 127) - weight11;
      const weight00 = 128 - weight10 - weight01 - weight11;
      const redAndBlue =
        (pixel00 & 0xff00ff) * weight00 +
        (pixel10 & 0xff00ff) * weight10 +
        (pixel01 & 0xff00ff) * weight01 +
        (pixel11 & 0xff00ff) * weight11;
      const green =
        (pixel00 & 0xff00) * weight00 +
        (pixel10 & 0xff00) * weight10 +
        (pixel01 & 0xff00) * weight01 +
        (pixel11 & 0xff00) * weight11;
      tensor[tensorIndex++] = minimumValue + (redAndBlue & 0xffff) * valueScale;
      tensor[tensorIndex++] = minimumValue + (green >> 8) * valueScale;
      tensor[tensorIndex++] = minimumValue + (redAndBlue >> 16) * valueScale;
    }
  }
  return { modelName, tensor };
}

/** Returns an upright region of `size` around the centre of `input`. */
export function createCenteredRegion(input: Size, { width, height }: Size): Region {
  'worklet';
  return { centerX: input.width / 2, centerY: input.height / 2, width, height, angleRadians: 0 };
}
