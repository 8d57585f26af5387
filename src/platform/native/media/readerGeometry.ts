import {
  computeCroppedSize,
  type CropRect,
  limitSize,
  roundDownToEven,
  type Size,
} from '@/domain/geometry';
import { clampValue } from '@/domain/math';

import type { ReaderGeometry } from '../../../../modules/media-codec/MediaCodecModule';

/**
 * AVFoundation renders a green edge at odd sizes. The crop is made even as well as the output, so
 * that an unscaled frame is copied pixel for pixel instead of being resampled.
 */
export function computeReaderGeometry(
  sourceSize: Size,
  cropRect: CropRect,
  maxDimensionPx: number,
): ReaderGeometry {
  const crop = roundDownToEven(computeCroppedSize(sourceSize, cropRect));
  const output = roundDownToEven(
    limitSize(crop, { width: maxDimensionPx, height: maxDimensionPx }),
  );
  const { width, height } = sourceSize;
  return {
    cropX: clampValue(Math.round(cropRect.x * width), 0, width - crop.width),
    cropY: clampValue(Math.round(cropRect.y * height), 0, height - crop.height),
    cropWidth: crop.width,
    cropHeight: crop.height,
    outputWidth: output.width,
    outputHeight: output.height,
  };
}
