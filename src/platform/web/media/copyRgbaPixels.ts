import type { Rect } from '@/rendering/graphics/pictureSpace';

/**
 * Chromium's converter, libyuv, limits the weight of the blue difference to 2. Limited-range BT.709
 * needs 2.112, and would be up to 12 levels off.
 */
const BLUE_DIFFERENCE_GAIN = 2.112 / 2;
const CORRECTED_LEVELS = new Uint8ClampedArray(256).map(
  (_, level) => 128 + (level - 128) * BLUE_DIFFERENCE_GAIN,
);

/** Returns a copy of `rect` of an I420 or NV12 frame. The caller closes it. */
async function correctBlueDifference(frame: VideoFrame, rect: Rect): Promise<VideoFrame> {
  const planes = new Uint8Array(frame.allocationSize({ rect }));
  const [, blueLayout, redLayout] = await frame.copyTo(planes, { rect });
  const [endIndex, step] = frame.format === 'NV12' ? [planes.length, 2] : [redLayout.offset, 1];
  for (let index = blueLayout.offset; index < endIndex; index += step) {
    planes[index] = CORRECTED_LEVELS[planes[index]];
  }
  // TypeScript's DOM library lacks `transfer`.
  const options: VideoFrameBufferInit & StructuredSerializeOptions = {
    format: frame.format!,
    codedWidth: rect.width,
    codedHeight: rect.height,
    timestamp: 0,
    colorSpace: frame.colorSpace.toJSON(),
    transfer: [planes.buffer],
  };
  return new VideoFrame(planes, options);
}

/** Writes `rect` of `frame` to `pixels` as sRGB. */
export async function copyRgbaPixels(
  frame: VideoFrame,
  rect: Rect,
  pixels: Uint8ClampedArray,
): Promise<void> {
  const { format, colorSpace } = frame;
  const isLimitedBt709 = colorSpace.matrix === 'bt709' && !colorSpace.fullRange;
  if (!isLimitedBt709 || (format !== 'I420' && format !== 'NV12')) {
    await frame.copyTo(pixels, { format: 'RGBA', rect });
    return;
  }
  const correctedFrame = await correctBlueDifference(frame, rect);
  await correctedFrame.copyTo(pixels, { format: 'RGBA' }).finally(() => correctedFrame.close());
}
